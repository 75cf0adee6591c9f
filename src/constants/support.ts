import type { IconName } from "@/components/Icon";
import type { SupportThreadStatus, SupportTopic } from "@/lib/api/generated/types.gen";
import type { Tone } from "./colors";

export const supportTopics: SupportTopic[] = [
  "ticket",
  "reschedule",
  "order_status",
  "refund",
  "partnership",
];

export const supportTopicIcons: Record<SupportTopic, IconName> = {
  ticket: "tag",
  reschedule: "calendar",
  order_status: "clock",
  refund: "rotate-ccw",
  partnership: "briefcase",
};

export const threadStatusTones: Record<SupportThreadStatus, Tone> = {
  open: "warning",
  answered: "success",
  closed: "neutral",
};
