import EmojiEventsOutlined from "@mui/icons-material/EmojiEventsOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const awardsFeature: Feature = {
  menuItems: [
    {
      group: "audience",
      label: "awards.menu.awards",
      icon: EmojiEventsOutlined,
      path: "/award-seasons",
      roles: ["admin"],
    },
  ],
  messages,
};
