import { act, screen, waitFor } from "@testing-library/react-native";
import { getVenueTimeInDays } from "@dev/apiServer/fixtures/dates";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { createErrorResponse } from "@dev/apiServer/route";
import { renderApp } from "@dev/testing/renderApp";
import { setFontScale } from "@dev/testing/setFontScale";
import { recordPaymentStart } from "@/store/purchaseSlice";

function renderTickets(tickets) {
  return renderApp({
    route: "Tickets",
    signedIn: true,
    prepare: ({ state }) => (state.tickets = tickets),
  });
}

function addOrderBeingChecked(app, { serverStatus = "pending", errorResponse } = {}) {
  const seats = createTickets({ seatCount: 1 });
  const order = { id: "order-1", status: "pending", performance: seats[0].performance, seats };
  app.server.override(
    "GET /orders/:id",
    errorResponse ?? { body: { ...order, status: serverStatus } },
  );
  act(() => void app.store.dispatch(recordPaymentStart({ holdId: "hold-1", order })));
}

it("asks a guest to sign in", async () => {
  const app = await renderApp({ route: "Tickets" });

  await app.user.press(await screen.findByRole("button", { name: "Sign in" }));

  expect(app.getRoute().name).toBe("SignIn");
});

it("leads a viewer without tickets to the playbill", async () => {
  const app = await renderTickets([]);

  await app.user.press(await screen.findByRole("button", { name: "Choose a show" }));

  expect(app.getRoute().name).toBe("Playbill");
});

it("lists upcoming orders before past ones", async () => {
  await renderTickets([
    ...createTickets({ seatCount: 1, performance: { startsAt: getVenueTimeInDays(-3) } }),
    ...createTickets({ orderId: "order-2" }),
  ]);

  const texts = await screen.findAllByText(/^(Upcoming|Past|\d tickets?)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    "Upcoming",
    "2 tickets",
    "Past",
    "1 ticket",
  ]);
});

it("opens an order's tickets", async () => {
  const app = await renderTickets(createTickets());

  await app.user.press(await screen.findByText("2 tickets"));

  expect(app.getRoute()).toEqual({ name: "TicketDetail", params: { orderId: "order-1" } });
});

it("opens the payment result of an order being checked", async () => {
  const app = await renderTickets([]);
  addOrderBeingChecked(app);

  await app.user.press(await screen.findByText("Checking payment"));

  expect(app.getRoute()).toEqual({ name: "PaymentResult", params: { orderId: "order-1" } });
});

it("replaces an order being checked with its tickets once it is paid", async () => {
  const app = await renderTickets([]);
  await screen.findByText("No tickets yet");
  app.server.state.tickets = createTickets();

  addOrderBeingChecked(app, { serverStatus: "paid" });

  expect(await screen.findByText("Valid")).toBeOnTheScreen();
  expect(screen.queryByText("Checking payment")).toBeNull();
});

it("removes an order being checked that the server does not have", async () => {
  const app = await renderTickets([]);
  await screen.findByText("No tickets yet");

  addOrderBeingChecked(app, { errorResponse: createErrorResponse(404, "not_found", "Not found.") });

  expect(screen.getByText("Checking payment")).toBeOnTheScreen();
  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
});

it("keeps an order being checked after a 404 without the API's error code", async () => {
  const app = await renderTickets([]);

  addOrderBeingChecked(app, { errorResponse: { status: 404 } });
  await waitFor(() => expect(app.server.getRequests("GET /orders/:id")).toHaveLength(1));
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));

  expect(screen.getByText("Checking payment")).toBeOnTheScreen();
});

it("downloads the tickets again when the tab regains focus", async () => {
  const app = await renderTickets([]);
  await screen.findByText("No tickets yet");
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  await app.navigate("Playbill");
  app.server.state.tickets = createTickets();

  await app.navigate("Tickets");

  expect(await screen.findByText("2 tickets")).toBeOnTheScreen();
});

it("lists stored tickets with their age on an offline start", async () => {
  const app = await renderTickets(createTickets());
  await screen.findByText("2 tickets");

  await app.restart({ offline: true, route: "Tickets" });

  expect(screen.getByText("2 tickets")).toBeOnTheScreen();
  expect(screen.getByText(/You're offline · Last updated/)).toBeOnTheScreen();
});

it("shows the time of the last update without a separator at 200% text", async () => {
  setFontScale(2);
  const app = await renderTickets(createTickets());
  await screen.findByText("2 tickets");

  await app.restart({ offline: true, route: "Tickets" });

  expect(screen.getByText(/You're offline Last updated/)).toBeOnTheScreen();
});

it("reports being offline when no tickets were downloaded yet", async () => {
  await renderApp({ route: "Tickets", signedIn: true, offline: true });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText("No tickets yet")).toBeNull();
});

it("keeps the tickets and offers sign-in when the server rejects the token", async () => {
  const app = await renderTickets(createTickets());
  await screen.findByText("2 tickets");
  app.server.override("GET /me/tickets", { status: 401 });

  await app.restart({ route: "Tickets" });

  expect(await screen.findByText(/Sign in again to keep them up to date/)).toBeOnTheScreen();
  expect(screen.getByText("2 tickets")).toBeOnTheScreen();
});

it("offers a retry when the first download fails", async () => {
  await renderApp({
    route: "Tickets",
    signedIn: true,
    prepare: (server) => server.override("GET /me/tickets", { status: 500 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
