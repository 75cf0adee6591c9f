import type { Route } from "./route";
import { authRoutes } from "./routes/auth";
import { catalogRoutes } from "./routes/catalog";
import { profileRoutes } from "./routes/profile";

export const routes: Route[] = [...authRoutes, ...catalogRoutes, ...profileRoutes];
