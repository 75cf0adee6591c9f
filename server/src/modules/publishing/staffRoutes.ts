import { staffCityRoutes } from "./cities/staffRoutes.ts";
import { staffPerformanceRoutes } from "./performances/staffRoutes.ts";
import { scheduleChangeRoutes } from "./scheduleChanges/staffRoutes.ts";
import { posterRoute } from "./shows/posterRoute.ts";
import { staffShowRoutes } from "./shows/staffRoutes.ts";

export const publishingRoutes = [
  ...staffCityRoutes,
  posterRoute,
  ...staffShowRoutes,
  ...staffPerformanceRoutes,
  ...scheduleChangeRoutes,
];
