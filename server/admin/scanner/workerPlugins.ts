import type { PluginOption } from "vite";
import { VitePWA } from "vite-plugin-pwa";

const PAGE_FILE = "scanner/index.html";

/** Builds the service worker that lets the scanner reload offline. It caches no admin code. */
export function createScannerWorkerPlugins(): PluginOption[] {
  let pageHtml = "";
  const isUsedByScanner = ({ url }: { url: string }): boolean =>
    !/\.(js|css)$/.test(url) || pageHtml.includes(url);
  return [
    {
      name: "read-scanner-page",
      writeBundle(_options, bundle) {
        const page = bundle[PAGE_FILE];
        if (page?.type === "asset") pageHtml = String(page.source);
      },
    },
    VitePWA({
      filename: "scanner-worker.js",
      injectRegister: false,
      manifest: false,
      workbox: {
        globPatterns: [PAGE_FILE, "assets/*.{js,css,wasm,woff2,svg}"],
        manifestTransforms: [(entries) => ({ manifest: entries.filter(isUsedByScanner) })],
        // The limit applies before the filter, so it must also fit the admin's bundle.
        maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
        navigateFallback: null,
        inlineWorkboxRuntime: true,
        clientsClaim: true,
        skipWaiting: true,
      },
    }),
  ];
}
