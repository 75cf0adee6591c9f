import BadgeOutlined from "@mui/icons-material/BadgeOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const staffFeature: Feature = {
  menuItems: [
    {
      group: "administration",
      label: "staff.menu.staff",
      icon: BadgeOutlined,
      path: "/members",
      roles: ["admin"],
    },
  ],
  messages,
};
