import { fireEvent, screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { createPerformance } from "@dev/apiServer/fixtures/catalog";
import { getVenueTimeInDays } from "@dev/apiServer/fixtures/dates";
import { renderApp } from "@dev/testing/renderApp";
import { setFontScale } from "@dev/testing/setFontScale";

const findPoster = () => screen.findByRole("button", { name: "Open the poster" });
const queryBuyButtons = () => screen.queryAllByRole("button", { name: /^(Buy|Choose seats)/ });
const getStatusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style;

async function renderShow(options = {}) {
  const app = await renderApp({ route: "Show", params: { showId: "kyz-zhibek" }, ...options });
  await findPoster();
  return app;
}

function renderWithPerformance(overrides) {
  return renderShow({
    prepare: ({ state }) => (state.performances = [createPerformance(overrides)]),
  });
}

it("shows the facts, the cast and the vote bar", async () => {
  await renderShow();

  for (const text of ["12+", "2 h 20 min", "In Kazakh", "The festival company, 14 performers"])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Want" })).toBeOnTheScreen();
});

it("expands a long description", async () => {
  const app = await renderShow();
  expect(screen.queryByText(/heard of in songs/)).toBeNull();

  await app.user.press(screen.getByText("More"));

  expect(screen.getByText(/heard of in songs/)).toBeOnTheScreen();
});

it("collapses the description when a link opens another show", async () => {
  const app = await renderShow({
    prepare: ({ state }) => (state.shows[1].description = state.shows[0].description),
  });
  await app.user.press(screen.getByText("More"));

  await app.openLink("/playbill/the-seagull");

  await screen.findByRole("heading", { name: "The Seagull" });
  expect(screen.getByText("More")).toBeOnTheScreen();
});

it("lists the chosen city first and the others by date", async () => {
  await renderShow({ cityId: "shymkent" });

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["Kyz Zhibek", "Shymkent", "Almaty", "Astana"]);
});

it("opens a performance's seat map from Buy", async () => {
  const app = await renderShow();

  await app.user.press(screen.getByRole("button", { name: /^Buy.*Astana/ }));

  expect(app.getRoute().params).toEqual({ performanceId: "kyz-zhibek-astana" });
});

it("opens the chosen city's nearest performance from the sticky action", async () => {
  const app = await renderShow({ cityId: "shymkent" });

  await app.user.press(screen.getByRole("button", { name: /^Choose seats · from 4\s500/ }));

  expect(app.getRoute().params).toEqual({ performanceId: "kyz-zhibek-shymkent" });
});

it.each([
  ["sold out", { isSoldOut: true }, "Notify me"],
  ["cancelled", { status: "cancelled" }, "Cancelled"],
  ["not on sale yet", { salesOpenAt: getVenueTimeInDays(2, "10:00") }, /^Sales open .*, 10:00$/],
])("replaces Buy when a performance is %s", async (_state, overrides, expectedText) => {
  await renderWithPerformance(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(queryBuyButtons()).toHaveLength(0);
});

it("shows the previous time of a rescheduled performance", async () => {
  await renderWithPerformance({
    status: "rescheduled",
    previousStartsAt: "2027-03-06T18:00:00+05:00",
  });

  expect(screen.getByText("Moved from 6 March, 18:00")).toBeOnTheScreen();
});

it("says so when no performance is upcoming", async () => {
  await renderWithPerformance({ startsAt: getVenueTimeInDays(-1) });

  expect(screen.getByText("No upcoming dates")).toBeOnTheScreen();
});

it("disables buying while offline", async () => {
  const app = await renderShow();

  await app.setOnline(false);

  expect(screen.getAllByRole("button", { name: /^(Buy|Choose)/, disabled: true })).toHaveLength(4);
  expect(screen.getAllByText("You're offline")).not.toHaveLength(0);
});

it("opens the discussion from an entry with the post count", async () => {
  const app = await renderShow();

  await app.user.press(await screen.findByRole("button", { name: "Discussion, 2" }));

  expect(app.getRoute()).toEqual({ name: "Discussion", params: { showId: "kyz-zhibek" } });
});

it("shares the festival link", async () => {
  const app = await renderShow();

  await app.user.press(screen.getByRole("button", { name: "Share" }));

  expect(app.services.sharing.sharedLinks).toEqual([
    { title: "Kyz Zhibek", url: `${app.server.url}/playbill/kyz-zhibek` },
  ]);
});

it("opens the whole poster and closes it again", async () => {
  const app = await renderShow();

  await app.user.press(await findPoster());
  expect(await screen.findByLabelText("Poster of Kyz Zhibek")).toBeOnTheScreen();
  await app.user.press(screen.getByRole("button", { name: "Close" }));

  expect(app.getRoute().name).toBe("Show");
});

it("uses a light status bar only while the poster is under it", async () => {
  await renderShow();
  expect(screen.UNSAFE_queryAllByProps({ style: "light" })).not.toHaveLength(0);

  fireEvent.scroll(await findPoster(), { nativeEvent: { contentOffset: { y: 900 } } });

  expect(getStatusBarStyle()).toBe("auto");
});

it("opens from a link on first launch", async () => {
  await renderApp({ cityId: null, link: "/playbill/the-seagull" });

  expect(await screen.findByRole("heading", { name: "The Seagull" })).toBeOnTheScreen();
});

it("leads from an unknown show to the playbill", async () => {
  const app = await renderApp({ link: "/playbill/macbeth" });
  await screen.findByText("This show isn't available");

  await app.user.press(screen.getByRole("button", { name: "Open the playbill" }));

  expect(app.getRoute().name).toBe("Playbill");
});

it("hides a cached show that was unpublished since", async () => {
  const app = await renderShow();
  app.server.override("GET /shows/:id", { status: 404 });

  await app.queryClient.invalidateQueries();

  expect(await screen.findByText("This show isn't available")).toBeOnTheScreen();
  expect(queryBuyButtons()).toHaveLength(0);
});

it("offers a retry when the schedule fails to load", async () => {
  await renderApp({
    link: "/playbill/kyz-zhibek",
    prepare: (server) => server.override("GET /performances", { status: 500 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("puts the price on the button's second line with large text", async () => {
  setFontScale(2);

  await renderShow();

  expect(screen.getByText(/^Choose seats\nfrom/, { normalizer: (text) => text })).toBeOnTheScreen();
});
