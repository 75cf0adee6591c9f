import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { createScannerWorkerPlugins } from "./scanner/workerPlugins.ts";

export default defineConfig({
  base: "/admin/",
  plugins: [react(), createScannerWorkerPlugins()],
  build: {
    // Inlined assets would need data: sources in the Content-Security-Policy.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { input: { admin: "index.html", scanner: "scanner/index.html" } },
  },
});
