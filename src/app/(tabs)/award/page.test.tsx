import { createShow } from "@dev/apiServer/fixtures/catalog";
import { createSeason, createVoteTotal } from "@dev/apiServer/fixtures/votes";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const closedSeason = createSeason({
  state: "closed",
  winnerShowId: "the-cherry-orchard",
  winnerTitle: "The Cherry Orchard",
  finalTotals: [
    createVoteTotal({ showId: "the-cherry-orchard", cityId: "astana", score: 9 }),
    createVoteTotal({ score: 4 }),
  ],
});

function renderAward(state = {}, options = {}) {
  return renderApp({
    route: "Award",
    prepare: (server) => Object.assign(server.state, state),
    ...options,
  });
}

async function findRankingLabels() {
  const rows = await screen.findAllByLabelText(/^\d+\. .*, score \d+$/);
  return rows.map((row) => row.props.accessibilityLabel ?? row.props["aria-label"]);
}

it("shows the season and the days left", async () => {
  await renderAward();

  expect(await screen.findByText("Season 2027 · 18 days left to vote")).toBeOnTheScreen();
});

it.each([
  ["almaty", "Leading in Almaty, The Seagull"],
  ["all", "Leading in all cities, Kyz Zhibek"],
])("shows the leader for the city %s", async (cityId, name) => {
  await renderAward({}, { cityId });

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("invites the first vote in a city without votes", async () => {
  await renderAward({}, { cityId: "omsk" });

  expect(await screen.findByText("No votes in Omsk yet")).toBeOnTheScreen();
});

it("opens a finalist's show", async () => {
  const app = await renderAward();

  await app.user.press(await screen.findByRole("button", { name: "Finalist: The Seagull" }));

  expect(app.getRoute()).toEqual({ name: "Show", params: { showId: "the-seagull" } });
});

it("ranks the shows", async () => {
  await renderAward();

  expect(await findRankingLabels()).toEqual([
    "1. Kyz Zhibek, score 4812",
    "2. The Seagull, score 4105",
    "3. The Cherry Orchard, score 2760",
  ]);
});

it("ranks the cities and marks the chosen one", async () => {
  const app = await renderAward();

  await app.user.press(await screen.findByRole("tab", { name: "Cities" }));

  expect(await findRankingLabels()).toEqual([
    "1. Almaty · your city, score 6235",
    "2. Astana, score 5400",
    "3. Aktau, score 42",
  ]);
});

it("reveals the rows after the fifth on request", async () => {
  const shows = Array.from({ length: 7 }, (_, index) => createShow({ id: `show-${index}` }));
  const voteTotals = shows.map(({ id }) => createVoteTotal({ showId: id }));
  const app = await renderAward({ shows, voteTotals });
  expect(await findRankingLabels()).toHaveLength(5);

  await app.user.press(screen.getByRole("button", { name: "Show more" }));

  expect(await findRankingLabels()).toHaveLength(7);
});

it("says that finalists come later while the season is open", async () => {
  await renderAward({ award: { season: createSeason({ state: "open", finalistShowIds: [] }) } });

  expect(await screen.findByText(/Finalists will be announced/)).toBeOnTheScreen();
});

it("ranks by the stored totals once the season is closed", async () => {
  await renderAward({ award: { season: closedSeason } });

  expect(await findRankingLabels()).toEqual([
    "1. The Cherry Orchard, score 9",
    "2. Kyz Zhibek, score 4",
  ]);
});

it("shows the winner once the season is closed", async () => {
  await renderAward({ award: { season: closedSeason } });

  expect(
    await screen.findByLabelText("Winner of the season, The Cherry Orchard"),
  ).toBeOnTheScreen();
});

it("names a winner that is no longer published", async () => {
  await renderAward({ award: { season: closedSeason }, shows: [createShow()] });

  expect(await screen.findByLabelText("Winner of the season, The Cherry Orchard")).toBeDisabled();
});

it("explains that there is no season yet", async () => {
  await renderAward({ award: { season: null } });

  expect(await screen.findByText("The season hasn't started yet")).toBeOnTheScreen();
});

it("explains that there is no ranking yet", async () => {
  await renderAward({ voteTotals: [] });

  expect(await screen.findByText("The ranking starts with the first vote.")).toBeOnTheScreen();
});

it("opens the wish list", async () => {
  const app = await renderAward();

  await app.user.press(await screen.findByRole("button", { name: /^Wish list/ }));

  expect(app.getRoute().name).toBe("WishList");
});

it("computes the rankings from stored totals after an offline start", async () => {
  const app = await renderAward();
  const expectedLabels = await findRankingLabels();

  await app.restart({ offline: true, route: "Award" });

  expect(await findRankingLabels()).toEqual(expectedLabels);
});

it("recovers from a failed request on retry", async () => {
  let removeOverride;
  const app = await renderApp({
    route: "Award",
    prepare: (server) => (removeOverride = server.override("GET /award", { status: 503 })),
  });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  removeOverride();

  await app.user.press(retryButton);

  expect(await screen.findByText("Finalists")).toBeOnTheScreen();
});
