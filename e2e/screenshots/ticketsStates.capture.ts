import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";
import { failResponses, holdResponses, lengthenText } from "../support/screenStates";

const unknownOrder = { orderId: "unknown" };

describeAppVariants(() => {
  test("signed out", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("Tabs", { screen: "Tickets" });
    await expect(page.getByText(t("tickets:signedOut.title"))).toBeVisible();
    await capture("tickets-signed-out");
  });

  test("loading", async ({ page, testViewer, openApp, openScreen, capture }) => {
    await holdResponses(page, /^\/me\/tickets/);
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("Tabs", { screen: "Tickets" });
    await capture("tickets-loading");

    await openScreen("TicketDetail", unknownOrder);
    await capture("ticket-loading");
  });

  test("error", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    const restoreResponses = await failResponses(page, /^\/me\/tickets/);
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("Tabs", { screen: "Tickets" });
    await expect(page.getByText(t("errors.other.title"))).toBeVisible();
    await capture("tickets-error");

    await restoreResponses();
    await openScreen("TicketDetail", unknownOrder);
    await expect(page.getByText(t("tickets:notFound.title"))).toBeVisible();
    await capture("ticket-not-found");
  });

  test("long text", async ({ page, t, testViewer, openApp, openScreen, setOffline, capture }) => {
    await lengthenText(page);
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("Tabs", { screen: "Tickets" });
    await expect(page.getByText(t("tickets:sections.upcoming"))).toBeVisible();
    await setOffline(true);
    await capture("tickets-long-text-offline");

    await page.getByText(t("tickets:states.valid")).first().tap();
    await page.getByRole("img", { name: t("tickets:qrCode") }).waitFor();
    await capture("ticket-long-text-offline");
  });
});
