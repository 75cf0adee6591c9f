import { expect } from "@playwright/test";
import type { Award, Show } from "@/lib/api/generated/types.gen";
import { describeAdminVariants, describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("award", async ({ page, t, openApp, capture }) => {
    await openApp({ city: "almaty" });
    await page.getByRole("tab", { name: t("screens.Award") }).tap();
    await expect(page.getByText(t("award:finalists"), { exact: true })).toBeVisible();
    await capture("award");

    await page.getByRole("tab", { name: t("award:rankings.cities") }).tap();
    await page
      .getByRole("tab", { name: t("award:rankings.cities") })
      .evaluate((element) => element.scrollIntoView());
    await capture("award-cities");

    await page.getByText(t("award:weights.note")).scrollIntoViewIfNeeded();
    await capture("award-end");
  });

  // These states replace the response, so that the variants can share one server.
  const closed = { state: "closed", winnerShowId: "kyz-zhibek" };
  const open = { state: "open", finalistShowIds: [] };
  for (const [name, changes] of Object.entries({ closed, open, "no-season": null })) {
    test(`award, ${name}`, async ({ page, t, api, openApp, server, capture }) => {
      const { season } = await api.get<Award>("/award");
      const show = await api.get<Show>(`/shows/${closed.winnerShowId}`);
      const winnerTitle = changes === closed ? show.title : null;
      await page.route(`${server.apiUrl}/award`, (route) =>
        route.fulfill({ json: { season: changes && { ...season, ...changes, winnerTitle } } }),
      );
      await openApp({ city: "almaty" });
      await page.getByRole("tab", { name: t("screens.Award") }).tap();
      await expect(page.getByRole("tab", { name: t("award:rankings.shows") })).toBeVisible();
      await capture(`award-${name}`);
    });
  }
});

describeAdminVariants(() => {
  for (const [name, path, role] of [
    ["seasons", "/seasons", "table"],
    ["season-finalists", "/seasons/current-season/show", "table"],
    ["season-closed", "/seasons/past-season/show", "table"],
    ["season-form", "/seasons/current-season", "textbox"],
  ] as const) {
    test(name, async ({ page, openAdmin, capture }) => {
      await openAdmin("admin", path);
      await expect(page.getByRole(role).first()).toBeVisible();
      await capture(name);
    });
  }
});
