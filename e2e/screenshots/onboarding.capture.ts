import { expect } from "@playwright/test";
import { createEmailAddress } from "../support/accounts";
import { describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("sign-in", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("SignIn");
    await page.getByRole("textbox", { name: t("signIn:emailLabel") }).fill(createEmailAddress());
    await capture("sign-in-email");

    await page.getByRole("button", { name: t("signIn:sendCode") }).tap();
    await expect(page.getByText(t("signIn:codeTitle"))).toBeVisible();
    await capture("sign-in-code");
  });
});
