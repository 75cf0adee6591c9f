import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { continueToCheckout, getHallBox, getTotalButton } from "../support/purchaseSteps";
import type { Translate } from "../support/fixtures";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses, failResponses, holdResponses, lengthenText } from "../support/screenStates";

const performanceId = "kyz-zhibek-almaty-1";
const PAGE_TIMEOUT_MS = 15_000;
const POLL_TIMEOUT_MS = 60_000;
const HOLD_DURATION_MS = 600_000;

async function selectBestSeats(page: Page, t: Translate): Promise<void> {
  await page.getByRole("button", { name: t("seatMap:best.open") }).tap();
  await page.getByRole("button", { name: t("seatMap:best.submit") }).tap();
}

/** Leaves the request of the payment page's iframe pending. */
async function holdPaymentPage(page: Page): Promise<void> {
  await page.route("**", (route, request) => request.frame().parentFrame() ?? route.fallback());
}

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
  });

  test("hold fails", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await failResponses(page, /^\/holds$/);
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId });
    await selectBestSeats(page, t);
    await getTotalButton(page).tap();
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("seat-map-hold-failed");
  });

  test("checkout loading", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await holdResponses(page, /^\/orders$/);
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId: "kyz-zhibek-almaty-2" });
    await selectBestSeats(page, t);
    await getTotalButton(page).tap();
    await expect(page.getByText(t("checkout:heldFor"))).toBeVisible();
    await capture("checkout-loading");
  });

  test("long text", async ({ page, t, signInViewer, openApp, openScreen, setOffline, capture }) => {
    await lengthenText(page);
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId });
    await getHallBox(page);
    await setOffline(true);
    await capture("seat-map-long-text-offline");

    await setOffline(false);
    await selectBestSeats(page, t);
    await continueToCheckout(page);
    await expect(page.getByText(t("checkout:total"))).toBeVisible();
    await setOffline(true);
    await capture("checkout-long-text-offline");
  });

  test("unfinished payment", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await page.clock.install();
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId: "kyz-zhibek-almaty-2" });
    await selectBestSeats(page, t);
    await continueToCheckout(page);
    await holdPaymentPage(page);
    await getTotalButton(page).tap();
    await expect(page.getByText(t("checkout:page.loading"))).toBeVisible();
    await capture("payment-page-loading");

    await page.clock.fastForward(PAGE_TIMEOUT_MS);
    await expect(page.getByText(t("checkout:page.failed"))).toBeVisible();
    await capture("payment-page-failed");

    await page.getByRole("button", { name: t("checkout:page.checkPayment") }).tap();
    await expect(page.getByText(t("checkout:outcomes.checking.message"))).toBeVisible();
    await page.clock.fastForward(POLL_TIMEOUT_MS);
    await expect(page.getByRole("button", { name: t("checkout:checkAgain") })).toBeVisible();
    await capture("payment-unconfirmed");

    await openScreen("Tabs", { screen: "Tickets" });
    await page.getByText(t("tickets:checkingPayment")).waitFor();
    await capture("tickets-payment-being-checked");

    await openScreen("SeatMap", { performanceId: "kyz-zhibek-almaty-2" });
    await page.getByRole("button", { name: t("seatMap:openOrder"), exact: true }).waitFor();
    await capture("seat-map-payment-being-checked");
  });

  test("hold ends", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await editResponses(page, /^\/holds$/, (name, value) =>
      name === "expiresAt" ? new Date(Date.parse(String(value)) - HOLD_DURATION_MS) : value,
    );
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("SeatMap", { performanceId });
    await selectBestSeats(page, t);
    await continueToCheckout(page);
    await expect(page.getByText(t("checkout:holdEnded"))).toBeVisible();
    await capture("checkout-hold-ended");
  });

  test("payment returned", async ({
    page,
    t,
    signInViewer,
    buyTickets,
    openApp,
    openScreen,
    capture,
  }) => {
    const viewer = await signInViewer();
    const order = await buyTickets({ viewer, seatCount: 1 });
    const failure = {
      status: "failed",
      failureReason: "seats_unavailable",
      refundStatus: "pending",
    };
    await editResponses(page, /^\/orders\//, (name, value) =>
      name === "" ? { ...order, ...failure } : value,
    );
    await openApp({ city: "almaty", viewer });
    await openScreen("PaymentResult", { orderId: order.id });
    await expect(page.getByText(t("checkout:outcomes.seats_unavailable.message"))).toBeVisible();
    await capture("payment-returned");
  });

  test("expired order", async ({
    page,
    t,
    signInViewer,
    buyTickets,
    openApp,
    openScreen,
    setOffline,
    capture,
  }) => {
    const viewer = await signInViewer();
    const order = await buyTickets({ viewer, seatCount: 1 });
    await editResponses(page, /^\/orders\//, (name, value) =>
      name === "" ? { ...order, status: "expired" } : value,
    );
    await openApp({ city: "almaty", viewer });
    await openScreen("PaymentResult", { orderId: order.id });
    await expect(page.getByText(t("checkout:outcomes.expired.message"))).toBeVisible();
    await setOffline(true);
    await capture("payment-expired-offline");
  });

  test("unknown order", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("PaymentResult", { orderId: randomUUID() });
    await expect(page.getByText(t("checkout:notFound.title"))).toBeVisible();
    await capture("payment-not-found");
  });

  test("signed out", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("PaymentResult", { orderId: "unknown" });
    await expect(page.getByText(t("checkout:signedOut.title"))).toBeVisible();
    await capture("payment-signed-out");
  });
});
