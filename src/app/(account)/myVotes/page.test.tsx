import { createVote } from "@dev/apiServer/fixtures/votes";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

function renderMyVotes(votes) {
  return renderApp({
    route: "MyVotes",
    signedIn: true,
    prepare: (server) => (server.state.votes = votes),
  });
}

it("shows a vote's level, weight, city and date", async () => {
  await renderMyVotes([createVote({ level: "attended", weight: 3, cityId: "astana" })]);

  expect(await screen.findByText("Attended ×3")).toBeOnTheScreen();
  expect(screen.getByText("Astana 5 December 2026")).toBeOnTheScreen();
});

it("opens the show of a vote", async () => {
  const app = await renderMyVotes([createVote()]);

  await app.user.press(await screen.findByText("Want ×1"));

  expect(app.getRoute()).toEqual({ name: "Show", params: { showId: "kyz-zhibek" } });
});

it("leads to the playbill when there are no votes", async () => {
  const app = await renderMyVotes([]);

  await app.user.press(await screen.findByRole("button", { name: "Open the playbill" }));

  expect(app.getRoute().name).toBe("Playbill");
});

it("asks a guest to sign in", async () => {
  await renderApp({ route: "MyVotes" });

  expect(await screen.findByText("Sign in to see your votes")).toBeOnTheScreen();
});

it("offers a retry when loading fails", async () => {
  await renderApp({
    route: "MyVotes",
    signedIn: true,
    prepare: (server) => server.override("GET /me/votes", { status: 503 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
