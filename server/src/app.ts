import { fileURLToPath } from "node:url";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import type { AppContext } from "./context.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { ApiError, commonErrors } from "./http/errors.ts";
import { observeRequests } from "./http/observeRequests.ts";
import { registerRoutes } from "./http/router.ts";
import { createDocumentHeaders } from "./http/securityHeaders.ts";
import { routes } from "./routes.ts";

const ADMIN_BUILD_DIRECTORY = fileURLToPath(new URL("../admin/dist", import.meta.url));

export function createApp(context: AppContext, adminDirectory = ADMIN_BUILD_DIRECTORY): Express {
  const app = express();
  app.disable("x-powered-by");
  app.set("trust proxy", context.config.TRUSTED_PROXIES);

  app.use(observeRequests(context.logger));
  app.use(helmet.noSniff());
  registerRoutes(app, context, routes);
  app.use(
    "/admin",
    createDocumentHeaders(context.config.PUBLIC_URL),
    compression(),
    express.static(adminDirectory),
  );
  app.use(() => {
    throw new ApiError(commonErrors.notFound);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
