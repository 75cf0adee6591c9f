import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { createErrorResponse } from "@dev/apiServer/route";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

function createOpenOrder(refundState, performanceOverrides = {}) {
  const [{ performance }] = createTickets({ performance: performanceOverrides });
  return { id: refundState, performance, ticketCount: 2, totalKzt: 16_000, refundState };
}

function renderPage(openOrders = []) {
  return renderApp({
    route: "DeleteAccount",
    signedIn: true,
    prepare: (server) => (server.state.openOrders = openOrders),
  });
}

async function openConfirmation(app) {
  await app.user.press(await screen.findByRole("button", { name: "Delete my account" }));
}

async function confirmDeletion(app) {
  await openConfirmation(app);
  await app.user.press(screen.getByRole("button", { name: "Delete permanently" }));
}

it("deletes the account and signs out", async () => {
  const app = await renderPage();

  await confirmDeletion(app);

  expect(await screen.findByText("Your account is deleted")).toBeOnTheScreen();
  expect(app.getRoute().name).toBe("Cabinet");
  expect(await app.services.tokenStorage.getToken()).toBeNull();
});

it("sends nothing when the confirmation is cancelled", async () => {
  const app = await renderPage();

  await openConfirmation(app);
  await app.user.press(screen.getByRole("button", { name: "Cancel" }));

  expect(app.server.getRequests("DELETE /me")).toEqual([]);
});

it.each([
  ["available", {}, "Stays valid. We'll e-mail the tickets."],
  ["available", { status: "cancelled" }, "Cancelled. Turn on the refund to get your money back."],
  ["unavailable", {}, "Not refundable. We'll e-mail the tickets."],
  ["in_progress", {}, "The refund will still complete."],
])(
  "explains an order with refundState %s and performance %j",
  async (refundState, performance, expectedText) => {
    await renderPage([createOpenOrder(refundState, performance)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("offers no refund when no order is eligible", async () => {
  await renderPage([createOpenOrder("unavailable")]);

  await screen.findByText("Your future tickets");

  expect(screen.queryByRole("switch")).toBeNull();
});

it("requests the refund of the eligible amount when it is chosen", async () => {
  const app = await renderPage([createOpenOrder("available"), createOpenOrder("unavailable")]);

  await app.user.press(await screen.findByRole("switch", { name: /Refund 16\s000\s₸/ }));
  await confirmDeletion(app);

  await screen.findByText("Your account is deleted");
  expect(app.server.getRequests("DELETE /me")).toMatchObject([{ query: { refundOrders: "true" } }]);
});

it("warns before an available refund is given up", async () => {
  const app = await renderPage([createOpenOrder("available")]);

  await openConfirmation(app);

  expect(screen.getByText(/You haven't asked for the refund of 16\s000/)).toBeOnTheScreen();
});

it("keeps the session and says why when the deletion fails", async () => {
  const app = await renderPage();
  app.server.override("DELETE /me", createErrorResponse(500, "internal_error", "Not deleted."));

  await confirmDeletion(app);

  expect(await screen.findByText("Not deleted.")).toBeOnTheScreen();
  expect(app.store.getState().session.token).not.toBeNull();
});

it("is disabled offline", async () => {
  const app = await renderPage();
  await screen.findByText("Delete my account");

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

it("offers a retry when the tickets fail to load", async () => {
  await renderApp({
    route: "DeleteAccount",
    signedIn: true,
    prepare: (server) => server.override("GET /me/deletion-preview", { status: 500 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
  await renderApp({ route: "DeleteAccount" });

  expect(await screen.findByText("Sign in first")).toBeOnTheScreen();
});
