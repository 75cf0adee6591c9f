import EventSeatOutlined from "@mui/icons-material/EventSeatOutlined";
import type { Feature } from "../feature.ts";
import { HallEdit } from "./HallEdit.tsx";
import { HallEditor } from "./HallEditor.tsx";
import { HallList } from "./HallList.tsx";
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
  resources: [
    { name: "halls", list: HallList, create: HallEditor, edit: HallEdit, roles: ["admin"] },
  ],
  messages,
};
