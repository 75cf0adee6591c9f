import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";

const pathsByName = {
  "page-show": "/playbill/kyz-zhibek",
  "page-show-not-found": "/playbill/unknown",
  "page-payment-return": "/payments/freedompay/success",
  "page-privacy": "/legal/privacy",
  "page-terms": "/legal/terms",
  "page-account-deletion": "/legal/account-deletion",
};

describeAppVariants(() => {
  test("public pages", async ({ page, server, capture }) => {
    for (const [name, path] of Object.entries(pathsByName)) {
      await page.goto(`${server.apiUrl}${path}`);
      await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
      await capture(name);
    }
  });

  test("show dates", async ({ page, server, capture }) => {
    await page.goto(`${server.apiUrl}${pathsByName["page-show"]}`);
    await page.getByRole("contentinfo").scrollIntoViewIfNeeded();
    await capture("page-show-dates");
  });
});
