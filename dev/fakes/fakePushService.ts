import type { NotificationTopic } from "@/lib/api/generated/types.gen";
import type {
  PushMessage,
  PushPermission,
  PushService,
  PushTap,
  Reminder,
} from "@/services/pushService";

export type FakePushService = PushService & {
  state: {
    isRegistered: boolean;
    topics: NotificationTopic[];
    reminders: Reminder[];
    permission: PushPermission;
    /** What the system's dialog returns. */
    requestResult: PushPermission;
    requestCount: number;
  };
  emitMessage: (message: PushMessage) => void;
  /** With no listener yet, the tap is kept as the one that launches the app. */
  emitTap: (tap: PushTap) => void;
};

export function createFakePushService(): FakePushService {
  const messageListeners = new Set<(message: PushMessage) => void>();
  const tapListeners = new Set<(tap: PushTap) => void>();
  let launchTap: PushTap | null = null;
  const state: FakePushService["state"] = {
    isRegistered: false,
    topics: [],
    reminders: [],
    permission: "undetermined",
    requestResult: "granted",
    requestCount: 0,
  };

  return {
    state,
    async register() {
      state.isRegistered = true;
    },
    async unregister() {
      Object.assign(state, { isRegistered: false, topics: [], reminders: [] });
    },
    async setTopics(topics) {
      state.topics = topics;
    },
    async setReminders(reminders) {
      state.reminders = reminders;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      state.requestCount += 1;
      if (state.permission === "undetermined") state.permission = state.requestResult;
      return state.permission;
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onTap(listener) {
      tapListeners.add(listener);
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => tapListeners.delete(listener);
    },
    emitMessage: (message) => messageListeners.forEach((listener) => listener(message)),
    emitTap(tap) {
      if (tapListeners.size === 0) launchTap = tap;
      tapListeners.forEach((listener) => listener(tap));
    },
  };
}
