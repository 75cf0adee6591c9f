import { usePermissions } from "react-admin";
import type { StaffRole } from "../api/session.ts";
import { filterByRole, type MenuItem } from "../features/feature.ts";
import { features } from "../features/features.ts";

const allMenuItems = features.flatMap((feature) => feature.menuItems);

/** Returns the menu of the signed-in role, and the item on which that role lands. */
export function useMenuItems(): { menuItems: MenuItem[]; homeItem?: MenuItem } {
  const { permissions: role } = usePermissions<StaffRole | null>();
  if (!role) return { menuItems: [] };
  const menuItems = filterByRole(allMenuItems, role);
  const homeItem = menuItems.find((item) => item.homeForRoles?.includes(role)) ?? menuItems[0];
  return { menuItems, homeItem };
}
