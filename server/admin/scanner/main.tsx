import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { configureApiClient } from "../src/api/configureApiClient.ts";
import "../src/theme/fonts.css";
import { App } from "./App.tsx";
import { applyTheme } from "./lib/applyTheme.ts";
import { deleteOldRecords } from "./offline/database.ts";
import "./styles/base.css";
import "./styles/door.css";
import "./styles/result.css";

// The default network mode would pause reads from IndexedDB and scans while the phone is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" },
  },
});

configureApiClient();
applyTheme();
void deleteOldRecords();
// Browsers offer service workers only over HTTPS and on localhost.
if ("serviceWorker" in navigator) {
  void navigator.serviceWorker.register("/admin/scanner-worker.js", { scope: "/admin/scanner/" });
  // Asks the browser not to evict queued scans when the phone is short of space.
  void navigator.storage.persist();
}

createRoot(document.getElementById("root") as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <App />
    </QueryClientProvider>
  </StrictMode>,
);
