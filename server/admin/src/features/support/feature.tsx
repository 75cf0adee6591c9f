import SupportAgentOutlined from "@mui/icons-material/SupportAgentOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const supportFeature: Feature = {
  menuItems: [
    {
      group: "audience",
      label: "support.menu.support",
      icon: SupportAgentOutlined,
      path: "/support-threads",
      roles: ["admin", "support"],
      homeForRoles: ["support"],
    },
  ],
  messages,
};
