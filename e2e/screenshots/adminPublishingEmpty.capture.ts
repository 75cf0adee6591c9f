import { expect } from "@playwright/test";
import { describeAdminVariants, test } from "../support/scenarios";

test.use({ database: "empty" });

describeAdminVariants(() => {
  test("shows", async ({ page, openAdmin, capture }) => {
    await openAdmin("admin", "/shows");
    await expect(
      page.getByRole("heading", { name: /No shows yet|Спектаклей пока нет/ }),
    ).toBeVisible();
    await capture("admin-shows-empty");
  });
});
