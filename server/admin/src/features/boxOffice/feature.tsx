import ConfirmationNumberOutlined from "@mui/icons-material/ConfirmationNumberOutlined";
import ReceiptLongOutlined from "@mui/icons-material/ReceiptLongOutlined";
import type { Feature } from "../feature.ts";
import { en } from "./locales/en.ts";
import { ru } from "./locales/ru.ts";
import { OrderList } from "./orders/OrderList.tsx";
import { OrderPage } from "./orders/OrderPage.tsx";
import { boxOfficeRoles, orderReaderRoles } from "./roles.ts";
import { BoxOfficeList } from "./seats/BoxOfficeList.tsx";
import { BoxOfficePage } from "./seats/BoxOfficePage.tsx";

export const boxOfficeFeature: Feature = {
  menuItems: [
    {
      group: "sales",
      label: "boxOffice.menu.boxOffice",
      icon: ConfirmationNumberOutlined,
      path: "/box-office",
      roles: boxOfficeRoles,
      homeForRoles: ["box_office"],
    },
    {
      group: "sales",
      label: "boxOffice.menu.orders",
      icon: ReceiptLongOutlined,
      path: "/orders",
      roles: orderReaderRoles,
    },
  ],
  // The order page takes the `edit` route, whose path is `/orders/:id`.
  resources: [{ name: "orders", list: OrderList, edit: OrderPage, roles: orderReaderRoles }],
  routes: [
    { path: "/box-office", element: <BoxOfficeList />, roles: boxOfficeRoles },
    { path: "/box-office/:id", element: <BoxOfficePage />, roles: boxOfficeRoles },
  ],
  messages: { ru, en },
};
