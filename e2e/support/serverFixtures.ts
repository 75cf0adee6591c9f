import { test as baseTest } from "@playwright/test";
import {
  signInStaff,
  signInViewer,
  type StaffRole,
  type StaffSession,
  type Viewer,
} from "./accounts";
import { createApi, requestJson, type Api } from "./api";
import { createInbox, type Inbox } from "./inbox";
import { buyTickets, type PurchaseOptions } from "./purchases";
import { startServer, type DatabaseContent, type TestServer } from "./startServer";

const SERVER_START_TIMEOUT_MS = 180_000;

type PaymentFaults = Partial<
  Record<
    "create" | "status" | "refund",
    "unavailable" | "lose_reply" | "invalid_signature" | "decline_refund" | "pending_refund"
  >
>;

type WorkerFixtures = {
  database: DatabaseContent;
  /** Setting a worker option gives a file its own worker, and so its own data and clock. */
  serverName: string;
  server: TestServer;
  inbox: Inbox;
  /** The seeded viewer, who has tickets, votes and points. One session serves the whole worker. */
  testViewer: Viewer;
};

type TestFixtures = Inbox & {
  api: Api;
  /** Moves the server's clock, then runs its periodic tasks and due jobs. */
  advanceClock(advanceMs: number): Promise<void>;
  signInViewer(email?: string): Promise<Viewer>;
  signInStaff(role: StaffRole): Promise<StaffSession>;
  buyTickets(options: PurchaseOptions): ReturnType<typeof buyTickets>;
  /** Lasts until the next call or the end of the test. */
  setPaymentFaults(faults: PaymentFaults): Promise<void>;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  database: ["seeded", { scope: "worker", option: true }],
  serverName: ["shared", { scope: "worker", option: true }],
  server: [
    async ({ database }, provide) => {
      const { server, stop } = await startServer(database);
      await provide(server);
      await stop();
    },
    { scope: "worker", timeout: SERVER_START_TIMEOUT_MS },
  ],
  inbox: [({ server }, provide) => provide(createInbox(server.inboxUrl)), { scope: "worker" }],
  testViewer: [
    async ({ server, inbox }, provide) => {
      const api = createApi(server.apiUrl);
      await provide(await signInViewer({ server, api, inbox }, server.testViewerEmail));
    },
    { scope: "worker" },
  ],

  api: ({ server, locale }, provide) => provide(createApi(server.apiUrl, locale)),
  readEmails: ({ inbox }, provide) => provide(inbox.readEmails),
  readSignInCode: ({ inbox }, provide) => provide(inbox.readSignInCode),
  advanceClock: ({ api }, provide) =>
    provide((advanceMs) => api.post("/dev/clock", { body: { advanceMs } })),
  signInViewer: ({ server, api, inbox }, provide) =>
    provide((email) => signInViewer({ server, api, inbox }, email)),
  signInStaff: ({ server, api, inbox }, provide) =>
    provide((role) => signInStaff({ server, api, inbox }, role)),
  buyTickets: ({ api }, provide) => provide((options) => buyTickets(api, options)),
  async setPaymentFaults({ server }, provide) {
    const setFaults = (faults: PaymentFaults): Promise<void> =>
      requestJson("PUT", `${server.controlUrl}/payment-faults`, { body: faults });
    await provide(setFaults);
    await setFaults({});
  },
});
