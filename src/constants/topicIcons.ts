import type { IconName } from "@/components/Icon";
import type { NotificationTopic } from "@/lib/api/generated/types.gen";

export const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  new_shows: "star",
  ticket_reminders: "clock",
  award_results: "award",
  support_replies: "life-buoy",
  post_show_prompts: "message-circle",
};
