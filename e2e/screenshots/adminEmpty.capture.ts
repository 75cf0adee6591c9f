import { expect } from "@playwright/test";
import { getEmptyStateHeading, LIST_PAGE_NAMES } from "../support/adminSteps";
import { describeAdminVariants, test } from "../support/scenarios";

test.use({ database: "empty" });

// The staff list always has the signed-in member.
const pageNames = LIST_PAGE_NAMES.filter((name) => name !== "members");

describeAdminVariants(() => {
  for (const name of pageNames) {
    test(name, async ({ page, openAdmin, capture }) => {
      await openAdmin("admin", `/${name}`);
      await expect(getEmptyStateHeading(page)).toBeVisible();
      await capture(`admin-${name}-empty`);
    });
  }
});
