import { expect } from "@playwright/test";
import { createEmailAddress } from "../support/accounts";
import { describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("sign-in", async ({ page, t, openApp, openScreen, setOffline, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("SignIn");
    await page.getByRole("textbox", { name: t("signIn:emailLabel") }).fill(createEmailAddress());
    await capture("sign-in-email");

    await page.getByRole("button", { name: t("signIn:sendCode") }).tap();
    await expect(page.getByText(t("signIn:codeTitle"))).toBeVisible();
    await capture("sign-in-code");

    await page.getByRole("textbox", { name: t("signIn:codeLabel") }).fill("000000");
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("sign-in-wrong-code");

    await page.getByRole("button", { name: t("signIn:changeEmail") }).tap();
    await page.getByRole("button", { name: t("signIn:sendCode") }).tap();
    await expect(page.getByRole("button", { name: t("signIn:haveCode") })).toBeVisible();
    await capture("sign-in-rate-limited");

    await page.getByRole("textbox", { name: t("signIn:emailLabel") }).fill("aida@example");
    await setOffline(true);
    await expect(page.getByText(t("offline"), { exact: true })).toBeVisible();
    await capture("sign-in-offline-invalid");
  });
});
