import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("viewer settings", async ({
    page,
    t,
    testViewer,
    openApp,
    openScreen,
    setOffline,
    capture,
  }) => {
    const closeSheet = () => page.getByRole("button", { name: t("close"), exact: true }).tap();
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("Settings");
    await expect(page.getByText(testViewer.email)).toBeVisible();
    await capture("settings");

    await page.getByRole("button", { name: new RegExp(`^${t("settings:name.label")},`) }).tap();
    await capture("settings-name");
    await page.getByRole("textbox").fill("Aigerim ".repeat(6));
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("settings-name-too-long");
    await closeSheet();

    await page.getByRole("button", { name: new RegExp(`^${t("settings:language.label")},`) }).tap();
    await capture("settings-language");
    await closeSheet();

    await page.getByRole("button", { name: t("settings:export.label") }).tap();
    await capture("settings-export");
    await closeSheet();

    await page.getByText(/^Sahna \d/).scrollIntoViewIfNeeded();
    await capture("settings-end");

    await setOffline(true);
    await page.getByRole("button", { name: t("settings:reset.label") }).tap();
    await expect(page.getByText(t("settings:reset.offlineWarning"))).toBeVisible();
    await capture("settings-reset-offline");
  });

  test("delete account", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("DeleteAccount");
    await expect(page.getByText(t("settings:deletion.ticketsTitle"))).toBeVisible();
    await capture("delete-account");

    await page.getByRole("switch").tap();
    await page.getByRole("switch").evaluate((element) => element.scrollIntoView());
    await capture("delete-account-refund");

    await page.getByRole("button", { name: t("settings:deletion.action") }).tap();
    await capture("delete-account-confirm");
  });

  test("notifications", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("Notifications");
    await expect(page.getByText(t("notifications:inbox.markAllRead"))).toBeVisible();
    await capture("inbox");

    await openScreen("NotificationSettings");
    await expect(page.getByText(t("notifications:prompt.title"))).toBeVisible();
    await capture("notification-settings");

    await page.evaluate(() => (window.sahnaFakes.pushService.state.requestResult = "denied"));
    await page.getByRole("button", { name: t("notifications:prompt.action") }).tap();
    await expect(page.getByText(t("notifications:denied.action"))).toBeVisible();
    await capture("notification-settings-denied");
  });

  test("a new viewer", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer(), path: "/playbill/the-seagull" });
    await page.getByRole("button", { name: t("notifications:seatAlert.off") }).tap();
    await expect(page.getByText(t("notifications:seatAlert.on"), { exact: true })).toBeVisible();
    await capture("seat-alert-on");

    await expect(page.getByRole("alert")).toBeHidden();
    await openScreen("Notifications");
    await expect(page.getByText(t("notifications:inbox.emptyTitle"))).toBeVisible();
    await capture("inbox-empty");

    await openScreen("SupportThreads");
    await expect(page.getByText(t("support:emptyTitle"))).toBeVisible();
    await capture("support-threads-empty");

    await openScreen("DeleteAccount");
    await expect(page.getByText(t("settings:deletion.title"))).toBeVisible();
    await capture("delete-account-no-tickets");
  });

  test("an expired session", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: { ...(await signInViewer()), token: "expired" } });
    await page.getByRole("tab", { name: t("screens.Cabinet") }).tap();
    await expect(page.getByText(t("cabinet:guest.expiredTitle"))).toBeVisible();
    await capture("cabinet-expired");

    await openScreen("Settings");
    await expect(page.getByText(t("settings:account.expired"))).toBeVisible();
    await capture("settings-expired");

    await page.getByRole("button", { name: t("settings:signOut.label"), exact: true }).tap();
    await capture("settings-sign-out");
  });
});
