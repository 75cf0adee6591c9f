import { fileURLToPath } from "node:url";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import type { AppContext } from "./context.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { ApiError, commonErrors } from "./http/errors.ts";
import { observeRequests } from "./http/observeRequests.ts";
import { registerRoutes } from "./http/router.ts";
import { routes } from "./routes.ts";

const ADMIN_BUILD_DIRECTORY = fileURLToPath(new URL("../admin/dist", import.meta.url));

export function createApp(context: AppContext, adminDirectory = ADMIN_BUILD_DIRECTORY): Express {
  const isHttps = context.config.PUBLIC_URL.startsWith("https:");
  const app = express();
  app.disable("x-powered-by");
  app.set("trust proxy", context.config.TRUSTED_PROXIES);

  app.use(observeRequests(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // The door scanner decodes QR codes in WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          imgSrc: ["'self'", "data:", "blob:", context.config.PUBLIC_URL],
          upgradeInsecureRequests: isHttps ? [] : null,
        },
      },
    }),
  );
  registerRoutes(app, context, routes);
  app.use("/admin", compression(), express.static(adminDirectory));
  app.use(() => {
    throw new ApiError(commonErrors.notFound);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
