import { createErrorResponse } from "@dev/apiServer/route";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

const HINT = "Allow in system settings";

function renderPage({ permission = "granted", signedIn = true } = {}) {
  return renderApp({
    route: "NotificationSettings",
    signedIn,
    prepare: (_server, { pushService }) => (pushService.state.permission = permission),
  });
}

async function pressToggle(app, name) {
  await app.user.press(await screen.findByRole("switch", { name }));
}

describe("topics", () => {
  it("has five toggles", async () => {
    await renderPage();

    expect(await screen.findAllByRole("switch")).toHaveLength(5);
  });

  it("saves quick successive changes and passes them to the push service", async () => {
    const app = await renderPage();
    const expectedTopics = ["ticket_reminders", "support_replies", "post_show_prompts"];

    await pressToggle(app, "Award results");
    await screen.findByRole("switch", { name: "Award results", checked: false });
    await pressToggle(app, "New shows in my city");

    await waitFor(() => expect(app.services.pushService.state.topics).toEqual(expectedTopics));
    expect(app.server.state.profile.notifyTopics).toEqual(expectedTopics);
  });

  it("reverts a toggle and says why when the save fails", async () => {
    const app = await renderPage();
    app.server.override("PATCH /me", createErrorResponse(500, "internal_error", "Not saved."));

    await pressToggle(app, "Award results");

    expect(await screen.findByText("Not saved.")).toBeOnTheScreen();
    expect(
      await screen.findByRole("switch", { name: "Award results", checked: true }),
    ).toBeOnTheScreen();
  });

  it("disables the toggles offline", async () => {
    const app = await renderPage();
    await screen.findAllByRole("switch");

    await app.setOnline(false);

    expect(screen.getByRole("switch", { name: "Award results" })).toBeDisabled();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it("loads after a retry", async () => {
    let restoreRoute;
    const app = await renderApp({
      route: "NotificationSettings",
      signedIn: true,
      prepare: (server) => (restoreRoute = server.override("GET /me", { status: 500 })),
    });
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    restoreRoute();

    await app.user.press(retryButton);

    expect(await screen.findAllByRole("switch")).toHaveLength(5);
  });

  it("asks a guest to sign in", async () => {
    await renderPage({ signedIn: false });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("permission", () => {
  it("opens the system settings when it is denied", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const app = await renderPage({ permission: "denied" });

    await app.user.press(await screen.findByRole("button", { name: HINT }));

    expect(openSettings).toHaveBeenCalled();
  });

  it("is checked again on return to the foreground", async () => {
    const app = await renderPage({ permission: "denied" });
    await screen.findByText(HINT);
    await app.setAppState("background");
    app.services.pushService.state.permission = "granted";

    await app.setAppState("active");

    await waitFor(() => expect(screen.queryByText(HINT)).not.toBeOnTheScreen());
  });

  it("is not requested until the viewer asks", async () => {
    const app = await renderPage({ permission: "undetermined" });

    await screen.findByText("Turn on notifications");

    expect(app.services.pushService.state.requestCount).toBe(0);
  });

  it("hides the prompt once it is granted", async () => {
    const app = await renderPage({ permission: "undetermined" });

    await app.user.press(await screen.findByRole("button", { name: "Turn on notifications" }));

    await waitFor(() => expect(screen.queryByText("Turn on notifications")).not.toBeOnTheScreen());
  });

  it("shows the hint once the request is declined", async () => {
    const app = await renderPage({ permission: "undetermined" });
    app.services.pushService.state.requestResult = "denied";

    await app.user.press(await screen.findByRole("button", { name: "Turn on notifications" }));

    expect(await screen.findByText(HINT)).toBeOnTheScreen();
  });
});
