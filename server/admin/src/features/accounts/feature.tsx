import PersonRemoveOutlined from "@mui/icons-material/PersonRemoveOutlined";
import type { Feature } from "../feature.ts";
import { AccountDeletionPage } from "./AccountDeletionPage.tsx";
import { messages } from "./messages.ts";

export const accountsFeature: Feature = {
  menuItems: [
    {
      group: "administration",
      label: "accounts.title",
      icon: PersonRemoveOutlined,
      path: "/account-deletion",
      roles: ["admin"],
    },
  ],
  routes: [{ path: "/account-deletion", element: <AccountDeletionPage />, roles: ["admin"] }],
  messages,
};
