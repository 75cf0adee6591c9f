import { createSupportThread } from "@dev/apiServer/fixtures/support";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

function renderThreads(threads) {
  return renderApp({
    route: "SupportThreads",
    signedIn: true,
    prepare: (server) => (server.state.supportThreads = threads),
  });
}

it.each([
  [{ status: "open" }, "Waiting for reply"],
  [{ status: "answered" }, "Answered"],
  [{ status: "answered", hasUnreadReply: true }, "New reply"],
  [{ status: "closed" }, "Closed"],
])("labels a thread with %j as %s", async (overrides, expectedLabel) => {
  await renderThreads([createSupportThread(overrides)]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("clears the unread mark after the thread is opened", async () => {
  const app = await renderThreads([
    createSupportThread({ status: "answered", hasUnreadReply: true }),
  ]);

  await app.user.press(await screen.findByRole("button", { name: /^Tickets, New reply/ }));
  await screen.findByLabelText("Your reply");
  await app.goBack();

  expect(await screen.findByRole("button", { name: /^Tickets, Answered/ })).toBeOnTheScreen();
});

it("opens a new request from the empty state", async () => {
  const app = await renderThreads([]);
  await screen.findByText("How can we help?");

  await app.user.press(screen.getByRole("button", { name: "New request" }));

  expect(app.getRoute().name).toBe("NewSupportThread");
});

it("offers a retry when the list fails to load", async () => {
  await renderApp({
    route: "SupportThreads",
    signedIn: true,
    prepare: (server) => server.override("GET /support/threads", { status: 500 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
  await renderApp({ route: "SupportThreads" });

  expect(await screen.findByText("Sign in to contact us")).toBeOnTheScreen();
});
