import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createPerformance } from "@dev/apiServer/fixtures/catalog";
import { getVenueTimeInHours } from "@dev/apiServer/fixtures/dates";
import { createErrorResponse } from "@dev/apiServer/route";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { pressPay, renderCheckout, resumeAfter } from "@dev/testing/purchaseSteps";

function renderCheckoutStartingAt(startsAt) {
  return renderCheckout({
    prepare: ({ state }) => (state.performances[0] = createPerformance({ startsAt })),
  });
}

it("summarises the seats and the total", async () => {
  await renderCheckout();

  expect(await screen.findByText("Stalls, row 6, seat 12")).toBeOnTheScreen();
  expect(screen.getByText("2 tickets")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay 16 000 ₸" })).toBeEnabled();
});

it("shows the refund deadline in the venue's offset", async () => {
  await renderCheckoutStartingAt("2100-03-06T19:00:00+06:00");

  expect(await screen.findByText("Full refund until 3 March, 19:00")).toBeOnTheScreen();
});

it("warns that a purchase inside 72 hours cannot be refunded", async () => {
  await renderCheckoutStartingAt(getVenueTimeInHours(70));

  expect(await screen.findByText("This purchase can't be refunded")).toBeOnTheScreen();
});

it("counts the hold down by the server's clock", async () => {
  const app = await renderCheckout();

  await resumeAfter(app, 270_000);

  expect(await screen.findByText(/^5:[0-3]\d$/)).toBeOnTheScreen();
});

it("replaces Pay with Choose seats again when the hold ends", async () => {
  const app = await renderCheckout();
  await resumeAfter(app, 605_000);
  expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();

  await app.user.press(screen.getByRole("button", { name: "Choose seats again" }));

  expect(app.getRoute().name).toBe("SeatMap");
});

it("hides the purchase terms when the hold ends", async () => {
  const app = await renderCheckout();
  await screen.findByText(/^By paying/);

  await resumeAfter(app, 605_000);

  await waitFor(() => expect(screen.queryByText(/^By paying/)).toBeNull());
});

it("does not open the payment page when sales closed after the order was created", async () => {
  const app = await renderCheckout();
  await screen.findByText("Total");
  app.server.override(
    "POST /orders",
    createErrorResponse(409, "sales_closed", "Sales are closed."),
  );

  await pressPay(app);

  expect(await screen.findByText("Sales are closed.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose seats again" })).toBeOnTheScreen();
});

it("offers a retry while the provider is down", async () => {
  const response = createErrorResponse(503, "payment_unavailable", "The service isn't responding.");
  let restoreRoute;
  const app = await renderCheckout({
    prepare: (server) => (restoreRoute = server.override("POST /orders", response)),
  });
  await screen.findByText("The service isn't responding.");

  restoreRoute();
  await app.user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Total")).toBeOnTheScreen();
});

it("opens one payment page after a double tap on Pay", async () => {
  const app = await renderCheckout();
  await screen.findByText("Total");
  const payButton = screen.getByRole("button", { name: /^Pay/ });

  await act(async () => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  await screen.findByTestId("payment-view");
  await app.goBack();
  await app.goBack();
  expect(app.getRoute().name).toBe("SeatMap");
});

it("pays for the same hold after the session expired and the viewer signed in again", async () => {
  const app = await renderCheckout();
  await screen.findByText("Total");
  const restoreRoute = app.server.override(
    "POST /orders",
    createErrorResponse(401, "unauthorized", "Sign in to continue."),
  );
  await pressPay(app);
  await screen.findByText("Sign in to continue.");
  restoreRoute();

  await pressPay(app);
  await completeSignIn(app);

  expect(await screen.findByTestId("payment-view")).toBeOnTheScreen();
  expect(app.server.state.purchases.orders).toHaveLength(1);
});

it("does not open the payment page over a screen that opened after Pay", async () => {
  const app = await renderCheckout();
  await screen.findByText("Total");
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  app.server.override("POST /orders", () => response);
  await pressPay(app);

  await app.navigate("WishList");
  sendResponse({ body: app.server.state.purchases.orders[0] });

  await waitFor(() => expect(app.queryClient.isMutating()).toBe(0));
  expect(app.getRoute().name).toBe("WishList");
});

it("disables Pay while offline", async () => {
  const app = await renderCheckout();
  await screen.findByText("Total");

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: /^Pay/ })).toBeDisabled();
});

it("releases the hold and keeps the selection when left without paying", async () => {
  const app = await renderCheckout();

  await app.goBack();

  await waitFor(() => expect(app.server.getRequests("DELETE /holds/:id")).toHaveLength(1));
  expect(screen.getByText("2 of 6")).toBeOnTheScreen();
});
