import type { IconName } from "@/components/Icon";
import type { VoteLevel } from "@/lib/api/generated/types.gen";

/** From the lowest weight to the highest. */
export const voteLevels: VoteLevel[] = ["want", "with_ticket", "attended"];

export const voteLevelIcons: Record<VoteLevel, IconName> = {
  want: "heart",
  with_ticket: "tag",
  attended: "star",
};
