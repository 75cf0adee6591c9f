import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import type { PushTap } from "../pushService";
import type { LocalNotification, NotificationSystem } from "./notificationSystem";

const BACKGROUND_TASK_NAME = "sahna.backgroundSync";
/** The shortest interval that either system accepts, and only a lower bound. */
const BACKGROUND_INTERVAL_MINUTES = 15;

/** Call it at the entry's module scope: a background launch mounts no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
    runTask().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, channelId, title, body, tap, fireAt } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: tap, sound: true },
    trigger:
      fireAt === undefined
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
  });
}

function addTapListener(listener: (tap: PushTap) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next listener would receive this tap as the one that launched the app.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as PushTap);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createExpoNotificationSystem(): NotificationSystem {
  // Without a handler, a notification is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const platform = Platform.OS === "ios" ? "ios" : "android";
  return {
    platform,
    async setChannel(id, name) {
      if (platform !== "android") return;
      const { DEFAULT, HIGH } = Notifications.AndroidImportance;
      const isUrgent = id === "notices" || id === "ticket_reminders";
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: isUrgent ? HIGH : DEFAULT,
      });
    },
    getPermission: () => Notifications.getPermissionsAsync(),
    requestPermission: () => Notifications.requestPermissionsAsync(),
    schedule: scheduleNotification,
    cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
    dismissDisplayed: () => Notifications.dismissAllNotificationsAsync(),
    onTap: addTapListener,
    startBackgroundTask: () =>
      BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
        minimumInterval: BACKGROUND_INTERVAL_MINUTES,
      }),
    stopBackgroundTask: () => BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
  };
}
