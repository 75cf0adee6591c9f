import { expect } from "@playwright/test";
import type { Performance } from "@/lib/api/generated/types.gen";
import {
  continueToCheckout,
  getHallBox,
  getTotalButton,
  loadSeatMap,
  selectSeats,
  submitPaymentPage,
} from "../support/purchaseSteps";
import { createOrder } from "../support/purchases";
import { describeAppVariants, test } from "../support/scenarios";

const PERFORMANCE_ID = "kyz-zhibek-almaty-1";

describeAppVariants(() => {
  for (const hallId of ["chamber-hall", "main-hall", "grand-hall"]) {
    test(hallId, async ({ page, api, openApp, openScreen, capture }) => {
      const performances = await api.list<Performance>("/performances");
      const performance = performances.find(
        (item) => item.hallId === hallId && item.status === "scheduled" && !item.isSoldOut,
      );
      await openApp({ city: "almaty" });
      await openScreen("SeatMap", { performanceId: String(performance?.id) });
      await getHallBox(page);
      await capture(`seat-map-${hallId}`);
    });
  }

  test("sales not open", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId: "kyz-zhibek-almaty-3" });
    await expect(page.getByText(t("seatMap:sale.notOpen.title"))).toBeVisible();
    await capture("seat-map-not-open");
  });

  test("best seats and list", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId: PERFORMANCE_ID });
    await page.getByRole("button", { name: t("seatMap:best.open") }).tap();
    await page.getByRole("switch").click();
    await capture("best-seats");

    await page.getByRole("button", { name: t("seatMap:best.submit") }).tap();
    await capture("best-seats-chosen");

    await page.getByRole("button", { name: t("seatMap:showList") }).tap();
    await page.getByRole("button", { expanded: false, name: /·|,/ }).nth(1).tap();
    await capture("seat-list");
  });

  test("provider down inside 72 hours", async ({
    page,
    t,
    api,
    signInViewer,
    setPaymentFaults,
    openApp,
    openScreen,
    capture,
  }) => {
    const performanceId = "seagull-almaty-1";
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId });
    await selectSeats(page, await loadSeatMap(api, performanceId), 1);
    await setPaymentFaults({ create: "unavailable" });
    await continueToCheckout(page);
    await setPaymentFaults({});
    await expect(page.getByText(t("checkout:orderFailed"))).toBeVisible();
    await capture("checkout-provider-down");

    await page.getByRole("button", { name: t("retry") }).tap();
    await expect(page.getByText(t("checkout:refund.closed"))).toBeVisible();
    await capture("checkout-no-refund");
  });

  test("held seats", async ({ page, api, signInViewer, openApp, openScreen, capture }) => {
    const seatMap = await loadSeatMap(api, PERFORMANCE_ID);
    await openApp({ city: "almaty" });
    await openScreen("SeatMap", { performanceId: PERFORMANCE_ID });
    const seatIds = (await selectSeats(page, seatMap, 2)).map((seat) => seat.seatId);
    await createOrder(api, {
      viewer: await signInViewer(),
      performanceId: PERFORMANCE_ID,
      seatIds,
    });
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("seat-map-seats-taken");
  });

  test("purchase", async ({ page, t, api, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId: PERFORMANCE_ID });
    await selectSeats(page, await loadSeatMap(api, PERFORMANCE_ID), 2);
    await capture("seat-map-zoomed");

    await continueToCheckout(page);
    await expect(page.getByText(t("checkout:total"))).toBeVisible();
    await capture("checkout");

    await getTotalButton(page).tap();
    await expect(page.frameLocator("iframe").getByRole("button").first()).toBeVisible();
    await capture("payment");

    await page.getByLabel(t("back")).last().tap();
    await expect(
      page.getByRole("heading", { name: t("checkout:outcomes.checking.title") }),
    ).toBeVisible();
    await capture("payment-checking");

    await page.getByRole("button", { name: t("checkout:reopenPage") }).tap();
    await submitPaymentPage(page, "decline");
    await expect(
      page.getByRole("heading", { name: t("checkout:outcomes.declined.title") }),
    ).toBeVisible();
    await capture("payment-declined");

    await page.getByRole("button", { name: t("retry") }).tap();
    await submitPaymentPage(page, "success");
    await expect(
      page.getByRole("heading", { name: t("checkout:outcomes.paid.title") }),
    ).toBeVisible();
    await capture("payment-success");
  });
});
