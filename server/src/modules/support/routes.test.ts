import { expect, it } from "vitest";
import { createSupportThread } from "../../../test/community.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { createId } from "../../lib/ids.ts";

it("opens a thread with its first message", async () => {
  const app = await createTestApp();
  const text = "Сәлеметсіз бе! Билетім қайда? 🎭";
  const { viewer } = await createSupportThread(app, { topic: "refund", text });

  expect((await app.request(viewer).get("/support/threads")).body.items).toMatchObject([
    { topic: "refund", status: "open", orderId: null, messages: [{ from: "user", text }] },
  ]);
});

it("describes the linked order in the venue's time", async () => {
  const app = await createTestApp();
  const { viewer, order } = await createPaidOrder(app);
  const { thread } = await createSupportThread(app, { viewer, orderId: order.id });
  expect(thread.order).toMatchObject({
    number: order.number,
    kind: "purchase",
    status: "paid",
    showTitle: "Kyz Zhibek",
    startsAt: "2027-03-11T15:00:00+05:00",
  });
});

it("returns 404 for another viewer's order", async () => {
  const app = await createTestApp();
  const { order } = await createPaidOrder(app);
  const body = { id: createId(), topic: "refund", orderId: order.id, text: "Hello" };
  const response = await app
    .request(await createViewer(app))
    .post("/support/threads")
    .send(body);
  expect(response.status).toBe(404);
});

it("returns 404 for another viewer's thread", async () => {
  const app = await createTestApp();
  const { thread } = await createSupportThread(app);
  const otherViewer = app.request(await createViewer(app));
  const path = `/support/threads/${thread.id}`;

  await otherViewer.get(path).expect(404);
  await otherViewer.post(`${path}/read`).expect(404);
  await otherViewer.post(`${path}/messages`).send({ id: createId(), text: "Hello" }).expect(404);
  expect((await otherViewer.get("/support/threads")).body.items).toEqual([]);
});

it("returns the stored thread to a retry", async () => {
  const app = await createTestApp();
  const { viewer, thread } = await createSupportThread(app);
  expect((await createSupportThread(app, { viewer, id: thread.id })).thread).toEqual(thread);
});

it("returns 409 for the id of another viewer's thread", async () => {
  const app = await createTestApp();
  const { thread } = await createSupportThread(app);
  const body = { id: thread.id, topic: "ticket", text: "Hello" };
  const response = await app
    .request(await createViewer(app))
    .post("/support/threads")
    .send(body);
  expect(response.status).toBe(409);
});

it("stores a repeated reply once", async () => {
  const app = await createTestApp();
  const { viewer, thread } = await createSupportThread(app);
  const message = { id: createId(), text: "Any news?" };
  const sendReply = () =>
    app.request(viewer).post(`/support/threads/${thread.id}/messages`).send(message).expect(201);

  const responses = await Promise.all([sendReply(), sendReply()]);

  expect(responses.map(({ body }) => body.messages.length)).toEqual([2, 2]);
});

it("keeps the order of messages written in one millisecond", async () => {
  const app = await createTestApp();
  const { viewer, thread } = await createSupportThread(app, { text: "First" });
  const message = { id: "00000000-0000-4000-8000-000000000000", text: "Second" };
  const response = await app
    .request(viewer)
    .post(`/support/threads/${thread.id}/messages`)
    .send(message);
  expect(response.body.messages).toMatchObject([{ text: "First" }, { text: "Second" }]);
});

it.each([
  [2000, 201],
  [2001, 400],
  [0, 400],
])("responds to %i characters with %i", async (length, expectedStatus) => {
  const app = await createTestApp();
  const body = { id: createId(), topic: "ticket", text: "🎭".repeat(length) };
  const response = await app
    .request(await createViewer(app))
    .post("/support/threads")
    .send(body);
  expect(response.status).toBe(expectedStatus);
});

it("accepts 20 messages an hour", async () => {
  const app = await createTestApp();
  const { viewer, thread } = await createSupportThread(app);
  const sendReply = () =>
    app
      .request(viewer)
      .post(`/support/threads/${thread.id}/messages`)
      .send({ id: createId(), text: "Any news?" });

  const responses = await Promise.all(Array.from({ length: 20 }, sendReply));

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(201), 429]);
  app.clock.advance(3_600_000);
  await sendReply().expect(201);
});
