import { createNotification } from "@dev/apiServer/fixtures/notifications";
import { createPrompts } from "@dev/apiServer/fixtures/rewards";
import { createSupportThread } from "@dev/apiServer/fixtures/support";
import { createVote } from "@dev/apiServer/fixtures/votes";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

async function renderCabinet(state = {}) {
  const app = await renderApp({
    route: "Cabinet",
    signedIn: true,
    prepare: (server) => {
      Object.assign(server.state, state);
      server.state.profile.points = 85;
    },
  });
  await screen.findByText("85 points");
  return app;
}

describe("for a guest", () => {
  it("shows the cabinet after sign-in", async () => {
    const app = await renderApp({ route: "Cabinet" });

    await app.user.press(await screen.findByRole("button", { name: "Sign in" }));
    await completeSignIn(app);

    expect(await screen.findByText("0 points")).toBeOnTheScreen();
  });

  it("opens Viewer settings", async () => {
    const app = await renderApp({ route: "Cabinet" });

    await app.user.press(await screen.findByRole("button", { name: "Viewer settings" }));

    expect(app.getRoute().name).toBe("Settings");
  });
});

it.each([
  ["History", "PointsHistory"],
  ["My votes", "MyVotes"],
  ["Support", "SupportThreads"],
  ["Notification settings", "NotificationSettings"],
  ["Viewer settings", "Settings"],
  ["Notifications", "Notifications"],
])("opens a screen from %s", async (name, expectedRoute) => {
  const app = await renderCabinet();

  await app.user.press(screen.getByRole("button", { name }));

  expect(app.getRoute().name).toBe(expectedRoute);
});

it("shows earned badges and the progress of the others", async () => {
  await renderCabinet({
    badges: [
      { id: "first_ticket", progress: 1, goal: 1, isEarned: true },
      { id: "globetrotter", progress: 2, goal: 3, isEarned: false },
    ],
  });

  expect(screen.getByRole("button", { name: "First ticket, Earned" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Globetrotter, 2 of 3 cities" })).toBeOnTheScreen();
});

it("explains how to earn a badge", async () => {
  const app = await renderCabinet();

  await app.user.press(screen.getByRole("button", { name: /^Critic/ }));

  expect(screen.getByText("Write 10 posts in show discussions.")).toBeOnTheScreen();
});

it("lists a winner that the viewer voted for", async () => {
  await renderCabinet({
    viewerAwards: [
      { seasonId: "2026", seasonTitle: "Season 2026", showId: "abai", showTitle: "Abai" },
    ],
  });

  expect(screen.getByText("Season 2026 · You voted for the winner")).toBeOnTheScreen();
});

it("counts unread support replies", async () => {
  await renderCabinet({ supportThreads: [createSupportThread({ hasUnreadReply: true })] });

  expect(await screen.findByRole("button", { name: "Support, 1 reply" })).toBeOnTheScreen();
});

it("announces unread notifications on the bell", async () => {
  await renderCabinet({ notifications: [createNotification()] });

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});

describe("post-show prompts", () => {
  const createState = () => ({
    prompts: createPrompts(),
    votes: [createVote({ level: "attended", weight: 3 })],
  });

  it.each([
    ["How was Kyz Zhibek? Your vote now counts ×3.", "Show"],
    ["Share your impression", "Discussion"],
  ])("opens the show's screen from %s", async (name, expectedRoute) => {
    const app = await renderCabinet(createState());

    await app.user.press(screen.getByRole("button", { name }));

    expect(app.getRoute()).toEqual({ name: expectedRoute, params: { showId: "kyz-zhibek" } });
  });

  it("invites a vote when it was withdrawn", async () => {
    await renderCabinet({ prompts: createPrompts() });

    expect(screen.getByText("Vote for it and your vote counts ×3.")).toBeOnTheScreen();
  });

  it("dismisses both prompts of a show at once", async () => {
    const app = await renderCabinet(createState());

    await app.user.press(screen.getByRole("button", { name: /^Dismiss/ }));

    await waitFor(() => expect(screen.queryByText("How was Kyz Zhibek?")).not.toBeOnTheScreen());
    expect(app.server.state.prompts).toEqual([]);
  });
});

it("refreshes on return from the background", async () => {
  const app = await renderCabinet();
  await app.setAppState("background");
  app.server.state.profile.points = 115;

  await app.setAppState("active");

  expect(await screen.findByText("115 points")).toBeOnTheScreen();
});

it("refreshes when the tab regains focus", async () => {
  const app = await renderCabinet();
  await app.navigate("Award");
  app.server.state.profile.points = 115;

  await app.navigate("Cabinet");

  expect(await screen.findByText("115 points")).toBeOnTheScreen();
});

it("shows the stored points after an offline start", async () => {
  const app = await renderCabinet();

  await app.restart({ offline: true, route: "Cabinet" });

  expect(await screen.findByText("85 points")).toBeOnTheScreen();
});

it("keeps Viewer settings reachable when loading fails", async () => {
  await renderApp({
    route: "Cabinet",
    signedIn: true,
    prepare: (server) => server.override("GET /me/badges", { status: 503 }),
  });

  await screen.findByRole("button", { name: "Try again" });
  expect(screen.getByRole("button", { name: "Viewer settings" })).toBeOnTheScreen();
});
