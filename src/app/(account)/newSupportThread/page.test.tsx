import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const CREATE_ROUTE = "POST /support/threads";
const TEXT = "When will the money arrive?";

async function renderForm({ text = TEXT, ...options } = {}) {
  const [{ orderId, order, performance }] = createTickets();
  const app = await renderApp({
    route: "NewSupportThread",
    params: { topic: "refund" },
    signedIn: true,
    prepare: (server) =>
      server.override("GET /me/orders", {
        body: { items: [{ ...order, id: orderId, performance }] },
      }),
    ...options,
  });
  await app.user.paste(await screen.findByLabelText("Message"), text);
  return app;
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole("button", { name }));
}

async function waitForCreatedThreads(app) {
  await waitFor(() => expect(app.getRoute().name).toBe("SupportThread"));
  return app.server.state.supportThreads;
}

it("sends the chosen topic, order and message, then opens the thread", async () => {
  const app = await renderForm({ params: undefined });

  await pressButton(app, "Order status");
  await pressButton(app, "Choose an order");
  await app.user.press(await screen.findByRole("radio", { name: /^Kyz Zhibek/ }));
  await pressButton(app, "Send");

  expect(await waitForCreatedThreads(app)).toMatchObject([
    { topic: "order_status", orderId: "order-1", messages: [{ text: TEXT }] },
  ]);
});

it("takes the topic and the order from the route", async () => {
  const app = await renderForm({ params: { topic: "refund", orderId: "order-1" } });
  await screen.findByText(/Order 4821-0937-5512/);

  await pressButton(app, "Send");

  expect(await waitForCreatedThreads(app)).toMatchObject([{ topic: "refund", orderId: "order-1" }]);
});

it("shows each order's status in the picker", async () => {
  const app = await renderForm();

  await pressButton(app, "Choose an order");

  expect(await screen.findByRole("radio", { name: /Paid · / })).toBeOnTheScreen();
});

it("names each missing field", async () => {
  const app = await renderForm({ params: undefined, text: "  " });

  await pressButton(app, "Send");

  expect(await screen.findByText("Choose a topic.")).toBeOnTheScreen();
  expect(screen.getByText("Write your message.")).toBeOnTheScreen();
});

it("rejects a message of 2,001 characters", async () => {
  const app = await renderForm({ text: "a".repeat(2001) });

  await pressButton(app, "Send");

  expect(await screen.findByText("Shorten your message to send it.")).toBeOnTheScreen();
  expect(app.server.getRequests(CREATE_ROUTE)).toEqual([]);
});

it("retries a failed send with the same id", async () => {
  const app = await renderForm();
  const restoreRoute = app.server.override(CREATE_ROUTE, { status: 500 });
  await pressButton(app, "Send");
  await screen.findByText(/^Something went wrong/);

  restoreRoute();
  await pressButton(app, "Send");

  const [failedRequest] = app.server.getRequests(CREATE_ROUTE);
  expect(await waitForCreatedThreads(app)).toMatchObject([{ id: failedRequest.body.id }]);
});

it("sends a guest's request once after sign-in", async () => {
  const app = await renderForm({ signedIn: false });

  await pressButton(app, "Send");
  await completeSignIn(app);

  expect(await waitForCreatedThreads(app)).toMatchObject([{ messages: [{ text: TEXT }] }]);
});

it("asks before leaving with a message", async () => {
  const app = await renderForm();

  await app.goBack();

  expect(await screen.findByText("Discard your message?")).toBeOnTheScreen();
});

it("disables Send while offline", async () => {
  const app = await renderForm();

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
