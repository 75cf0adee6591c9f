import type { IconName } from "@/components/Icon";
import type { BadgeProgress } from "@/lib/api/generated/types.gen";

export const badgeIcons: Record<BadgeProgress["id"], IconName> = {
  first_ticket: "tag",
  globetrotter: "globe",
  critic: "edit-3",
};
