import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses } from "../support/screenStates";

describeAppVariants(() => {
  test("vote bar", async ({ page, t, openApp, openScreen, testViewer, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    for (const [showId, level] of [
      ["night-train", "none"],
      ["kozy-korpesh", "want"],
      ["hamlet", "with_ticket"],
      ["the-cherry-orchard", "attended"],
    ] as const) {
      await openScreen("Show", { showId });
      const hint = page.getByText(t(`votes:hints.${level}`));
      await hint.evaluate((element) => element.scrollIntoView({ block: "center" }));
      await capture(`vote-bar-${level}`);
    }
  });

  test("wish list", async ({ page, t, openApp, openScreen, testViewer, capture }) => {
    await openApp({ city: "aktobe", viewer: testViewer });
    await openScreen("WishList");
    await expect(page.getByText(t("votes:wishList.intro"))).toBeVisible();
    await capture("wish-list");
  });

  test("a wish", async ({ page, t, openApp, openScreen, signInViewer, capture }) => {
    await openApp({ city: "aktau", viewer: await signInViewer() });
    await openScreen("WishList");
    await page.getByText(t("votes:levels.want"), { exact: true }).first().tap();
    await expect(page.getByText(t("votes:wishList.wished"), { exact: true })).toBeVisible();
    await capture("wish-list-wished");
  });

  test("every show plays in the city", async ({ page, t, openApp, openScreen, capture }) => {
    await editResponses(page, /^\/performances$/, (name, value) =>
      name === "cityId" ? "almaty" : value,
    );
    await openApp({ city: "almaty" });
    await openScreen("WishList");
    await expect(page.getByText(t("votes:wishList.emptyMessage"))).toBeVisible();
    await capture("wish-list-complete");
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
    await expect(page.getByRole("dialog")).toBeHidden();

    await page.getByRole("button", { name: t("screens.Settings") }).scrollIntoViewIfNeeded();
    await capture("cabinet-end");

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
});
