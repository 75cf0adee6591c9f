import type { SvgIconComponent } from "@mui/icons-material";
import type { ReactElement } from "react";
import type { ResourceProps } from "react-admin";
import type { StaffRole } from "../api/session.ts";
import type { AdminLocale } from "../lib/locale.ts";

export const menuGroups = ["overview", "programme", "sales", "audience", "administration"] as const;

type Restricted = { roles: StaffRole[] };

export type MenuItem = Restricted & {
  group: (typeof menuGroups)[number];
  /** A translation key. */
  label: string;
  icon: SvgIconComponent;
  path: string;
  /** `path` is a page outside the admin's router. */
  isExternal?: boolean;
  /** The roles that land on this item after sign-in. */
  homeForRoles?: StaffRole[];
};

/** A self-contained section of the admin. */
export type Feature = {
  menuItems: MenuItem[];
  resources?: (Restricted & ResourceProps)[];
  routes?: (Restricted & { path: string; element: ReactElement })[];
  messages: Record<AdminLocale, object>;
};

export function filterByRole<Item extends Restricted>(items: Item[], role: StaffRole): Item[] {
  return items.filter((item) => item.roles.includes(role));
}
