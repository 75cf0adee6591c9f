import { expect, type Page } from "@playwright/test";
import { describeAdminVariants, describeAppVariants, test } from "../support/scenarios";

const pathsByName = {
  "page-show": "/playbill/kyz-zhibek",
  "page-show-not-found": "/playbill/unknown",
  "page-payment-return": "/payments/freedompay/success",
  "page-privacy": "/legal/privacy",
  "page-terms": "/legal/terms",
  "page-account-deletion": "/legal/account-deletion",
};

/** A browser's text size setting changes the root font size. */
async function openPage(page: Page, url: string, variantName: string): Promise<void> {
  await page.goto(url);
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  if (variantName.endsWith("large-text")) {
    await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
  }
}

describeAppVariants(() => {
  test("public pages", async ({ page, server, variantName, capture }) => {
    for (const [name, path] of Object.entries(pathsByName)) {
      await openPage(page, server.apiUrl + path, variantName);
      await capture(name);
    }
  });

  test("the end of long pages", async ({ page, server, variantName, capture }) => {
    for (const name of ["page-show", "page-privacy"] as const) {
      await openPage(page, server.apiUrl + pathsByName[name], variantName);
      await page.getByRole("contentinfo").scrollIntoViewIfNeeded();
      await capture(`${name}-end`);
    }
  });
});

describeAdminVariants(() => {
  test("public pages on a desktop", async ({ page, server, capture }) => {
    for (const name of ["page-show", "page-terms"] as const) {
      await page.goto(server.apiUrl + pathsByName[name]);
      await capture(name);
    }
  });
});
