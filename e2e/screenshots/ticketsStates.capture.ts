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

    await openScreen("TicketDetail", unknownOrder);
    await capture("ticket-signed-out");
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

    await openScreen("TicketDetail", unknownOrder);
    const retryButton = page.getByRole("button", { name: t("retry") });
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await capture("ticket-error");

    await restoreResponses();
    await retryButton.last().tap();
    await expect(page.getByText(t("tickets:notFound.title"))).toBeVisible();
    await capture("ticket-not-found");
  });

  test("expired session", async ({
    page,
    t,
    api,
    signInViewer,
    buyTickets,
    openApp,
    openScreen,
    capture,
  }) => {
    const viewer = await signInViewer();
    await buyTickets({ viewer, seatCount: 1 });
    await openApp({ city: "almaty", viewer });
    await openScreen("Tabs", { screen: "Tickets" });
    await expect(page.getByText(t("tickets:sections.upcoming"))).toBeVisible();
    await api.post("/auth/sign-out", { token: viewer.token });
    await page.reload();
    await openScreen("Tabs", { screen: "Tickets" });
    await expect(page.getByText(t("tickets:sessionExpired"))).toBeVisible();
    await capture("tickets-session-expired");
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
