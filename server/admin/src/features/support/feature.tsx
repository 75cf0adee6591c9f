import SupportAgentOutlined from "@mui/icons-material/SupportAgentOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";
import { ThreadList } from "./ThreadList.tsx";
import { ThreadPage } from "./ThreadPage.tsx";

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
  resources: [
    { name: "support-threads", list: ThreadList, edit: ThreadPage, roles: ["admin", "support"] },
  ],
  messages,
};
