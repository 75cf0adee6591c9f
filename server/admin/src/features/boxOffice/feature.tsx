import ConfirmationNumberOutlined from "@mui/icons-material/ConfirmationNumberOutlined";
import ReceiptLongOutlined from "@mui/icons-material/ReceiptLongOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const boxOfficeFeature: Feature = {
  menuItems: [
    {
      group: "sales",
      label: "boxOffice.menu.boxOffice",
      icon: ConfirmationNumberOutlined,
      path: "/box-office",
      roles: ["admin", "box_office"],
      homeForRoles: ["box_office"],
    },
    {
      group: "sales",
      label: "boxOffice.menu.orders",
      icon: ReceiptLongOutlined,
      path: "/orders",
      roles: ["admin", "box_office", "support"],
    },
  ],
  messages,
};
