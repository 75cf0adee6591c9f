import InsightsOutlined from "@mui/icons-material/InsightsOutlined";
import AccountBalanceOutlined from "@mui/icons-material/AccountBalanceOutlined";
import RouteOutlined from "@mui/icons-material/RouteOutlined";
import type { Feature } from "../feature.ts";
import { DashboardPage } from "./DashboardPage.tsx";
import { LedgerPage } from "./LedgerPage.tsx";
import { messages } from "./messages.ts";
import { TourPlanningPage } from "./TourPlanningPage.tsx";

export const reportsFeature: Feature = {
  menuItems: [
    {
      group: "overview",
      label: "reports.menu.dashboard",
      icon: InsightsOutlined,
      path: "/dashboard",
      roles: ["admin", "box_office"],
      homeForRoles: ["admin"],
    },
    {
      group: "overview",
      label: "reports.menu.ledger",
      icon: AccountBalanceOutlined,
      path: "/ledger",
      roles: ["admin"],
    },
    {
      group: "overview",
      label: "reports.menu.tourPlanning",
      icon: RouteOutlined,
      path: "/tour-planning",
      roles: ["admin"],
    },
  ],
  routes: [
    { path: "/dashboard", element: <DashboardPage />, roles: ["admin", "box_office"] },
    { path: "/ledger", element: <LedgerPage />, roles: ["admin"] },
    { path: "/tour-planning", element: <TourPlanningPage />, roles: ["admin"] },
  ],
  messages,
};
