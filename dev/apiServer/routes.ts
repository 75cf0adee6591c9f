import type { Route } from "./route";
import { authRoutes } from "./routes/auth";
import { catalogRoutes } from "./routes/catalog";
import { profileRoutes } from "./routes/profile";
import { rewardRoutes } from "./routes/rewards";
import { voteRoutes } from "./routes/votes";

export const routes: Route[] = [
  ...authRoutes,
  ...catalogRoutes,
  ...profileRoutes,
  ...rewardRoutes,
  ...voteRoutes,
];
