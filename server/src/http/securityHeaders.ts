import type { RequestHandler } from "express";
import helmet from "helmet";

/** For what a browser renders: pages, the admin and files. JSON needs only `helmet.noSniff`. */
export function createDocumentHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The door scanner decodes QR codes in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", "data:", "blob:", publicUrl],
        upgradeInsecureRequests: publicUrl.startsWith("https:") ? [] : null,
      },
    },
  });
}
