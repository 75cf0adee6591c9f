import { i18n } from "@/lib/i18n";
import { readJson, storageKeys, writeJson } from "@/lib/storage/storage";
import { NOTIFICATION_TOPICS, type PushPermission } from "../pushService";
import type { NotificationSystem } from "./notificationSystem";

/** Repeating it renames the Android channels to the current language. */
export async function createChannels(system: NotificationSystem): Promise<void> {
  for (const id of [...NOTIFICATION_TOPICS, "notices"] as const) {
    await system.setChannel(id, i18n.t(`notifications:topics.${id}.label`));
  }
}

export async function getPermission(system: NotificationSystem): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await system.getPermission();
  // Android 13 and later report "denied" before the first request too.
  const isAmbiguous = status === "denied" && canAskAgain && !granted;
  if (!isAmbiguous) return status;
  const hasRequested = await readJson<boolean>(storageKeys.hasRequestedNotifications);
  return hasRequested ? "denied" : "undetermined";
}

export async function requestPermission(system: NotificationSystem): Promise<PushPermission> {
  // Android 13 shows its dialog only once a channel exists.
  await createChannels(system);
  const { status } = await system.requestPermission();
  await writeJson(storageKeys.hasRequestedNotifications, true);
  return status;
}
