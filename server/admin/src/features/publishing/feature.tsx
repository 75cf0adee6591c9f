import TheaterComedyOutlined from "@mui/icons-material/TheaterComedyOutlined";
import CalendarMonthOutlined from "@mui/icons-material/CalendarMonthOutlined";
import PlaceOutlined from "@mui/icons-material/PlaceOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const publishingFeature: Feature = {
  menuItems: [
    {
      group: "programme",
      label: "publishing.menu.shows",
      icon: TheaterComedyOutlined,
      path: "/shows",
      roles: ["admin"],
    },
    {
      group: "programme",
      label: "publishing.menu.performances",
      icon: CalendarMonthOutlined,
      path: "/performances",
      roles: ["admin"],
    },
    {
      group: "programme",
      label: "publishing.menu.cities",
      icon: PlaceOutlined,
      path: "/cities",
      roles: ["admin"],
    },
  ],
  messages,
};
