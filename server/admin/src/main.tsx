import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { configureApiClient } from "./api/configureApiClient.ts";
import { getLocale } from "./lib/locale.ts";
import { App } from "./shell/App.tsx";
import "./theme/fonts.css";
import { preloadBodyFont } from "./theme/preloadBodyFont.ts";

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error("index.html has no element with id=root");

document.documentElement.lang = getLocale();
preloadBodyFont();
configureApiClient();
createRoot(rootElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
