import { expect } from "@playwright/test";
import { messages } from "../../server/admin/src/features/accounts/messages";
import { describeAdminVariants, test } from "../support/scenarios";

describeAdminVariants(() => {
  test("account deletion", async ({ page, locale, testViewer, openAdmin, capture }) => {
    const { accounts } = locale === "ru" ? messages.ru : messages.en;
    await openAdmin("admin", "/account-deletion");
    await page.getByLabel(accounts.email).fill("unknown@example.kz");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("admin-account-not-found");

    await page.getByLabel(accounts.email).fill(testViewer.email);
    await page.keyboard.press("Enter");
    await expect(page.getByRole("table")).toBeVisible();
    await capture("admin-account");

    await page.getByRole("button", { name: accounts.delete }).click();
    await capture("admin-account-confirm");
  });
});
