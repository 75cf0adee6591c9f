import { AppState, type NativeEventSubscription } from "react-native";
import { listNotifications, registerDevice } from "@/lib/api/generated/sdk.gen";
import type { InboxNotification, NotificationTopic } from "@/lib/api/generated/types.gen";
import { getPrivateKey, readJson, storageKeys, writeJson } from "@/lib/storage/storage";
import type { PushMessage, PushService, Reminder } from "../pushService";
import type { NotificationSystem } from "./notificationSystem";
import { createChannels, getPermission, requestPermission } from "./permission";

const SEEN_IDS_NAME = "push.seenIds.v1";
const TOPICS_NAME = "push.topics.v1";
/** Several pages' worth, so that an id outlasts its time on the inbox's first page. */
const MAX_SEEN_ID_COUNT = 100;

export type InboxPushService = PushService & {
  /** Shows the inbox's new notifications. The background task calls it. */
  readInbox: () => Promise<void>;
};

function readUserId(): Promise<string | null> {
  return readJson<string>(storageKeys.userId);
}

/** Records `items` as seen and returns the new unread ones, oldest first. */
async function takeNewMessages(userId: string, items: InboxNotification[]): Promise<PushMessage[]> {
  const seenIdsKey = getPrivateKey(userId, SEEN_IDS_NAME);
  const seenIds = await readJson<string[]>(seenIdsKey);
  const allIds = new Set([...items.map(({ id }) => id), ...(seenIds ?? [])]);
  await writeJson(seenIdsKey, [...allIds].slice(0, MAX_SEEN_ID_COUNT));
  // The first read after sign-in would otherwise replay the viewer's history.
  if (seenIds === null) return [];

  const topics = await readJson<NotificationTopic[]>(getPrivateKey(userId, TOPICS_NAME));
  return items
    .filter(({ id, isRead }) => !isRead && !seenIds.includes(id))
    .filter(({ topic }) => topic === null || topics === null || topics.includes(topic))
    .reverse();
}

/** Delivers without a push vendor: it reads our server's inbox and shows local notifications. */
export function createInboxPushService(system: NotificationSystem): InboxPushService {
  const messageListeners = new Set<(message: PushMessage) => void>();
  let foregroundSubscription: NativeEventSubscription | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Overlapping reads would show a message twice, and overlapping rebuilds would mix reminders. */
  function runSerially(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function deliverMessage(message: PushMessage): Promise<void> {
    const { id, topic, title, body, target } = message;
    messageListeners.forEach((listener) => listener(message));
    if ((await getPermission(system)) !== "granted") return;
    const tap = { target, notificationId: id };
    await system.schedule({ id, channelId: topic ?? "notices", title, body, tap });
  }

  async function readInbox(): Promise<void> {
    const userId = await readUserId();
    if (userId === null) return;
    const { items } = (await listNotifications()).data;
    await runSerially(async () => {
      const hasSessionChanged = (await readUserId()) !== userId;
      if (hasSessionChanged) return;
      for (const message of await takeNewMessages(userId, items)) await deliverMessage(message);
    });
  }

  async function replaceReminders(reminders: Reminder[]): Promise<void> {
    await system.cancelScheduled();
    if ((await getPermission(system)) !== "granted") return;
    for (const { orderId, ...content } of reminders) {
      const tap = { target: { screen: "tickets" as const, id: orderId } };
      await system.schedule({ ...content, channelId: "ticket_reminders", tap });
    }
  }

  return {
    readInbox,
    async register() {
      foregroundSubscription ??= AppState.addEventListener("change", (status) => {
        // A failed read, usually offline, is repeated on the next foreground or background run.
        if (status === "active") readInbox().catch(() => undefined);
      });
      await runSerially(async () => {
        await createChannels(system);
        await system.startBackgroundTask();
      });
      await Promise.all([registerDevice({ body: { platform: system.platform } }), readInbox()]);
    },
    unregister() {
      foregroundSubscription?.remove();
      foregroundSubscription = null;
      return runSerially(async () => {
        await system.cancelScheduled();
        await system.dismissDisplayed();
        await system.stopBackgroundTask();
      });
    },
    async setTopics(topics) {
      const userId = await readUserId();
      if (userId !== null) await writeJson(getPrivateKey(userId, TOPICS_NAME), topics);
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onTap: system.onTap,
    getPermission: () => getPermission(system),
    requestPermission: () => requestPermission(system),
    setReminders: (reminders) => runSerially(() => replaceReminders(reminders)),
  };
}
