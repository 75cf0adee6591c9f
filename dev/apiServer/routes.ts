import type { Route } from "./route";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { catalogRoutes } from "./routes/catalog";
import { notificationRoutes } from "./routes/notifications";
import { postRoutes } from "./routes/posts";
import { profileRoutes } from "./routes/profile";
import { purchaseRoutes } from "./routes/purchases";
import { rewardRoutes } from "./routes/rewards";
import { supportRoutes } from "./routes/support";
import { ticketRoutes } from "./routes/tickets";
import { voteRoutes } from "./routes/votes";

export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...notificationRoutes,
  ...postRoutes,
  ...profileRoutes,
  ...purchaseRoutes,
  ...rewardRoutes,
  ...supportRoutes,
  ...ticketRoutes,
  ...voteRoutes,
];
