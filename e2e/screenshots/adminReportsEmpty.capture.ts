import { expect } from "@playwright/test";
import { describeAdminVariants, test } from "../support/scenarios";

test.use({ database: "empty" });

const emptyTitles = {
  dashboard: /No sales|продаж нет/,
  ledger: /No entries|операций нет/,
  "tour-planning": /No votes|Голосов и показов пока нет/,
};

describeAdminVariants(() => {
  for (const [name, title] of Object.entries(emptyTitles)) {
    test(name, async ({ page, openAdmin, capture }) => {
      await openAdmin("admin", `/${name}`);
      await expect(page.getByRole("heading", { name: title })).toBeVisible();
      await capture(`admin-${name}-empty`);
    });
  }
});
