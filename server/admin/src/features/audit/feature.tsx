import HistoryOutlined from "@mui/icons-material/HistoryOutlined";
import type { Feature } from "../feature.ts";
import { AuditList } from "./AuditList.tsx";
import { messages } from "./messages.ts";

export const auditFeature: Feature = {
  menuItems: [
    {
      group: "administration",
      label: "audit.title",
      icon: HistoryOutlined,
      path: "/audit-entries",
      roles: ["admin"],
    },
  ],
  resources: [{ name: "audit-entries", list: AuditList, roles: ["admin"] }],
  messages,
};
