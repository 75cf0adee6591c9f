import { expect } from "@playwright/test";
import { answeredThreadId, closedThreadId } from "../../server/dev/seed/data/supportThreads";
import { describeAdminVariants, describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("support", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("SupportThreads");
    await expect(page.getByText(t("support:statuses.closed"))).toBeVisible();
    await capture("support-threads");

    await openScreen("SupportThread", { threadId: answeredThreadId });
    await expect(page.getByText(t("support:team"))).toBeVisible();
    await capture("support-thread");

    await openScreen("NewSupportThread", { topic: "refund" });
    await page.getByRole("button", { name: t("support:form.chooseOrder") }).tap();
    await expect(page.getByRole("radio").nth(1)).toBeVisible();
    await capture("support-orders");

    await page.getByRole("radio").nth(1).tap();
    await page.getByRole("button", { name: t("common:draft.send") }).tap();
    await expect(page.getByText(t("support:form.messageRequired"))).toBeVisible();
    await capture("support-new");

    await page.getByRole("textbox", { name: t("support:form.message") }).fill("Сәлеметсіз бе!");
    await page.evaluate(() => window.sahnaNavigation.goBack());
    await expect(page.getByText(t("common:draft.discardTitle"))).toBeVisible();
    await capture("support-discard");
  });

  test("closed request", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("SupportThread", { threadId: closedThreadId });
    await expect(page.getByText(t("support:thread.closed"))).toBeVisible();
    await capture("support-thread-closed");
  });

  test("first request", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("NewSupportThread", { topic: "partnership" });
    await page.getByRole("textbox", { name: t("support:form.message") }).fill("Сәлеметсіз бе!");
    await page.getByRole("button", { name: t("common:draft.send") }).tap();
    await expect(page.getByText(t("support:thread.open"))).toBeVisible();
    await capture("support-thread-open");
  });
});

describeAdminVariants(() => {
  test("support inbox", async ({ page, openAdmin, capture }) => {
    await openAdmin("support", "/support-threads");
    await expect(page.getByRole("row").nth(1)).toBeVisible();
    await capture("support-inbox");

    await openAdmin("support", `/support-threads/${answeredThreadId}`);
    await expect(page.getByRole("textbox")).toBeVisible();
    await capture("support-reply");
  });
});
