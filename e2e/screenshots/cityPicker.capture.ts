import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses, failResponses, holdResponses, lengthenText } from "../support/screenStates";

describeAppVariants(() => {
  test("first launch", async ({ page, t, openApp, capture }) => {
    await openApp();
    await expect(page.getByRole("heading").nth(1)).toBeVisible();
    await capture("city-picker");

    await page.getByRole("textbox", { name: t("cityPicker:search") }).fill("Paris");
    await expect(page.getByText(t("cityPicker:noMatches"))).toBeVisible();
    await capture("city-picker-no-matches");
  });

  test("without cities", async ({ page, t, openApp, setOffline, capture }) => {
    await holdResponses(page, /^\/cities/);
    await openApp();
    await expect(page.getByRole("progressbar")).toBeVisible();
    await capture("city-picker-loading");

    await failResponses(page, /^\/cities/);
    await openApp();
    await expect(page.getByText(t("errors.other.title"))).toBeVisible();
    await capture("city-picker-error");

    await setOffline(true);
    await expect(page.getByText(t("errors.offline.hint"))).toBeVisible();
    await capture("city-picker-offline");
    await setOffline(false);

    await editResponses(page, /^\/cities/, (name, value) => (name === "items" ? [] : value));
    await openApp();
    await expect(page.getByText(t("cityPicker:noCities"))).toBeVisible();
    await capture("city-picker-empty");
  });

  test("long names, offline", async ({ page, t, openApp, openScreen, setOffline, capture }) => {
    await lengthenText(page);
    await openApp({ city: "almaty" });
    await openScreen("CityPicker", { purpose: "playbill" });
    await expect(page.getByRole("heading").nth(1)).toBeVisible();
    await setOffline(true);
    await expect(page.getByText(t("offline")).last()).toBeVisible();
    await capture("city-picker-long-text-offline");
  });
});
