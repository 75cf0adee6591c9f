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
});
