import ForumOutlined from "@mui/icons-material/ForumOutlined";
import type { StaffRole } from "../../api/session.ts";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";
import { ModerationPage } from "./ModerationPage.tsx";

const roles: StaffRole[] = ["admin", "support"];

export const moderationFeature: Feature = {
  menuItems: [
    {
      group: "audience",
      label: "moderation.menu.moderation",
      icon: ForumOutlined,
      path: "/posts",
      roles,
    },
  ],
  routes: [{ path: "/posts", element: <ModerationPage />, roles }],
  messages,
};
