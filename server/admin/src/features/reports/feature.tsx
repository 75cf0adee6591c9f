import InsightsOutlined from "@mui/icons-material/InsightsOutlined";
import AccountBalanceOutlined from "@mui/icons-material/AccountBalanceOutlined";
import RouteOutlined from "@mui/icons-material/RouteOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const reportsFeature: Feature = {
  menuItems: [
    {
      group: "overview",
      label: "reports.menu.dashboard",
      icon: InsightsOutlined,
      path: "/dashboard",
      roles: ["admin"],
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
  messages,
};
