import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses, failResponses, holdResponses, lengthenText } from "../support/screenStates";

const showParams = { showId: "kyz-zhibek" };

describeAppVariants(() => {
  test("loading", async ({ page, openApp, openScreen, capture }) => {
    await holdResponses(page, /^\/shows/);
    await openApp({ city: "almaty" });
    await expect(page.getByRole("progressbar")).toBeVisible();
    await capture("playbill-loading");

    await openScreen("Show", showParams);
    await capture("show-loading");
  });

  test("error", async ({ page, t, openApp, openScreen, setOffline, capture }) => {
    await failResponses(page, /^\/shows/);
    await openApp({ city: "almaty" });
    await expect(page.getByText(t("errors.other.title"))).toBeVisible();
    await capture("playbill-error");

    await openScreen("Show", showParams);
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await capture("show-error");

    await setOffline(true);
    await expect(page.getByText(t("errors.offline.hint")).last()).toBeVisible();
    await capture("show-offline-not-cached");
  });

  test("failed refresh", async ({ page, t, openApp, setOffline, capture }) => {
    await page.clock.install();
    await openApp({ city: "all" });
    await expect(page.getByRole("button", { name: t("playbill:allDates") })).toBeVisible();
    await capture("playbill-all-cities");

    // Reconnecting refetches the stale playbill.
    await setOffline(true);
    await failResponses(page, /^\/shows/);
    await page.clock.fastForward("10:00");
    await setOffline(false);
    await expect(page.getByText(t("refreshFailed"))).toBeVisible();
    await capture("playbill-refresh-failed");
  });

  test("long text", async ({ page, t, openApp, openScreen, setOffline, capture }) => {
    await lengthenText(page);
    await openApp({ city: "almaty" });
    await expect(page.getByRole("button", { name: t("playbill:allDates") })).toBeVisible();
    await capture("playbill-long-text");

    await openScreen("Show", showParams);
    await page.getByRole("button", { name: t("show:openPoster") }).waitFor();
    await capture("show-long-text");

    await setOffline(true);
    await page
      .getByRole("button", { name: t("show:buy") })
      .first()
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
    await capture("show-long-text-offline");
  });

  test("no dates", async ({ page, t, openApp, capture }) => {
    await editResponses(page, /^\/performances$/, (name, value) => (name === "items" ? [] : value));
    await openApp({ city: "all", path: "/playbill/kyz-zhibek" });
    await page.getByText(t("show:noDates.message")).scrollIntoViewIfNeeded();
    await capture("show-no-dates");

    await page.getByRole("button", { name: t("back") }).tap();
    await expect(page.getByText(t("playbill:empty.festivalTitle"))).toBeVisible();
    await capture("playbill-no-dates");
  });
});
