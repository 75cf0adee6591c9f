import EventSeatOutlined from "@mui/icons-material/EventSeatOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const hallsFeature: Feature = {
  menuItems: [
    {
      group: "programme",
      label: "halls.menu.halls",
      icon: EventSeatOutlined,
      path: "/halls",
      roles: ["admin"],
    },
  ],
  messages,
};
