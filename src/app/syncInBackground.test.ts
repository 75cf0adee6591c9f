import { createToken } from "@dev/apiServer/fixtures/auth";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { startApiServer } from "@dev/apiServer/startApiServer";
import { createTestServices } from "@dev/testing/createTestServices";
import { installFakeDevice } from "@dev/testing/fakeDevice";
import { storageKeys, writeJson } from "@/lib/storage/storage";
import { createApp } from "./createApp";
import { syncInBackground } from "./syncInBackground";

let server;

beforeEach(async () => {
  server = await startApiServer();
  installFakeDevice({ isConnected: true });
});

afterEach(() => server.close());

/** A background launch: the app is created but never rendered. */
async function runTask({ isSignedIn }) {
  const services = createTestServices(server.url);
  if (isSignedIn) {
    await writeJson(storageKeys.userId, server.state.profile.userId);
    await services.tokenStorage.setToken(createToken(server.state.profile.userId));
  }
  const pushService = { ...services.pushService, readInbox: jest.fn() };
  await syncInBackground(createApp(services), pushService);
  return pushService;
}

it("reads the inbox of a signed-in viewer", async () => {
  expect((await runTask({ isSignedIn: true })).readInbox).toHaveBeenCalledTimes(1);
});

it("rebuilds the reminders from the server's tickets, in the chosen language", async () => {
  await writeJson(storageKeys.settings, { cityId: "almaty", language: "kk" });
  server.state.tickets = createTickets();

  const { state } = await runTask({ isSignedIn: true });

  expect(state.reminders[0].title).toBe("Ертең: «Kyz Zhibek»");
});

it("does nothing for a guest", async () => {
  expect((await runTask({ isSignedIn: false })).readInbox).not.toHaveBeenCalled();
});
