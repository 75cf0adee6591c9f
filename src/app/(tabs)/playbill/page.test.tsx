import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { BackHandler, RefreshControl } from "react-native";
import { createPerformance, createShow } from "@dev/apiServer/fixtures/catalog";
import { renderApp } from "@dev/testing/renderApp";

const findCard = (title) => screen.findByRole("button", { name: new RegExp(`^${title},`) });

function getCardTitles() {
  return screen
    .queryAllByRole("button", { name: /\d+ cit(y|ies)/ })
    .map((card) => card.props.accessibilityLabel.split(",")[0]);
}

async function searchFor(app, text) {
  await app.user.press(await screen.findByRole("button", { name: "Search" }));
  await app.user.paste(await screen.findByPlaceholderText("Title, cast or venue"), text);
}

it("lists only the chosen city's shows, nearest first", async () => {
  await renderApp();
  await findCard("Kyz Zhibek");

  expect(getCardTitles()).toEqual(["Kyz Zhibek", "The Seagull"]);
});

it("shows a touring production once, with its city count and lowest price", async () => {
  await renderApp({ cityId: "all" });

  expect(await findCard("Kyz Zhibek")).toHaveTextContent(/3 cities.*Almaty.*4\s500\s₸/);
});

it("marks a show whose performances are all sold out", async () => {
  await renderApp({
    prepare: ({ state }) => (state.performances = [createPerformance({ isSoldOut: true })]),
  });

  expect(await findCard("Kyz Zhibek")).toHaveTextContent(/Sold out/);
});

it("opens a show from its card", async () => {
  const app = await renderApp();

  await app.user.press(await findCard("The Seagull"));

  expect(app.getRoute()).toEqual({ name: "Show", params: { showId: "the-seagull" } });
});

it("opens the city picker from the header", async () => {
  const app = await renderApp();

  await app.user.press(await screen.findByRole("button", { name: "Almaty, change city" }));

  expect(app.getRoute().name).toBe("CityPicker");
});

it("sends one request per list and none per show", async () => {
  const { server } = await renderApp({ cityId: "all" });
  await findCard("Kyz Zhibek");

  const routes = ["GET /shows", "GET /performances", "GET /cities", "GET /shows/:id"];
  expect(routes.map((route) => server.getRequests(route).length)).toEqual([1, 1, 1, 0]);
});

it("prefetches the posters of other cities' shows to disk", async () => {
  const prefetch = jest.spyOn(Image, "prefetch");
  const { server } = await renderApp();

  const expectedUrls = expect.arrayContaining([`${server.url}/posters/the-cherry-orchard`]);
  await waitFor(() => expect(prefetch).toHaveBeenCalledWith(expectedUrls, "disk"));
});

it("loads new performances on pull to refresh", async () => {
  const app = await renderApp();
  await findCard("Kyz Zhibek");
  app.server.state.performances.push(
    createPerformance({ id: "new", showId: "the-cherry-orchard" }),
  );

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await findCard("The Cherry Orchard")).toBeOnTheScreen();
});

describe("states", () => {
  it("shows a skeleton while loading", async () => {
    await renderApp({
      prepare: (server) => server.override("GET /shows", () => new Promise(() => {})),
    });

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("retries after a server error", async () => {
    let restoreRoute;
    const app = await renderApp({
      prepare: (server) => (restoreRoute = server.override("GET /shows", { status: 500 })),
    });
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    restoreRoute();

    await app.user.press(retryButton);

    expect(await findCard("Kyz Zhibek")).toBeOnTheScreen();
  });

  it("shows the cached playbill with its age on an offline start", async () => {
    const app = await renderApp();
    await findCard("Kyz Zhibek");

    await app.restart({ offline: true });

    expect(await findCard("Kyz Zhibek")).toBeOnTheScreen();
    expect(screen.getByText(/You're offline · Last updated/)).toBeOnTheScreen();
  });

  it("reports being offline when nothing is cached", async () => {
    await renderApp({ offline: true });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it("switches to all cities from a city without shows", async () => {
    const app = await renderApp({ cityId: "aktau" });
    await screen.findByText("No shows in this city yet — see all cities");

    await app.user.press(screen.getByRole("button", { name: "All cities" }));

    expect(await findCard("The Cherry Orchard")).toBeOnTheScreen();
  });

  it("opens the wish list from a city without shows", async () => {
    const app = await renderApp({ cityId: "aktau" });

    await app.user.press(await screen.findByRole("button", { name: "Open the wish list" }));

    expect(app.getRoute().name).toBe("WishList");
  });

  it("says that nothing is announced when no city has a show", async () => {
    await renderApp({ cityId: "all", prepare: ({ state }) => (state.performances = []) });

    expect(await screen.findByText("No shows are announced yet")).toBeOnTheScreen();
  });
});

describe("search", () => {
  it.each([
    ["title", " SEAGULL "],
    ["cast", "omarova"],
    ["venue", "oak park"],
  ])("matches the %s", async (_field, text) => {
    const app = await renderApp({ cityId: "all" });

    await searchFor(app, text);

    await waitFor(() => expect(getCardTitles()).toEqual(["The Seagull"]));
  });

  it("finds a Kazakh title typed on a Russian keyboard", async () => {
    const app = await renderApp({
      prepare: ({ state }) => (state.shows[0] = createShow({ title: "Қыз Жібек" })),
    });

    await searchFor(app, "кыз жибек");

    await waitFor(() => expect(getCardTitles()).toEqual(["Қыз Жібек"]));
  });

  it("restores the list when the filters are cleared after no results", async () => {
    const app = await renderApp();
    await searchFor(app, "Macbeth");

    await app.user.press(await screen.findByRole("button", { name: "Clear filters" }));

    expect(await findCard("Kyz Zhibek")).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const app = await renderApp();
    await searchFor(app, "Macbeth");

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.queryByPlaceholderText("Title, cast or venue")).not.toBeOnTheScreen();
  });

  it("repeats a search without results in all cities", async () => {
    const app = await renderApp();
    await searchFor(app, "cherry");

    await app.user.press(await screen.findByRole("button", { name: "Search all cities" }));

    await waitFor(() => expect(getCardTitles()).toEqual(["The Cherry Orchard"]));
  });
});

it.each([
  ["This weekend", "Kyz Zhibek"],
  ["April", "The Seagull"],
])("the chip %s leaves only %s", async (chip, expectedTitle) => {
  const app = await renderApp({
    prepare: ({ state }) => {
      state.clockOffsetMs = Date.parse("2027-03-03T12:00:00+05:00") - Date.now();
      state.performances = [
        createPerformance({ startsAt: "2027-03-06T19:00:00+05:00" }),
        createPerformance({ showId: "the-seagull", startsAt: "2027-04-01T00:30:00+05:00" }),
      ];
    },
  });

  await app.user.press(await screen.findByRole("button", { name: chip }));

  await waitFor(() => expect(getCardTitles()).toEqual([expectedTitle]));
});
