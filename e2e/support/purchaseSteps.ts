import { expect, type Locator, type Page } from "@playwright/test";
import { DOUBLE_TAP_INTERVAL_MS } from "@/app/(purchase)/seatMap/camera";
import type { Hall, HallSeat, Performance } from "@/lib/api/generated/types.gen";
import { getDistance, type Point, type Region } from "@/lib/seats/geometry";
import { createHallLayout, type HallLayout } from "@/lib/seats/hallLayout";
import type { Api } from "./api";
import { findFreeSeatIds } from "./purchases";

export type SeatMap = { layout: HallLayout; freeSeats: HallSeat[] };

/** The hall as the app lays it out, and the seats that are free now. */
export async function loadSeatMap(api: Api, performanceId: string): Promise<SeatMap> {
  const performance = await api.get<Performance>(`/performances/${performanceId}`);
  const layout = createHallLayout((await api.get<Hall>(`/halls/${performance.hallId}`)).seats);
  const freeSeatIds = new Set(await findFreeSeatIds(api, performance));
  return { layout, freeSeats: layout.seats.filter((seat) => freeSeatIds.has(seat.seatId)) };
}

/** Where the whole hall is on the page, once the camera has stopped. */
export async function getHallBox(page: Page): Promise<Region> {
  const hall = page.getByTestId("hall");
  await (await hall.elementHandle())?.waitForElementState("stable");
  const box = await hall.boundingBox();
  if (!box) throw new Error("The hall has no bounding box: the seat map is not visible");
  return box;
}

export async function getSeatPoint(page: Page, layout: HallLayout, seat: HallSeat): Promise<Point> {
  const box = await getHallBox(page);
  const scale = box.width / layout.width;
  return { x: box.x + seat.x * scale, y: box.y + seat.y * scale };
}

async function tapSeat(page: Page, layout: HallLayout, seat: HallSeat): Promise<void> {
  const { x, y } = await getSeatPoint(page, layout, seat);
  await page.touchscreen.tap(x, y);
}

/** Until the interval has passed, a tap on the same point is the second half of a double tap. */
export function waitForDoubleTapTimeout(page: Page): Promise<void> {
  return page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

/** On the fitted map, zooms to the `count` free seats nearest to the hall's centre and taps each. */
export async function selectSeats(
  page: Page,
  { layout, freeSeats }: SeatMap,
  count: number,
): Promise<HallSeat[]> {
  const sortByDistance = (point: Point): HallSeat[] =>
    freeSeats
      .filter((seat) => !seat.isWheelchairSpace)
      .sort((first, second) => getDistance(first, point) - getDistance(second, point));
  const [centralSeat] = sortByDistance({ x: layout.width / 2, y: layout.height / 2 });
  if (!centralSeat) throw new Error("The performance has no free seat");
  const seats = sortByDistance(centralSeat).slice(0, count);

  await tapSeat(page, layout, centralSeat);
  await expect(page.getByTestId(`seat-number-${centralSeat.seatId}`)).toBeVisible();
  await waitForDoubleTapTimeout(page);
  for (const seat of seats) await tapSeat(page, layout, seat);
  return seats;
}

/** Moves each finger from its first point to its second. */
export async function dragFingers(page: Page, fingers: [Point, Point][]): Promise<void> {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

/** Continue or Pay, whichever is on screen, in any language. */
export function getTotalButton(page: Page): Locator {
  return page.getByRole("button", { name: /₸/ }).last();
}

/** From the seat map with a selection, to Checkout with its order loaded. */
export async function continueToCheckout(page: Page): Promise<void> {
  const orderResponse = page.waitForResponse(
    (response) => response.url().endsWith("/orders") && response.request().method() === "POST",
  );
  await getTotalButton(page).tap();
  await orderResponse;
}

/** Submits the payment stand-in's page, which the preview shows in an iframe. */
export async function submitPaymentPage(page: Page, outcome: "success" | "decline"): Promise<void> {
  await page.frameLocator("iframe").locator(`button[value="${outcome}"]`).tap();
}

/** From Checkout to the payment result. */
export async function payAtCheckout(
  page: Page,
  outcome: "success" | "decline" = "success",
): Promise<void> {
  await getTotalButton(page).tap();
  await submitPaymentPage(page, outcome);
}
