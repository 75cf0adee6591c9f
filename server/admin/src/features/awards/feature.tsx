import EmojiEventsOutlined from "@mui/icons-material/EmojiEventsOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";
import { SeasonCreate, SeasonEdit } from "./SeasonForm.tsx";
import { SeasonList } from "./SeasonList.tsx";
import { SeasonPage } from "./SeasonPage.tsx";

export const awardsFeature: Feature = {
  menuItems: [
    {
      group: "audience",
      label: "awards.title",
      icon: EmojiEventsOutlined,
      path: "/seasons",
      roles: ["admin"],
    },
  ],
  resources: [
    {
      name: "seasons",
      list: SeasonList,
      create: SeasonCreate,
      edit: SeasonEdit,
      show: SeasonPage,
      roles: ["admin"],
    },
  ],
  messages,
};
