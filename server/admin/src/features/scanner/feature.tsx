import QrCodeScannerOutlined from "@mui/icons-material/QrCodeScannerOutlined";
import type { Feature } from "../feature.ts";
import { messages } from "./messages.ts";

export const scannerFeature: Feature = {
  menuItems: [
    {
      group: "sales",
      label: "scanner.menu.scanner",
      icon: QrCodeScannerOutlined,
      path: "/admin/scanner/",
      roles: ["admin", "box_office", "scanner"],
      isExternal: true,
      homeForRoles: ["scanner"],
    },
  ],
  messages,
};
