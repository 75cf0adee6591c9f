import type { Route } from "./http/defineRoute.ts";
import { healthRoute } from "./http/healthRoute.ts";
import { accountRoutes } from "./modules/accounts/routes.ts";
import { staffAccountRoutes } from "./modules/accounts/staffRoutes.ts";
import { auditRoutes } from "./modules/audit/staffRoutes.ts";
import { authRoutes } from "./modules/auth/routes.ts";
import { staffAuthRoutes } from "./modules/auth/staffRoutes.ts";
import { awardRoutes } from "./modules/awards/routes.ts";
import { staffAwardRoutes } from "./modules/awards/staffRoutes.ts";
import { boxOfficeRoutes } from "./modules/boxOffice/staffRoutes.ts";
import { catalogRoutes } from "./modules/catalog/routes.ts";
import { checkInRoutes } from "./modules/checkIns/staffRoutes.ts";
import { discussionRoutes } from "./modules/discussions/routes.ts";
import { moderationRoutes } from "./modules/discussions/staffRoutes.ts";
import { hallRoutes } from "./modules/halls/staffRoutes.ts";
import { notificationRoutes } from "./modules/notifications/routes.ts";
import { paymentRoutes } from "./modules/orders/paymentRoutes.ts";
import { orderRoutes } from "./modules/orders/routes.ts";
import { pageRoutes } from "./modules/pages/routes.ts";
import { profileRoutes } from "./modules/profiles/routes.ts";
import { promptRoutes } from "./modules/prompts/routes.ts";
import { publishingRoutes } from "./modules/publishing/staffRoutes.ts";
import { reportRoutes } from "./modules/reports/staffRoutes.ts";
import { rewardRoutes } from "./modules/rewards/routes.ts";
import { seatAlertRoutes } from "./modules/seatAlerts/routes.ts";
import { seatRoutes } from "./modules/seats/routes.ts";
import { staffMemberRoutes } from "./modules/staff/staffRoutes.ts";
import { supportRoutes } from "./modules/support/routes.ts";
import { staffSupportRoutes } from "./modules/support/staffRoutes.ts";
import { voteRoutes } from "./modules/votes/routes.ts";

export const routes: Route[] = [
  healthRoute,
  ...catalogRoutes,
  ...seatRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...voteRoutes,
  ...checkInRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...rewardRoutes,
  ...promptRoutes,
  ...awardRoutes,
  ...discussionRoutes,
  ...supportRoutes,
  ...notificationRoutes,
  ...seatAlertRoutes,
  ...accountRoutes,
  ...pageRoutes,
  ...staffAuthRoutes,
  ...staffMemberRoutes,
  ...staffAccountRoutes,
  ...auditRoutes,
  ...publishingRoutes,
  ...hallRoutes,
  ...boxOfficeRoutes,
  ...staffAwardRoutes,
  ...moderationRoutes,
  ...staffSupportRoutes,
  ...reportRoutes,
];
