import { screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import {
  finishPayment,
  renderPayment,
  resumeAfter,
  updateLatestOrder,
} from "@dev/testing/purchaseSteps";
import { renderApp } from "@dev/testing/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const declined = { status: "failed", failureReason: "declined" };

async function renderResult(orderChanges) {
  const app = await renderPayment();
  await finishPayment(app, orderChanges);
  return app;
}

function getOrdersBeingChecked(app) {
  return app.store.getState().purchase.ordersBeingChecked;
}

describe("paid", () => {
  it("shows Success with haptic feedback once a poll sees the payment", async () => {
    const app = await renderResult();
    await screen.findByText("Checking your payment");

    updateLatestOrder(app, { status: "paid" });

    expect(await screen.findByText("Payment successful")).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith("success");
  });

  it("opens the order's tickets", async () => {
    const app = await renderResult({ status: "paid" });

    await app.user.press(await screen.findByRole("button", { name: "Open tickets" }));

    const [{ id: orderId }] = app.server.state.purchases.orders;
    expect(app.getRoute()).toEqual({ name: "TicketDetail", params: { orderId } });
  });

  it("goes back past Checkout and the seat map", async () => {
    const app = await renderResult({ status: "paid" });
    await screen.findByText("Payment successful");

    await app.goBack();

    expect(app.getRoute().name).toBe("Playbill");
  });
});

describe("pending", () => {
  it("keeps the hold when the viewer leaves", async () => {
    const app = await renderResult();

    await app.goBack();

    expect(await screen.findByText("We're still checking your payment")).toBeOnTheScreen();
    expect(app.queryClient.isMutating()).toBe(0);
    expect(app.server.getRequests("DELETE /holds/:id")).toEqual([]);
  });

  it("reopens the same order's payment page", async () => {
    const app = await renderResult();

    await app.user.press(screen.getByRole("button", { name: "Back to the payment page" }));

    expect(screen.getByTestId("payment-view")).toBeOnTheScreen();
    expect(app.server.state.purchases.orders).toHaveLength(1);
  });
});

describe("declined", () => {
  it("creates a new order on the same hold for Try again", async () => {
    const app = await renderResult(declined);

    await app.user.press(await screen.findByRole("button", { name: "Try again" }));

    await screen.findByTestId("payment-view");
    const { holds, orders } = app.server.state.purchases;
    expect(app.getRoute().params).toEqual({ orderId: orders[1].id });
    expect(holds).toHaveLength(1);
    expect(app.server.getRequests("DELETE /holds/:id")).toEqual([]);
  });

  it("offers the seat map once the hold has ended", async () => {
    const app = await renderResult(declined);
    await resumeAfter(app, 605_000);

    await app.user.press(await screen.findByRole("button", { name: "Choose seats again" }));

    expect(app.getRoute().name).toBe("SeatMap");
  });

  it("releases the hold when the viewer leaves", async () => {
    const app = await renderResult(declined);
    await screen.findByText("Payment declined");

    await app.goBack();

    await waitFor(() => expect(app.server.getRequests("DELETE /holds/:id")).toHaveLength(1));
  });
});

it.each([
  ["failed", "seats_unavailable", "These seats were taken"],
  ["expired", "paid_too_late", "The payment came too late"],
  ["failed", "performance_cancelled", "The performance is cancelled"],
  ["failed", "account_deleted", "The account was deleted"],
])("explains a %s order with %s and its refund", async (status, failureReason, expectedTitle) => {
  await renderResult({ status, failureReason, refundStatus: "pending" });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(/^All 16 000 ₸ is going back to your card/)).toBeOnTheScreen();
});

it("explains an order that expired unpaid", async () => {
  await renderResult({ status: "expired" });

  expect(await screen.findByText("The order has expired")).toBeOnTheScreen();
});

describe("after the app was killed during payment", () => {
  it("still has the order being checked, offline too", async () => {
    const app = await (await renderPayment()).restart({ offline: true });

    expect(getOrdersBeingChecked(app)).toMatchObject([{ status: "pending", totalKzt: 16000 }]);
  });

  it.each(["paid", "failed", "expired"])("drops the order once it is %s", async (status) => {
    const killedApp = await renderPayment();
    await waitFor(() => expect(killedApp.queryClient.isFetching()).toBe(0));
    updateLatestOrder(killedApp, { status });

    const app = await killedApp.restart();

    await waitFor(() => expect(getOrdersBeingChecked(app)).toEqual([]));
  });

  it("shows the result from the order's id alone", async () => {
    const app = await renderPayment();
    const { params } = app.getRoute();
    updateLatestOrder(app, { status: "paid" });

    await app.restart({ route: "PaymentResult", params });

    expect(await screen.findByText("Payment successful")).toBeOnTheScreen();
  });
});

it.each([
  [true, "We couldn't find this order"],
  [false, "Sign in to see this order"],
])("handles an unknown order when signedIn is %s", async (signedIn, expectedTitle) => {
  await renderApp({ signedIn, route: "PaymentResult", params: { orderId: "unknown" } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
