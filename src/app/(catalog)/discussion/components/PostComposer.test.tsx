import { createErrorResponse } from "@dev/apiServer/route";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const POST_ROUTE = "POST /shows/:id/posts";
const TEXT = "Керемет қойылым 🎭";

async function renderDraft(text = TEXT, options = {}) {
  const app = await renderApp({
    route: "Discussion",
    params: { showId: "kyz-zhibek" },
    signedIn: true,
    ...options,
  });
  await screen.findByText("2 posts");
  await app.user.paste(getInput(), text);
  return app;
}

function getInput() {
  return screen.getByLabelText("Your post");
}

function getSendButton() {
  return screen.getByRole("button", { name: "Send" });
}

function requireRules(server) {
  server.state.postingStatus.hasAcceptedRules = false;
}

it("adds the post to the thread and clears the input", async () => {
  const app = await renderDraft();

  await app.user.press(getSendButton());

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  await waitFor(() => expect(getInput()).toHaveDisplayValue(""));
});

it("sets no numberOfLines, which Android resets to 1 when the prop is removed", async () => {
  await renderDraft("");

  expect(getInput()).not.toHaveProp("numberOfLines");
});

it.each([
  ["501 characters", "a".repeat(501), "501/500"],
  ["only spaces", "   ", "0/500"],
])("disables Send for %s", async (_name, text, expectedCounter) => {
  await renderDraft(text);

  expect(await screen.findByText(expectedCounter)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it("enables Send for 500 emoji", async () => {
  await renderDraft("🎭".repeat(500));

  expect(await screen.findByText("500/500")).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

it("shows why a link was rejected and keeps the text", async () => {
  const app = await renderDraft("t.me/x");
  app.server.override(POST_ROUTE, createErrorResponse(400, "post_contains_link", "No links."));

  await app.user.press(getSendButton());

  expect(await screen.findByText("No links.")).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue("t.me/x");
});

it("counts down the cooldown with Send disabled", async () => {
  const app = await renderDraft();
  app.server.override(POST_ROUTE, {
    ...createErrorResponse(429, "post_cooldown", "Wait."),
    headers: { "Retry-After": "25" },
  });

  await app.user.press(getSendButton());

  expect(await screen.findByText(/^You can post again in 0:\d\d$/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it("retries a failed send with the same id", async () => {
  const app = await renderDraft();
  const restoreRoute = app.server.override(POST_ROUTE, { status: 500 });
  await app.user.press(getSendButton());
  await screen.findByText(/^Something went wrong/);

  restoreRoute();
  await app.user.press(getSendButton());

  await screen.findByText("3 posts");
  const [failedRequest, retry] = app.server.getRequests(POST_ROUTE);
  expect(failedRequest.body).toEqual({ id: expect.any(String), text: TEXT });
  expect(retry.body).toEqual(failedRequest.body);
});

it("posts after the rules are accepted", async () => {
  const app = await renderDraft(TEXT, { prepare: requireRules });

  await app.user.press(getSendButton());
  await app.user.press(await screen.findByRole("button", { name: "Accept and post" }));

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(app.server.state.postingStatus.hasAcceptedRules).toBe(true);
});

it("keeps the text unsent when the rules are dismissed", async () => {
  const app = await renderDraft(TEXT, { prepare: requireRules });

  await app.user.press(getSendButton());
  await app.user.press(await screen.findByRole("button", { name: "Close" }));

  expect(getInput()).toHaveDisplayValue(TEXT);
  expect(app.server.getRequests(POST_ROUTE)).toEqual([]);
});

it("sends a guest's post once after sign-in", async () => {
  const app = await renderDraft(TEXT, { signedIn: false });

  await app.user.press(getSendButton());
  await completeSignIn(app);

  await screen.findByText("3 posts");
  expect(app.server.getRequests(POST_ROUTE)).toMatchObject([{ body: { text: TEXT } }]);
});

it("replaces the input with a notice for a suspended viewer", async () => {
  await renderApp({
    route: "Discussion",
    params: { showId: "kyz-zhibek" },
    signedIn: true,
    prepare: (server) => (server.state.postingStatus.isSuspended = true),
  });

  expect(await screen.findByText(/has suspended your posting/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your post")).toBeNull();
});

it("disables Send while offline", async () => {
  const app = await renderDraft();

  await app.setOnline(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it.each([
  ["Keep writing", "Discussion"],
  ["Discard", "Playbill"],
])("asks before leaving with a draft, and %s leads to %s", async (buttonName, expectedRoute) => {
  const app = await renderDraft();

  await app.goBack();
  await app.user.press(await screen.findByRole("button", { name: buttonName }));

  await waitFor(() => expect(screen.queryByText("Discard your message?")).toBeNull());
  expect(app.getRoute().name).toBe(expectedRoute);
});
