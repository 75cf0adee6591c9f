import { createVote } from "@dev/apiServer/fixtures/votes";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const SEAGULL_BUTTON = "Want The Seagull here";

function renderWishList(options = {}) {
  return renderApp({ route: "WishList", cityId: "aktau", signedIn: true, ...options });
}

function storeSeagullVote(overrides) {
  return (server) => server.state.votes.push(createVote({ showId: "the-seagull", ...overrides }));
}

it("lists what the city wants most first", async () => {
  await renderWishList();

  const counts = await screen.findAllByText(/^(\d+ wishes|No wishes yet)$/);

  expect(counts.map(({ props }) => props.children)).toEqual([
    "30 wishes",
    "12 wishes",
    "No wishes yet",
  ]);
});

it("omits shows that already play in the city", async () => {
  await renderWishList({ cityId: "almaty" });

  await screen.findByRole("button", { name: "Want The Cherry Orchard here" });

  expect(screen.queryByRole("button", { name: SEAGULL_BUTTON })).toBeNull();
});

it("casts a wish in the city", async () => {
  const app = await renderWishList();

  await app.user.press(await screen.findByRole("button", { name: SEAGULL_BUTTON }));

  await screen.findByRole("button", { name: SEAGULL_BUTTON, selected: true });
  expect(app.server.state.votes).toMatchObject([{ showId: "the-seagull", cityId: "aktau" }]);
});

it("withdraws a wish", async () => {
  const app = await renderWishList({ prepare: storeSeagullVote({ cityId: "aktau" }) });

  await app.user.press(await screen.findByRole("button", { name: SEAGULL_BUTTON, selected: true }));

  await waitFor(() => expect(app.server.state.votes).toEqual([]));
});

it("moves a Want from another city on request", async () => {
  const app = await renderWishList({ prepare: storeSeagullVote({ cityId: "almaty" }) });
  await screen.findByText("Your vote: Almaty");

  await app.user.press(screen.getByRole("button", { name: "Move my vote for The Seagull here" }));

  await waitFor(() => expect(app.server.state.votes).toMatchObject([{ cityId: "aktau" }]));
});

it("shows the level instead of a button when the viewer has a ticket", async () => {
  await renderWishList({ prepare: storeSeagullVote({ level: "with_ticket", weight: 2 }) });

  await screen.findByText("With ticket");

  expect(screen.queryByRole("button", { name: /The Seagull here/ })).toBeNull();
});

it("opens Sign-in for a guest's wish", async () => {
  const app = await renderWishList({ signedIn: false });

  await app.user.press(await screen.findByRole("button", { name: SEAGULL_BUTTON }));

  expect(app.getRoute().name).toBe("SignIn");
});

it("uses the profile's city under All cities", async () => {
  await renderWishList({ cityId: "all" });

  expect(await screen.findByText("What should come to Almaty?")).toBeOnTheScreen();
});

it("asks a guest under All cities to choose a city", async () => {
  const app = await renderWishList({ cityId: "all", signedIn: false });

  await app.user.press(await screen.findByRole("button", { name: "Choose a city" }));

  expect(app.getRoute().name).toBe("CityPicker");
});

it("says so when every show already plays in the city", async () => {
  await renderWishList({
    cityId: "astana",
    prepare: ({ state }) => (state.shows = state.shows.filter(({ id }) => id !== "the-seagull")),
  });

  expect(await screen.findByText("Every show is already coming to Astana")).toBeOnTheScreen();
});

it("says so when the festival has no shows", async () => {
  await renderWishList({ prepare: ({ state }) => (state.shows = []) });

  expect(await screen.findByText("No shows to wish for yet")).toBeOnTheScreen();
});

it("disables wishes while offline", async () => {
  const app = await renderWishList();
  await screen.findByRole("button", { name: SEAGULL_BUTTON });

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: SEAGULL_BUTTON })).toBeDisabled();
});

it("offers a retry when loading fails", async () => {
  await renderWishList({
    prepare: (server) => server.override("GET /votes/totals", { status: 503 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
