import BadgeOutlined from "@mui/icons-material/BadgeOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";
import { StaffCreate, StaffEdit } from "./StaffForm.tsx";
import { StaffList } from "./StaffList.tsx";

export const staffFeature: Feature = {
  menuItems: [
    {
      group: "administration",
      label: "staff.title",
      icon: BadgeOutlined,
      path: "/members",
      roles: ["admin"],
    },
  ],
  resources: [
    { name: "members", list: StaffList, create: StaffCreate, edit: StaffEdit, roles: ["admin"] },
  ],
  messages,
};
