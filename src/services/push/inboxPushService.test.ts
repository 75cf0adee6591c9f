import { createNotification } from "@dev/apiServer/fixtures/notifications";
import { startApiServer } from "@dev/apiServer/startApiServer";
import { installFakeDevice } from "@dev/testing/fakeDevice";
import { configureApiClient } from "@/lib/api/configureApiClient";
import { erasePrivateStorage, storageKeys, writeJson } from "@/lib/storage/storage";
import { createInboxPushService } from "./inboxPushService";

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const REMINDER = { id: "r1", orderId: "order-1", title: "Tomorrow", body: "19:00", fireAt: 1000 };

let server;
let device;

beforeEach(async () => {
  server = await startApiServer();
  device = installFakeDevice({ isConnected: true });
  configureApiClient({ apiUrl: server.url, getToken: () => "token", onUnauthorized: jest.fn() });
  await writeJson(storageKeys.userId, "user-1");
});

afterEach(() => server.close());

function createSystem(permission = GRANTED) {
  const system = {
    platform: "android",
    permission,
    channels: new Map(),
    displayed: [],
    scheduled: [],
    isTaskStarted: false,
    setChannel: async (id, name) => void system.channels.set(id, name),
    getPermission: async () => system.permission,
    requestPermission: jest.fn(async () => system.permission),
    schedule: async (item) => void (item.fireAt ? system.scheduled : system.displayed).push(item),
    cancelScheduled: async () => void (system.scheduled = []),
    dismissDisplayed: async () => void (system.displayed = []),
    onTap: jest.fn(),
    startBackgroundTask: async () => void (system.isTaskStarted = true),
    stopBackgroundTask: async () => void (system.isTaskStarted = false),
  };
  return system;
}

async function registerService(permission = GRANTED) {
  const system = createSystem(permission);
  const service = createInboxPushService(system);
  await service.register();
  return { system, service };
}

function addToInbox(overrides = {}) {
  server.state.notifications.unshift(createNotification(overrides));
}

describe("register", () => {
  it("registers the device and the background task without asking for permission", async () => {
    const { system } = await registerService();

    expect(server.getRequests("PUT /me/device")).toMatchObject([{ body: { platform: "android" } }]);
    expect(system.isTaskStarted).toBe(true);
    expect(system.requestPermission).not.toHaveBeenCalled();
  });

  it("creates a channel per topic and one for notices", async () => {
    const { system } = await registerService();

    expect([...system.channels.keys()]).toEqual([...server.state.profile.notifyTopics, "notices"]);
  });

  it("does not replay the inbox's history", async () => {
    addToInbox();

    const { system } = await registerService();

    expect(system.displayed).toEqual([]);
  });

  it("reads the inbox on return to the foreground", async () => {
    const { service } = await registerService();
    addToInbox({ id: "new" });
    const message = new Promise((resolve) => service.onMessage(resolve));

    device.setAppState("active");

    expect(await message).toMatchObject({ id: "new" });
  });
});

describe("readInbox", () => {
  it("shows new notifications oldest first, each on its topic's channel", async () => {
    const { system, service } = await registerService();
    addToInbox({ id: "older", topic: "award_results", target: { screen: "award" } });
    addToInbox({ id: "newer", topic: null });

    await service.readInbox();

    expect(system.displayed).toMatchObject([
      { channelId: "award_results", tap: { notificationId: "older", target: { screen: "award" } } },
      { channelId: "notices", tap: { notificationId: "newer" } },
    ]);
  });

  it("shows a notification once when reads overlap", async () => {
    const { system, service } = await registerService();
    addToInbox();

    await Promise.all([service.readInbox(), service.readInbox()]);

    expect(system.displayed).toHaveLength(1);
  });

  it("does not show a notification again after a restart", async () => {
    const { system, service } = await registerService();
    addToInbox();
    await service.readInbox();

    await createInboxPushService(system).readInbox();

    expect(system.displayed).toHaveLength(1);
  });

  it("skips a notification that was read on another phone", async () => {
    const { system, service } = await registerService();
    addToInbox({ isRead: true });

    await service.readInbox();

    expect(system.displayed).toEqual([]);
  });

  it("skips a topic that is off, but not a notice", async () => {
    const { system, service } = await registerService();
    await service.setTopics([]);
    addToInbox({ id: "show", topic: "new_shows" });
    addToInbox({ id: "notice", topic: null });

    await service.readInbox();

    expect(system.displayed).toMatchObject([{ id: "notice" }]);
  });

  it("reports a message to the app but shows nothing when permission is denied", async () => {
    const { system, service } = await registerService({ status: "denied", canAskAgain: false });
    const listener = jest.fn();
    service.onMessage(listener);
    addToInbox();

    await service.readInbox();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(system.displayed).toEqual([]);
  });

  it("drops a response that arrives after sign-out", async () => {
    const { service } = await registerService();
    const listener = jest.fn();
    service.onMessage(listener);
    server.override("GET /me/notifications", async () => {
      await erasePrivateStorage();
      return { body: { items: [createNotification()] } };
    });

    await service.readInbox();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("setReminders", () => {
  it("keeps only the last list when rebuilds overlap", async () => {
    const { system, service } = await registerService();

    await Promise.all([
      service.setReminders([REMINDER]),
      service.setReminders([{ ...REMINDER, id: "r2" }]),
    ]);

    expect(system.scheduled).toMatchObject([
      {
        id: "r2",
        channelId: "ticket_reminders",
        tap: { target: { screen: "tickets", id: "order-1" } },
      },
    ]);
  });
});

describe("unregister", () => {
  it("removes reminders, displayed notifications and the background task", async () => {
    const { system, service } = await registerService();
    addToInbox();
    await service.readInbox();
    await service.setReminders([REMINDER]);

    await service.unregister();

    expect(system).toMatchObject({ displayed: [], scheduled: [], isTaskStarted: false });
  });
});

describe("permission on Android 13", () => {
  const NOT_GRANTED = { status: "denied", granted: false, canAskAgain: true };

  it("is undetermined before the first request", async () => {
    expect(await createInboxPushService(createSystem(NOT_GRANTED)).getPermission()).toBe(
      "undetermined",
    );
  });

  it("is denied after a declined request", async () => {
    const service = createInboxPushService(createSystem(NOT_GRANTED));

    await service.requestPermission();

    expect(await service.getPermission()).toBe("denied");
  });

  it("is denied when notifications are off although the permission is granted", async () => {
    const system = createSystem({ ...NOT_GRANTED, granted: true });

    expect(await createInboxPushService(system).getPermission()).toBe("denied");
  });

  it("is requested only after the channels exist", async () => {
    const system = createSystem();
    let channelCountAtRequest = 0;
    system.requestPermission.mockImplementation(async () => {
      channelCountAtRequest = system.channels.size;
      return GRANTED;
    });

    await createInboxPushService(system).requestPermission();

    expect(channelCountAtRequest).toBe(6);
  });
});
