import HistoryOutlined from "@mui/icons-material/HistoryOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const auditFeature: Feature = {
  menuItems: [
    {
      group: "administration",
      label: "audit.menu.audit",
      icon: HistoryOutlined,
      path: "/audit-entries",
      roles: ["admin"],
    },
  ],
  messages,
};
