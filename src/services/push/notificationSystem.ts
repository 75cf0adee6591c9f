import type { NotificationTopic } from "@/lib/api/generated/types.gen";
import type { PushPermission, PushTap } from "../pushService";

/** "notices" carries the notifications that have no topic. */
export type ChannelId = NotificationTopic | "notices";

export type LocalNotification = {
  id: string;
  channelId: ChannelId;
  title: string;
  body: string;
  tap: PushTap;
  /** Epoch milliseconds. Without it the notification is shown at once. */
  fireAt?: number;
};

export type SystemPermission = { status: PushPermission; granted: boolean; canAskAgain: boolean };

/** The operating system's part of the native `PushService`, with no logic of its own. */
export type NotificationSystem = {
  platform: "ios" | "android";
  setChannel: (id: ChannelId, name: string) => Promise<void>;
  getPermission: () => Promise<SystemPermission>;
  requestPermission: () => Promise<SystemPermission>;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancelScheduled: () => Promise<void>;
  dismissDisplayed: () => Promise<void>;
  onTap: (listener: (tap: PushTap) => void) => () => void;
  startBackgroundTask: () => Promise<void>;
  stopBackgroundTask: () => Promise<void>;
};
