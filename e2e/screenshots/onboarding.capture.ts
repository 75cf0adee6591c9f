import { expect } from "@playwright/test";
import { createEmailAddress } from "../support/accounts";
import { describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("city picker", async ({ page, t, api, openApp, capture }) => {
    const cities = await api.list<{ id: string; name: string }>("/cities");
    const almaty = cities.find((city) => city.id === "almaty");
    await openApp();
    await expect(page.getByText(String(almaty?.name), { exact: true })).toBeVisible();
    await capture("city-picker");

    await page.getByRole("textbox", { name: t("cityPicker:search") }).fill("Paris");
    await expect(page.getByText(t("cityPicker:noMatches"))).toBeVisible();
    await capture("city-picker-no-matches");
  });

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
