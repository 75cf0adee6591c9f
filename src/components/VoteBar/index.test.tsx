import { createVote } from "@dev/apiServer/fixtures/votes";
import { createErrorResponse } from "@dev/apiServer/route";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor, within } from "@testing-library/react-native";

async function renderShow(options = {}) {
  const app = await renderApp({
    route: "Show",
    params: { showId: "kyz-zhibek" },
    signedIn: true,
    ...options,
  });
  await screen.findByRole("button", { name: "Want", busy: false });
  return app;
}

function storeVote(overrides = {}) {
  return (server) => server.state.votes.push(createVote(overrides));
}

function pressLevel(app, name) {
  return app.user.press(screen.getByRole("button", { name }));
}

function findCurrentLevel(name) {
  return screen.findByRole("button", { name, selected: true, busy: false });
}

function listSentVotes(app) {
  return app.server.getRequests("PUT /votes").map(({ body }) => body);
}

it("casts a Want in the chosen city", async () => {
  const app = await renderShow({ cityId: "astana" });

  await pressLevel(app, "Want");

  expect(await findCurrentLevel("Want")).toBeOnTheScreen();
  expect(listSentVotes(app)).toEqual([{ showId: "kyz-zhibek", cityId: "astana" }]);
});

it.each([
  ["want", "Want", "Your vote counts ×1. A ticket makes it ×2."],
  ["with_ticket", "With ticket", "Your vote counts ×2. Attending makes it ×3."],
  ["attended", "Attended", "Your vote counts ×3, the most it can."],
])("highlights the %s level and explains its weight", async (level, label, hint) => {
  await renderShow({ prepare: storeVote({ level }) });

  expect(await findCurrentLevel(label)).toBeOnTheScreen();
  expect(screen.getByText(hint)).toBeOnTheScreen();
});

it("explains a locked level instead of setting it", async () => {
  const app = await renderShow();

  await pressLevel(app, "Attended");

  expect(screen.getByText(/Once your ticket is scanned/)).toBeOnTheScreen();
  expect(listSentVotes(app)).toEqual([]);
});

it.each([
  ["Want", "want"],
  ["Withdraw my vote", "attended"],
])("withdraws with the %s button at the %s level", async (name, level) => {
  const app = await renderShow({ prepare: storeVote({ level }) });
  await screen.findByText("Withdraw");

  await pressLevel(app, name);

  expect(await screen.findByText("Tap Want to vote for this show.")).toBeOnTheScreen();
  expect(app.server.state.votes).toEqual([]);
});

it("casts a guest's Want once after sign-in", async () => {
  const app = await renderShow({ signedIn: false });

  await pressLevel(app, "Want");
  await completeSignIn(app);

  expect(await findCurrentLevel("Want")).toBeOnTheScreen();
  expect(listSentVotes(app)).toHaveLength(1);
});

it("uses the profile's city under All cities", async () => {
  const app = await renderShow({
    cityId: "all",
    prepare: (server) => (server.state.profile.cityId = "shymkent"),
  });

  await pressLevel(app, "Want");

  await findCurrentLevel("Want");
  expect(listSentVotes(app)).toMatchObject([{ cityId: "shymkent" }]);
});

describe("under All cities without a profile city", () => {
  const options = { cityId: "all", prepare: (server) => (server.state.profile.cityId = null) };

  it("asks for a city and votes there", async () => {
    const app = await renderShow(options);

    await pressLevel(app, "Want");
    await app.user.press(await screen.findByRole("radio", { name: /Aktau/ }));

    await findCurrentLevel("Want");
    expect(listSentVotes(app)).toMatchObject([{ cityId: "aktau" }]);
  });

  it("casts no vote when the question is closed", async () => {
    const app = await renderShow(options);
    await pressLevel(app, "Want");
    await waitFor(() => expect(app.getRoute().name).toBe("CityPicker"));

    await app.goBack();

    expect(app.getRoute().name).toBe("Show");
    expect(listSentVotes(app)).toEqual([]);
  });
});

it("disables voting while offline", async () => {
  const app = await renderShow();

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Want" })).toBeDisabled();
  expect(within(screen.getByLabelText("Your vote")).getByText("You're offline")).toBeOnTheScreen();
});

it("shows the server's message when the vote is rejected", async () => {
  const response = createErrorResponse(404, "not_found", "We couldn't find that.");
  const app = await renderShow({ prepare: (server) => server.override("PUT /votes", response) });

  await pressLevel(app, "Want");

  expect(await screen.findByText("We couldn't find that.")).toBeOnTheScreen();
});

it("shows a raised level on return from the background", async () => {
  const app = await renderShow({ prepare: storeVote() });
  await findCurrentLevel("Want");
  await app.setAppState("background");
  app.server.state.votes = [createVote({ level: "attended", weight: 3 })];

  await app.setAppState("active");

  expect(await findCurrentLevel("Attended")).toBeOnTheScreen();
});
