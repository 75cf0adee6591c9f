import { expect, type Page } from "@playwright/test";
import type { HallSeat, Order, Vote } from "@/lib/api/generated/types.gen";
import { test } from "./support/fixtures";
import {
  continueToCheckout,
  dragFingers,
  getHallBox,
  getTotalButton,
  loadSeatMap,
  payAtCheckout,
  selectSeats,
  submitPaymentPage,
} from "./support/purchaseSteps";
import { payOrder } from "./support/purchases";

const performanceId = "kyz-zhibek-astana-1";
const MINUTE_MS = 60_000;

test.use({ serverName: "purchase" });

function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

function getSeatChips(page: Page) {
  return page.getByRole("button", { name: /^Remove / });
}

function getSeatIds(seats: HallSeat[]): string[] {
  return seats.map((seat) => seat.seatId);
}

test.describe("a signed-in viewer", () => {
  let token: string;

  test.beforeEach(async ({ signInViewer, openApp, openScreen }) => {
    const viewer = await signInViewer();
    token = viewer.token;
    await openApp({ city: "astana", viewer });
    await openScreen("SeatMap", { performanceId });
  });

  test("acceptance 4: the seventh seat is refused with a limit message", async ({ page, api }) => {
    await selectSeats(page, await loadSeatMap(api, performanceId), 7);

    await expect(page.getByText("You can choose up to 6 seats per order")).toBeVisible();
    await expect(getSeatChips(page)).toHaveCount(6);
  });

  test("acceptance 5: an unpaid hold ends after 10 minutes and its order expires after 30", async ({
    page,
    api,
    advanceClock,
  }) => {
    const getFreeSeatIds = async () =>
      getSeatIds((await loadSeatMap(api, performanceId)).freeSeats);
    const seats = await selectSeats(page, await loadSeatMap(api, performanceId), 2);
    await continueToCheckout(page);
    await expect.poll(getFreeSeatIds).not.toContain(seats[0]?.seatId);

    await advanceClock(10 * MINUTE_MS);
    await expect.poll(getFreeSeatIds).toEqual(expect.arrayContaining(getSeatIds(seats)));
    // The app learns the advanced time from its next response.
    await getTotalButton(page).tap();
    await page.getByRole("button", { name: "Choose seats again" }).tap();
    await expect(page.getByTestId(`seat-number-${seats[0]?.seatId}`)).toBeVisible();
    expect(await api.list<Order>("/me/orders", { token })).toMatchObject([{ status: "pending" }]);

    await advanceClock(20 * MINUTE_MS);
    expect(await api.list<Order>("/me/orders", { token })).toMatchObject([{ status: "expired" }]);
  });

  test("acceptance 6: a paid order gives a QR ticket and a With ticket vote", async ({
    page,
    api,
    openScreen,
  }) => {
    await selectSeats(page, await loadSeatMap(api, performanceId), 1);
    await continueToCheckout(page);

    await payAtCheckout(page);

    await expect(getHeading(page, "Payment successful")).toBeVisible();
    expect(await api.list<Order>("/me/orders", { token })).toMatchObject([{ status: "paid" }]);
    await page.getByRole("button", { name: "Open ticket" }).tap();
    await expect(page.getByLabel("Ticket QR code")).toBeVisible();
    await page.getByLabel("Back").last().tap();
    await expect(page.getByRole("button", { name: /Kyz Zhibek.*1 ticket/ })).toBeVisible();

    await openScreen("Show", { showId: "kyz-zhibek" });
    await expect(page.getByRole("button", { name: "With ticket" })).toHaveAttribute(
      "aria-selected",
      "true",
    );
    expect(await api.list<Vote>("/me/votes", { token })).toMatchObject([{ level: "with_ticket" }]);
  });

  test("pays on the same hold after a decline", async ({ page, api }) => {
    await selectSeats(page, await loadSeatMap(api, performanceId), 2);
    await continueToCheckout(page);
    await payAtCheckout(page, "decline");
    await expect(getHeading(page, "Payment declined")).toBeVisible();

    await page.getByRole("button", { name: "Try again" }).tap();
    await submitPaymentPage(page, "success");

    await expect(getHeading(page, "Payment successful")).toBeVisible();
    expect(await api.list<Order>("/me/orders", { token })).toMatchObject([
      { status: "paid" },
      { status: "failed" },
    ]);
  });

  test("gets the tickets after the app was killed during payment", async ({ page, api }) => {
    await selectSeats(page, await loadSeatMap(api, performanceId), 1);
    await continueToCheckout(page);
    await getTotalButton(page).tap();
    await expect(page.locator("iframe")).toBeVisible();

    await page.goto(new URL(page.url()).origin);
    await page.getByRole("tab", { name: "My tickets" }).tap();
    await page.getByRole("button", { name: /Checking payment/ }).tap();
    for (const order of await api.list<Order>("/me/orders", { token }))
      await payOrder(order, { callback: "lose" });

    await expect(getHeading(page, "Payment successful")).toBeVisible();
  });

  test("is told about a seat that was taken before Continue", async ({
    page,
    api,
    signInViewer,
  }) => {
    const seats = await selectSeats(page, await loadSeatMap(api, performanceId), 2);
    const otherViewer = await signInViewer();
    // Takes the seat while the request is in flight, so the availability poll cannot see it first.
    await page.route("**/holds", async (route) => {
      const body = { performanceId, seatIds: getSeatIds(seats.slice(0, 1)) };
      await api.post("/holds", { token: otherViewer.token, body });
      await route.fallback();
    });

    await getTotalButton(page).tap();

    await expect(page.getByText("Seat no longer available")).toBeVisible();
    await expect(getSeatChips(page)).toHaveCount(1);
    await expect(page.getByTestId(`seat-number-${seats[0]?.seatId}`)).toBeHidden();
  });

  test("frees the seats by leaving Checkout", async ({ page, api }) => {
    const seats = await selectSeats(page, await loadSeatMap(api, performanceId), 2);
    await continueToCheckout(page);

    await page.getByLabel("Back").last().tap();

    await expect
      .poll(async () => getSeatIds((await loadSeatMap(api, performanceId)).freeSeats))
      .toEqual(expect.arrayContaining(getSeatIds(seats)));
    await expect(getSeatChips(page)).toHaveCount(2);
  });
});

test.describe("the map", () => {
  test.beforeEach(async ({ openApp, openScreen }) => {
    await openApp({ city: "astana" });
    await openScreen("SeatMap", { performanceId });
  });

  test("zooms with a pinch and moves with a pan", async ({ page }) => {
    const fittedBox = await getHallBox(page);
    const y = fittedBox.y + fittedBox.height / 2;

    await dragFingers(page, [
      [
        { x: 175, y },
        { x: 40, y },
      ],
      [
        { x: 215, y },
        { x: 350, y },
      ],
    ]);
    const zoomedBox = await getHallBox(page);
    expect(zoomedBox.width).toBeGreaterThan(fittedBox.width * 2);

    await dragFingers(page, [
      [
        { x: 300, y },
        { x: 100, y },
      ],
    ]);
    const pannedBox = await getHallBox(page);
    expect(pannedBox.x).toBeLessThan(zoomedBox.x - 100);
    expect(pannedBox.width).toBeCloseTo(zoomedBox.width);
    await expect(getSeatChips(page)).toHaveCount(0);
  });

  test("returns to the whole hall on a double tap, keeping the selection", async ({
    page,
    api,
  }) => {
    const fittedBox = await getHallBox(page);
    await selectSeats(page, await loadSeatMap(api, performanceId), 2);

    await page.mouse.dblclick(60, 300);

    await expect.poll(async () => (await getHallBox(page)).width).toBeCloseTo(fittedBox.width);
    await expect(getSeatChips(page)).toHaveCount(2);
  });

  test("finds the best seats side by side and zooms to them", async ({ page }) => {
    await page.getByRole("button", { name: "Find best seats" }).tap();
    await page.getByRole("tab", { name: "3", exact: true }).tap();
    await page.getByRole("button", { name: "Find seats" }).tap();

    await expect(getSeatChips(page)).toHaveCount(3);
    const chipTexts = await getSeatChips(page).allTextContents();
    const [, row, firstNumber] = /Row (\d+), seat (\d+)/.exec(chipTexts[0] ?? "") ?? [];
    await expect(getSeatChips(page)).toContainText(
      [0, 1, 2].map((offset) => `Row ${row}, seat ${Number(firstNumber) + offset}`),
    );
    await expect(page.getByRole("button", { name: "Show the whole hall" })).toBeVisible();
  });
});
