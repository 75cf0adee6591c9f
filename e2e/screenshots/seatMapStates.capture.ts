import { expect } from "@playwright/test";
import { loadSeatMap } from "../support/purchaseSteps";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses, failResponses, holdResponses } from "../support/screenStates";

const performanceId = "kyz-zhibek-almaty-1";

describeAppVariants(() => {
  test("seat map without data", async ({ page, t, openApp, openScreen, capture }) => {
    await holdResponses(page, /^\/halls/);
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId });
    await capture("seat-map-loading");

    await failResponses(page, /^\/halls/);
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId });
    await expect(page.getByText(t("errors.other.title"))).toBeVisible();
    await capture("seat-map-error");
  });

  test("seat map without sales", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId: "seagull-almaty-2" });
    await expect(page.getByText(t("seatMap:sale.soldOut.message"))).toBeVisible();
    await capture("seat-map-sold-out");

    await openScreen("SeatMap", { performanceId: "inspector-oral-1" });
    await expect(page.getByText(t("seatMap:sale.cancelled.message"))).toBeVisible();
    await capture("seat-map-cancelled");

    await openScreen("SeatMap", { performanceId: "cherry-orchard-almaty-past" });
    await expect(page.getByText(t("seatMap:sale.closed.title"))).toBeVisible();
    await capture("seat-map-closed");
  });

  test("no adjacent free seats", async ({ page, t, api, openApp, openScreen, capture }) => {
    const { layout } = await loadSeatMap(api, performanceId);
    const frontRowSeats = layout.sections[0]?.rows[0]?.seats ?? [];
    const freeSeats = frontRowSeats.filter((_seat, index) => index % 2 === 0);
    const seatStates = layout.seats
      .filter((seat) => !freeSeats.includes(seat))
      .map(({ seatId }) => ({ performanceId, seatId, state: "sold" }));
    await editResponses(page, /\/seats$/, (name, value) => (name === "items" ? seatStates : value));
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId });
    await page.getByRole("button", { name: t("seatMap:showList") }).tap();
    await page
      .getByRole("button", { name: /^[\d\s]+₸$/ })
      .last()
      .tap();
    await expect(page.getByText(t("seatMap:list.empty.title"))).toBeVisible();
    await capture("seat-list-empty");

    const submitButton = page.getByRole("button", { name: t("seatMap:best.submit") });
    await page.getByRole("button", { name: t("seatMap:best.open") }).tap();
    await submitButton.tap();
    await expect(page.getByText(t("seatMap:best.none"))).toBeVisible();
    await capture("best-seats-none");

    await page.getByRole("button", { name: t("seatMap:best.anyPrice"), exact: true }).tap();
    await submitButton.tap();
    await expect(page.getByText(t("seatMap:best.chooseSplit"))).toBeVisible();
    await capture("best-seats-split");
  });
});
