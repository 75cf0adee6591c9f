import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Order } from "@/lib/api/generated/types.gen";
import { PAYMENT_SUCCESS_URL } from "../apiServer/fixtures/purchases";
import { renderApp, type TestApp } from "./renderApp";

type Options = Parameters<typeof renderApp>[0];

export const SEAT_MAP_ROUTE = {
  route: "SeatMap",
  params: { performanceId: "kyz-zhibek-almaty" },
} as const;

export function renderSeatMap(options: Options = {}): Promise<TestApp> {
  return renderApp({ ...SEAT_MAP_ROUTE, signedIn: true, ...options });
}

/** Opens the list view and toggles seats in one row of the stalls. */
export async function selectSeatsInList(
  app: TestApp,
  row: number,
  seatNumbers: number[],
): Promise<void> {
  await app.user.press(await screen.findByRole("button", { name: "Show seats as a list" }));
  await app.user.press(
    await screen.findByRole("button", { name: new RegExp(`^Stalls, Row ${row},`) }),
  );
  for (const seatNumber of seatNumbers) {
    await app.user.press(screen.getByRole("checkbox", { name: new RegExp(`seat ${seatNumber},`) }));
  }
}

export async function pressContinue(app: TestApp): Promise<void> {
  await app.user.press(screen.getByRole("button", { name: /^Continue/ }));
}

/** Holds seats 12 and 13 in row 6 of the stalls, at 8 000 ₸ each. */
export async function renderCheckout(options: Options = {}): Promise<TestApp> {
  const app = await renderSeatMap(options);
  await selectSeatsInList(app, 6, [12, 13]);
  await pressContinue(app);
  await screen.findByLabelText(/^Step 2 of 3/);
  return app;
}

export async function pressPay(app: TestApp): Promise<void> {
  await screen.findByText("Total");
  await app.user.press(screen.getByRole("button", { name: /^Pay/ }));
}

export async function renderPayment(options: Options = {}): Promise<TestApp> {
  const app = await renderCheckout(options);
  await pressPay(app);
  await screen.findByTestId("payment-view");
  return app;
}

export function updateLatestOrder(app: TestApp, changes: Partial<Order>): void {
  Object.assign(app.server.state.purchases.orders.at(-1) ?? {}, changes);
}

/** Gives the order its result on the server, then sends the payment page to a return URL. */
export async function finishPayment(app: TestApp, changes: Partial<Order> = {}): Promise<void> {
  updateLatestOrder(app, changes);
  await act(async () =>
    fireEvent(screen.getByTestId("payment-view"), "navigate", PAYMENT_SUCCESS_URL),
  );
}

/** Moves the server's clock while the app is in the background. */
export async function resumeAfter(app: TestApp, elapsedMs: number): Promise<void> {
  await app.setAppState("background");
  app.server.state.clockOffsetMs += elapsedMs;
  await app.setAppState("active");
  await act(() => app.queryClient.invalidateQueries());
}
