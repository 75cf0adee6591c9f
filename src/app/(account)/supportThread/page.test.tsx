import { createSupportMessage, createSupportThread } from "@dev/apiServer/fixtures/support";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

async function renderThread(overrides = {}) {
  const thread = createSupportThread(overrides);
  const app = await renderApp({
    route: "SupportThread",
    params: { threadId: thread.id },
    signedIn: true,
    prepare: (server) => server.state.supportThreads.push(thread),
  });
  await screen.findByLabelText("Your reply");
  return { app, thread };
}

async function sendReply(app, text) {
  await app.user.paste(screen.getByLabelText("Your reply"), text);
  await app.user.press(screen.getByRole("button", { name: "Send" }));
}

it("shows the linked order in the venue's time", async () => {
  await renderThread({
    order: {
      number: "4821-0937-5512",
      showTitle: "Abai",
      cityName: "Bishkek",
      startsAt: "2027-03-06T19:00:00+06:00",
    },
  });

  expect(screen.getByText("Order 4821-0937-5512")).toBeOnTheScreen();
  expect(screen.getByText("Sat 6 March, 19:00 · Bishkek")).toBeOnTheScreen();
});

it("shows a staff reply that arrives while it is open, and marks it read", async () => {
  const { thread } = await renderThread();

  thread.messages.push(createSupportMessage({ from: "staff", text: "No, the QR code is enough." }));
  thread.hasUnreadReply = true;

  expect(await screen.findByText("No, the QR code is enough.")).toBeOnTheScreen();
  await waitFor(() => expect(thread.hasUnreadReply).toBe(false));
});

it("reopens a closed thread with a reply", async () => {
  const { app } = await renderThread({ status: "closed" });
  expect(screen.getByText("This request is closed. Write again to reopen it.")).toBeOnTheScreen();

  await sendReply(app, "One more question");

  expect(await screen.findByText("One more question")).toBeOnTheScreen();
  expect(screen.getByText("Waiting for reply")).toBeOnTheScreen();
});

it("keeps the text after a failed reply", async () => {
  const { app } = await renderThread();
  app.server.override("POST /support/threads/:id/messages", { status: 500 });

  await sendReply(app, "Any news?");

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("Any news?");
});

it("opens from the stored list while offline", async () => {
  const thread = createSupportThread();
  const app = await renderApp({
    route: "SupportThreads",
    signedIn: true,
    prepare: (server) => server.state.supportThreads.push(thread),
  });
  await screen.findByText("Waiting for reply");

  await app.restart({ offline: true, route: "SupportThread", params: { threadId: thread.id } });

  expect(await screen.findByText("Do I need to print my ticket?")).toBeOnTheScreen();
});

it("shows an error without a composer for an unknown thread", async () => {
  await renderApp({ route: "SupportThread", params: { threadId: "unknown" }, signedIn: true });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your reply")).toBeNull();
});
