import { expect, type Locator, type Page } from "@playwright/test";
import type { Performance, Show } from "@/lib/api/generated/types.gen";
import type { Api } from "./support/api";
import { test } from "./support/fixtures";

const DAY_MS = 24 * 60 * 60 * 1000;

// Tall enough for the virtualized list to render every card.
test.use({ viewport: { width: 390, height: 4000 } });

function getCards(page: Page): Locator {
  return page.getByRole("button", { name: /\d+ cit(y|ies),/ });
}

/** The titles in visual order, which the list's recycling makes differ from DOM order. */
function readCardTitles(page: Page): Promise<string[]> {
  return getCards(page).evaluateAll((cards) =>
    cards
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((card) => card.getAttribute("aria-label")?.split(",")[0] ?? ""),
  );
}

async function listTitles(api: Api, predicate: (performance: Performance) => boolean) {
  const shows = await api.list<Show>("/shows");
  const showIds = (await api.list<Performance>("/performances"))
    .filter((performance) => performance.status !== "cancelled" && predicate(performance))
    .map(({ showId }) => showId);
  return [...new Set(showIds)].map((showId) => shows.find(({ id }) => id === showId)?.title);
}

test("acceptance 1: the city chosen on first launch filters the playbill", async ({
  page,
  api,
  openApp,
}) => {
  const expectedTitles = await listTitles(api, ({ cityId }) => cityId === "shymkent");
  await openApp();

  await page.getByText("Shymkent", { exact: true }).tap();

  await expect.poll(() => readCardTitles(page)).toEqual(expectedTitles);
  expect(expectedTitles.length).toBeLessThan((await api.list("/shows")).length);
});

test("acceptance 2: a show in three cities is one card under All cities", async ({
  page,
  openApp,
}) => {
  await openApp({ city: "almaty" });

  await page.getByRole("button", { name: "Almaty, change city" }).tap();
  await page.getByText("All cities", { exact: true }).tap();

  await expect(page.getByRole("button", { name: "All cities, change city" })).toBeVisible();
  const cards = getCards(page).filter({ hasText: "Kyz Zhibek" });
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText("3 cities");
});

test("shows the cached playbill on an offline start three weeks later", async ({
  page,
  openApp,
  setOffline,
}) => {
  await openApp({ city: "almaty" });
  await page.waitForFunction(() =>
    ["listShows", "listCities", "listPerformances"].every((operationId) =>
      localStorage.getItem("sahna.queryCache.v1")?.includes(operationId),
    ),
  );
  await setOffline(true);
  await page.clock.setSystemTime(Date.now() + 21 * DAY_MS);

  await page.reload();

  await expect(page.getByText(/You're offline · Last updated \d+\s\w+/)).toBeVisible();
  await expect(getCards(page).filter({ hasText: "Hamlet" })).toBeVisible();
  await expect(getCards(page).filter({ hasText: "The Seagull" })).toBeHidden();
});

test.describe("in Kazakh", () => {
  test.use({ locale: "kk" });

  test("finds a title typed on a Russian keyboard while offline", async ({
    page,
    t,
    openApp,
    setOffline,
  }) => {
    const cards = page.getByRole("button", { name: /\d+ қала,/ });
    await openApp({ city: "all" });
    await expect(cards.first()).toBeVisible();
    await setOffline(true);

    await page.getByRole("button", { name: t("playbill:search") }).tap();
    await page.getByRole("textbox").fill("кыз жибек");

    await expect(cards).toHaveText([/Қыз Жібек/]);
  });
});

test("a month chip lists the shows of that month", async ({ page, api, openApp }) => {
  const performances = await api.list<Performance>("/performances");
  const month = String(performances.at(-1)?.startsAt.slice(0, 7));
  const monthName = new Date(`${month}-15`).toLocaleString("en", { month: "long" });
  const expectedTitles = await listTitles(api, ({ startsAt }) => startsAt.startsWith(month));
  await openApp({ city: "all" });

  await page.getByRole("button", { name: monthName, exact: true }).tap();

  await expect.poll(() => readCardTitles(page)).toEqual(expectedTitles);
});

test("This weekend shows a Saturday performance on the Friday before it", async ({
  page,
  api,
  openApp,
  setOffline,
}) => {
  const { startsAt } = await api.get<Performance>("/performances/aldar-kose-almaty-1");
  await openApp({ city: "almaty" });
  await expect(getCards(page).first()).toBeVisible();
  // Offline, no response resets the app's clock to the server's.
  await setOffline(true);
  await page.clock.install({ time: Date.parse(startsAt) - DAY_MS });
  await page.reload();

  await page.getByRole("button", { name: "This weekend" }).tap();

  await expect(getCards(page).filter({ hasText: "Hamlet" })).toBeHidden();
  await expect(getCards(page).filter({ hasText: "Aldar" })).toContainText("Sat");
});

test.describe("festival links", () => {
  test("a show link opens Show on a cold start, above the playbill", async ({ page, openApp }) => {
    await openApp({ city: "almaty", path: "/playbill/hamlet" });
    await expect(page.getByRole("heading", { name: "Hamlet" })).toBeVisible();

    await page.getByRole("button", { name: "Back" }).tap();

    await expect(page.getByRole("button", { name: "Almaty, change city" })).toBeVisible();
  });

  test("a show link opens Show on first launch, above the city picker", async ({
    page,
    openApp,
  }) => {
    await openApp({ path: "/playbill/hamlet" });
    await expect(page.getByRole("heading", { name: "Hamlet" })).toBeVisible();

    await page.getByRole("button", { name: "Back" }).tap();

    await expect(page.getByText("All cities", { exact: true })).toBeVisible();
  });

  test("an unknown path opens the playbill", async ({ page, openApp }) => {
    await openApp({ city: "almaty", path: "/news/2027" });

    await expect(getCards(page).first()).toBeVisible();
  });

  test("a link to an unpublished show explains why nothing opens", async ({ page, openApp }) => {
    await openApp({ city: "almaty", path: "/playbill/the-snow-queen" });

    await expect(page.getByText("This show isn't available")).toBeVisible();
  });

  test("Share hands the show's link to the share sheet", async ({ page, server, openApp }) => {
    await openApp({ city: "almaty", path: "/playbill/hamlet" });

    await page.getByRole("button", { name: "Share" }).tap();

    await expect
      .poll(() => page.evaluate("window.sahnaFakes.sharing.sharedLinks"))
      .toEqual([{ title: "Hamlet", url: `${server.apiUrl}/playbill/hamlet` }]);
  });
});

test("a double tap zooms into the poster", async ({ page, openApp }) => {
  await openApp({ city: "almaty", path: "/playbill/hamlet" });
  await page.getByRole("button", { name: "Open the poster" }).tap();
  const poster = page.getByRole("img", { name: "Poster of Hamlet" });
  await expect(poster).toBeVisible();

  await page.mouse.dblclick(195, 400);

  await expect.poll(async () => (await poster.boundingBox())?.width).toBeCloseTo(390 * 2.5);
});
