import { expect } from "@playwright/test";
import type { Performance } from "@/lib/api/generated/types.gen";
import { describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("playbill", async ({ page, t, openApp, setOffline, capture }) => {
    await openApp({ city: "almaty" });
    await expect(page.getByRole("button", { name: t("playbill:allDates") })).toBeVisible();
    await capture("playbill");

    await setOffline(true);
    await expect(page.getByText(t("offline"))).toBeVisible();
    await capture("playbill-offline");

    await page.getByRole("button", { name: t("playbill:search") }).tap();
    await page.getByRole("textbox").fill("Macbeth");
    await expect(page.getByText(t("playbill:noResults.title"))).toBeVisible();
    await capture("playbill-no-results-offline");
  });

  test("empty playbill", async ({ page, t, openApp, capture }) => {
    await openApp({ city: "aktau" });
    await expect(page.getByText(t("playbill:empty.cityTitle"))).toBeVisible();
    await capture("playbill-empty");
  });

  test("show", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", path: "/playbill/kyz-zhibek" });
    await page.getByRole("button", { name: t("show:openPoster") }).waitFor();
    await capture("show");

    await page.getByRole("button", { name: t("screens.Discussion") }).scrollIntoViewIfNeeded();
    await capture("show-scrolled");

    await openScreen("PosterViewer", { showId: "kyz-zhibek" });
    await expect(page.getByRole("button", { name: t("close") })).toBeVisible();
    await capture("poster");
  });

  test("sold-out performance", async ({ page, t, openApp, capture }) => {
    await openApp({ city: "almaty", path: "/playbill/the-seagull" });
    await page
      .getByText(t("show:soldOut"))
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
    await capture("show-sold-out");
  });

  test("changed performances", async ({ page, t, api, openApp, capture }) => {
    const performances = await api.list<Performance>("/performances");
    for (const [status, text] of [
      ["rescheduled", t("show:movedFrom", { date: "" })],
      ["cancelled", t("show:cancelled")],
    ] as const) {
      const showId = performances.find((performance) => performance.status === status)?.showId;
      await openApp({ city: "almaty", path: `/playbill/${showId}` });
      await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
      await capture(`show-${status}`);
    }
  });

  test("unavailable show", async ({ page, t, openApp, capture }) => {
    await openApp({ city: "almaty", path: "/playbill/the-snow-queen" });
    await expect(page.getByText(t("show:unavailable.title"))).toBeVisible();
    await capture("show-unavailable");
  });
});
