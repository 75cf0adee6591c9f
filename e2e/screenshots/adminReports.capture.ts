import { expect } from "@playwright/test";
import { describeAdminVariants, test } from "../support/scenarios";

describeAdminVariants(() => {
  test("dashboard", async ({ page, openAdmin, capture }) => {
    await openAdmin("admin", "/dashboard");
    await expect(page.getByRole("table")).toBeVisible();
    await page.getByRole("application").hover();
    await capture("admin-dashboard", { fullPage: true });
  });

  for (const name of ["ledger", "tour-planning"]) {
    test(name, async ({ page, openAdmin, capture }) => {
      await openAdmin("admin", `/${name}`);
      await expect(page.getByRole("table")).toBeVisible();
      await capture(`admin-${name}`);
    });
  }

  test("capped total", async ({ page, openAdmin, capture }) => {
    await openAdmin("admin", "/ledger");
    await page.getByRole("button", { name: /^365/ }).click();
    await page.getByText(/1\s000\+/).scrollIntoViewIfNeeded();
    await capture("admin-ledger-capped-total");
  });

  test("refunds", async ({ page, openAdmin, capture }) => {
    await openAdmin("admin", "/ledger");
    await page.getByRole("tab").last().click();
    await expect(page.getByRole("table")).toContainText("−");
    await capture("admin-ledger-refunds");
  });
});
