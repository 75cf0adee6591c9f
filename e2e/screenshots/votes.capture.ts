import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("vote bar", async ({ page, t, openApp, openScreen, testViewer, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    for (const [showId, level] of [
      ["night-train", "none"],
      ["kozy-korpesh", "want"],
      ["the-cherry-orchard", "attended"],
    ] as const) {
      await openScreen("Show", { showId });
      const hint = page.getByText(t(`votes:hints.${level}`));
      await hint.scrollIntoViewIfNeeded();
      await capture(`vote-bar-${level}`);
    }
  });

  test("wish list", async ({ page, t, openApp, openScreen, testViewer, capture }) => {
    await openApp({ city: "aktobe", viewer: testViewer });
    await openScreen("WishList");
    await expect(page.getByText(t("votes:wishList.intro"))).toBeVisible();
    await capture("wish-list");
  });

  test("cabinet", async ({ page, t, openApp, openScreen, testViewer, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await page.getByRole("tab", { name: t("screens.Cabinet") }).tap();
    const badge = page.getByText(t("cabinet:badges.critic.title"));
    await expect(badge).toBeVisible();
    await capture("cabinet");

    await badge.tap();
    await capture("cabinet-badges");
    await page.getByRole("button", { name: t("close") }).tap();

    await openScreen("PointsHistory");
    await expect(page.getByText(t("cabinet:points.reasons.ticket")).first()).toBeVisible();
    await capture("points-history");

    await openScreen("MyVotes");
    await expect(page.getByText(`${t("votes:levels.with_ticket")} ×2`).first()).toBeVisible();
    await capture("my-votes");
  });

  test("new viewer", async ({ page, t, openApp, openScreen, signInViewer, capture }) => {
    await openApp({ city: "all", viewer: await signInViewer() });
    await page.getByRole("tab", { name: t("screens.Cabinet") }).tap();
    await expect(page.getByText(t("cabinet:badges.critic.title"))).toBeVisible();
    await capture("cabinet-new");

    for (const [screenName, textKey, name] of [
      ["PointsHistory", "cabinet:points.emptyTitle", "points-history-empty"],
      ["MyVotes", "votes:myVotes.emptyTitle", "my-votes-empty"],
      ["WishList", "votes:wishList.noCityTitle", "wish-list-no-city"],
    ] as const) {
      await openScreen(screenName);
      await expect(page.getByText(t(textKey))).toBeVisible();
      await capture(name);
    }
  });

  test("cabinet with an award", async ({ page, t, openApp, server, testViewer, capture }) => {
    const award = { seasonId: "past-season", seasonTitle: "2026", showTitle: "Абай" };
    await page.route(`${server.apiUrl}/me/awards`, (route) =>
      route.fulfill({ json: { items: [award] } }),
    );
    await openApp({ city: "almaty", viewer: testViewer });
    await page.getByRole("tab", { name: t("screens.Cabinet") }).tap();
    await page.getByText(award.showTitle, { exact: true }).scrollIntoViewIfNeeded();
    await capture("cabinet-award");
  });
});
