import { expect } from "@playwright/test";
import { getEmptyStateHeading, LIST_PAGE_NAMES } from "../support/adminSteps";
import { describeAdminVariants, test } from "../support/scenarios";

const missingRecordPaths = [
  "shows/missing",
  "performances/missing/show",
  "halls/missing",
  "box-office/missing",
  "orders/missing",
  "support-threads/missing",
  "seasons/missing",
  "missing",
];

describeAdminVariants(() => {
  test("failed lists", async ({ page, adminUrl, openAdmin, capture }) => {
    test.slow();
    await page.route(/\/staff\/(?!me$)/, (route) => route.fulfill({ status: 500 }));
    await openAdmin("admin", "/account-deletion");
    for (const name of LIST_PAGE_NAMES) {
      await page.goto(`${adminUrl}#/${name}`);
      await expect(page.getByRole("button", { name: /Try again|Повторить/ }).first()).toBeVisible();
      await expect(page.locator(".MuiSkeleton-root")).toHaveCount(0);
      await capture(`admin-${name}-error`);
    }
  });

  test("search without results", async ({ page, openAdmin, capture }) => {
    await openAdmin("admin", "/cities");
    await page.getByRole("textbox").fill("Atlantis");
    await expect(getEmptyStateHeading(page)).toBeVisible();
    await capture("admin-no-results");
  });

  for (const path of missingRecordPaths) {
    test(path, async ({ page, openAdmin, capture }) => {
      await openAdmin("admin", `/${path}`);
      await expect(getEmptyStateHeading(page)).toBeVisible();
      await capture(`admin-${path.replaceAll("/", "-")}`);
    });
  }
});
