import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createToken } from "@dev/apiServer/fixtures/auth";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { renderApp } from "@dev/testing/renderApp";
import { storageKeys } from "@/lib/storage/storage";
import { signOut } from "@/store/sessionThunks";
import { downloadTickets } from "./tickets";

const DAY_MS = 24 * 60 * 60 * 1000;
const ticketDetail = { route: "TicketDetail", params: { orderId: "order-1" } };

afterEach(() => jest.spyOn(Date, "now").mockRestore());

async function renderWithStoredTickets() {
  const app = await renderApp({
    signedIn: true,
    prepare: (server) => (server.state.tickets = createTickets()),
  });
  await waitFor(() => expect(app.store.getState().tickets.items).toHaveLength(2));
  return app;
}

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it("keeps tickets out of the stored query cache", async () => {
  const app = await renderWithStoredTickets();

  await app.restart({ offline: true });

  expect(await readStorageText()).toContain("K7M4-9212");
  expect(await AsyncStorage.getItem(storageKeys.queryCache)).not.toContain("K7M4-9212");
});

it("shows the QR code on an offline start after the query cache has expired", async () => {
  const app = await renderWithStoredTickets();
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 200 * DAY_MS);

  await app.restart({ offline: true, ...ticketDetail });

  expect(screen.getByRole("img", { name: "Ticket QR code" })).toBeOnTheScreen();
});

it("shows the QR code with an expired token", async () => {
  const app = await renderWithStoredTickets();
  await app.services.tokenStorage.setToken(createToken(app.server.state.profile.userId, 0));

  await app.restart(ticketDetail);

  expect(screen.getByRole("img", { name: "Ticket QR code" })).toBeOnTheScreen();
});

it("downloads tickets on foreground, whichever screen is open", async () => {
  const app = await renderWithStoredTickets();
  app.server.state.tickets = createTickets({ seatCount: 3 });

  await app.setAppState("background");
  await app.setAppState("active");

  await waitFor(() => expect(app.store.getState().tickets.items).toHaveLength(3));
});

it("erases tickets on sign-out", async () => {
  const app = await renderWithStoredTickets();

  await act(() => app.store.dispatch(signOut()));

  expect(app.store.getState().tickets.items).toBeNull();
  expect(await readStorageText()).not.toContain("K7M4-9212");
});

it("deletes exported PDF files on sign-out", async () => {
  const app = await renderWithStoredTickets();
  await app.services.sharing.sharePdf({ html: "", fileName: "Sahna-K7M4-9212.pdf" });

  await act(() => app.store.dispatch(signOut()));

  expect(app.services.sharing.sharedDocuments).toEqual([]);
});

it("discards a download that finishes after sign-out", async () => {
  const app = await renderWithStoredTickets();
  app.server.override("GET /me/tickets", { body: { items: createTickets() } });

  await act(() =>
    Promise.all([app.store.dispatch(downloadTickets()), app.store.dispatch(signOut())]),
  );

  expect(app.store.getState().tickets.items).toBeNull();
});
