import { createNotification } from "@dev/apiServer/fixtures/notifications";
import { renderApp } from "@dev/testing/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const TITLE = "A new show in Almaty";

function renderInbox(notifications = [createNotification()]) {
  return renderApp({
    route: "Notifications",
    signedIn: true,
    prepare: (server) => (server.state.notifications = notifications),
  });
}

it("tells unread notifications from read ones", async () => {
  await renderInbox([
    createNotification(),
    createNotification({ id: "old", title: "Old news", isRead: true }),
  ]);

  expect(await screen.findByRole("button", { name: /^Unread, A new show/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Old news/ })).toBeOnTheScreen();
  expect(screen.getByText("1 unread")).toBeOnTheScreen();
});

it("opens a notification's screen and shows it as read on return", async () => {
  const app = await renderInbox();

  await app.user.press(await screen.findByText(TITLE));
  expect(app.getRoute()).toEqual({ name: "Show", params: { showId: "kyz-zhibek" } });
  await app.goBack();

  expect(await screen.findByRole("button", { name: /^A new show/ })).toBeOnTheScreen();
});

it("marks all as read", async () => {
  const app = await renderInbox([createNotification(), createNotification({ id: "second" })]);

  await app.user.press(await screen.findByRole("button", { name: "Mark all as read" }));

  await waitFor(() => expect(screen.queryByText("2 unread")).not.toBeOnTheScreen());
  expect(app.server.state.notifications).toMatchObject([{ isRead: true }, { isRead: true }]);
});

it("requests the next page at the end of the list", async () => {
  const app = await renderInbox(
    Array.from({ length: 21 }, (_, index) => createNotification({ id: `n${index}` })),
  );

  fireEvent(await screen.findByText("21 unread"), "endReached");

  await waitFor(() =>
    expect(app.server.getRequests("GET /me/notifications").at(-1).query.cursor).toBe("20"),
  );
});

it("adds a message that arrives while it is open", async () => {
  const app = await renderInbox([]);
  await screen.findByText("No notifications yet");
  const notification = createNotification();
  app.server.state.notifications = [notification];

  await act(async () => app.services.pushService.emitMessage(notification));

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it("shows the stored inbox after an offline start", async () => {
  const app = await renderInbox();
  await screen.findByText(TITLE);

  await app.restart({ offline: true, route: "Notifications" });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Mark all as read" })).toBeDisabled();
});

it("offers a retry when loading fails", async () => {
  await renderApp({
    route: "Notifications",
    signedIn: true,
    prepare: (server) => server.override("GET /me/notifications", { status: 500 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
  await renderApp({ route: "Notifications" });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
