import ForumOutlined from "@mui/icons-material/ForumOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const moderationFeature: Feature = {
  menuItems: [
    {
      group: "audience",
      label: "moderation.menu.moderation",
      icon: ForumOutlined,
      path: "/posts",
      roles: ["admin", "support"],
    },
  ],
  messages,
};
