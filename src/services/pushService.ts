import type {
  InboxNotification,
  NotificationTarget,
  NotificationTopic,
} from "@/lib/api/generated/types.gen";

export const NOTIFICATION_TOPICS = [
  "new_shows",
  "ticket_reminders",
  "award_results",
  "support_replies",
  "post_show_prompts",
] as const satisfies NotificationTopic[];

export type PushPermission = "granted" | "denied" | "undetermined";

export type PushMessage = Pick<InboxNotification, "id" | "topic" | "title" | "body" | "target">;

/** `fireAt` is in epoch milliseconds. */
export type Reminder = { id: string; title: string; body: string; orderId: string; fireAt: number };

/** `notificationId` is absent for a reminder, which has no inbox entry. */
export type PushTap = { target: NotificationTarget; notificationId?: string };

/** Each `on…` method returns a function that removes its listener. */
export type PushService = {
  /** Starts delivery for the signed-in viewer. Safe to repeat; never asks for permission. */
  register: () => Promise<void>;
  /** Stops delivery and removes every scheduled and displayed notification. */
  unregister: () => Promise<void>;
  setTopics: (topics: NotificationTopic[]) => Promise<void>;
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  /** Also reports, once, the tap that launched the app. */
  onTap: (listener: (tap: PushTap) => void) => () => void;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Replaces all scheduled reminders. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
};
