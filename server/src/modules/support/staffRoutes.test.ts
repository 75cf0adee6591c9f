import { expect, it } from "vitest";
import { createSupportThread } from "../../../test/community.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff, createViewer } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { createId } from "../../lib/ids.ts";

const REPLY_TEXT = "Билетіңіз дайын 🎭";

async function createAnsweredThread(profile: Parameters<typeof createViewer>[1] = {}) {
  const app = await createTestApp();
  const { viewer, thread } = await createSupportThread(app, {
    viewer: await createViewer(app, profile),
  });
  const staff = app.request(await createStaff(app, "support"));
  const staffPath = `/staff/support-threads/${thread.id}`;
  const reply = { id: createId(), text: REPLY_TEXT };
  await staff.post(`${staffPath}/messages`).send(reply).expect(201);
  const viewerPath = `/support/threads/${thread.id}`;
  return { app, viewer, thread, staff, reply, staffPath, viewerPath };
}

it("marks a thread answered and unread after a staff reply", async () => {
  const { app, viewer, viewerPath } = await createAnsweredThread();
  expect((await app.request(viewer).get(viewerPath)).body).toMatchObject({
    status: "answered",
    hasUnreadReply: true,
    messages: [{ from: "user" }, { from: "staff", text: REPLY_TEXT }],
  });
});

it("shows the staff member's name to staff only", async () => {
  const { app, viewer, staff, staffPath, viewerPath } = await createAnsweredThread();
  expect((await staff.get(staffPath)).body.messages[1].staffName).toBe("Staff");
  expect((await app.request(viewer).get(viewerPath)).body.messages[1]).not.toHaveProperty(
    "staffName",
  );
});

it("clears the unread mark when the viewer reads the thread", async () => {
  const { app, viewer, viewerPath } = await createAnsweredThread();
  const response = await app.request(viewer).post(`${viewerPath}/read`).expect(200);
  expect(response.body).toMatchObject({ status: "answered", hasUnreadReply: false });
});

it("notifies and e-mails the viewer once, also when the reply is retried", async () => {
  const { app, viewer, thread, staff, staffPath, reply } = await createAnsweredThread({
    locale: "kk",
  });
  await staff.post(`${staffPath}/messages`).send(reply).expect(201);
  await app.runBackgroundWork();

  expect(await app.db.select().from(notifications)).toMatchObject([
    { topic: "support_replies", target: { screen: "support_thread", id: thread.id } },
  ]);
  expect(app.emails).toMatchObject([
    {
      to: viewer.email,
      subject: "Фестиваль командасы жауап берді",
      html: expect.stringContaining(REPLY_TEXT),
    },
  ]);
});

it("neither notifies nor e-mails a viewer who turned the topic off", async () => {
  const { app } = await createAnsweredThread({ notifyTopics: [] });
  await app.runBackgroundWork();
  expect(await app.db.$count(notifications)).toBe(0);
  expect(app.emails).toEqual([]);
});

it("reopens an answered thread when the viewer replies", async () => {
  const { app, viewer, viewerPath } = await createAnsweredThread();
  const response = await app
    .request(viewer)
    .post(`${viewerPath}/messages`)
    .send({ id: createId(), text: "Thanks" });
  expect(response.body.status).toBe("open");
});

it("closes a thread until the viewer replies", async () => {
  const { app, viewer, staff, staffPath, viewerPath } = await createAnsweredThread();
  await staff.post(`${staffPath}/close`).expect(204);
  expect((await staff.get(staffPath)).body.status).toBe("closed");

  await app.request(viewer).post(`${viewerPath}/messages`).send({ id: createId(), text: "Wait" });
  expect((await staff.get(staffPath)).body.status).toBe("open");
});

it("audits a reply and a close with ids only", async () => {
  const { app, thread, staff, staffPath } = await createAnsweredThread();
  await staff.post(`${staffPath}/close`).expect(204);
  const entries = await app.db.select().from(auditEntries).orderBy(auditEntries.id);
  expect(entries.map(({ action, entityId, details }) => [action, entityId, details])).toEqual([
    ["thread.reply", thread.id, {}],
    ["thread.close", thread.id, {}],
  ]);
});

it.each(["status", "topic", "address", "orderNumber", "text"] as const)(
  "filters the inbox by %s",
  async (filterName) => {
    const { app, staff } = await createAnsweredThread();
    const { viewer, order } = await createPaidOrder(app);
    const { thread } = await createSupportThread(app, {
      viewer,
      topic: "refund",
      orderId: order.id,
      text: "100% please",
    });
    const queries = {
      status: { status: "open" },
      topic: { topic: "refund" },
      address: { q: viewer.email.toUpperCase() },
      orderNumber: { q: order.number },
      text: { q: "%" },
    };

    const response = await staff.get("/staff/support-threads").query(queries[filterName]);

    expect(response.body).toMatchObject({ items: [{ id: thread.id }], total: 1 });
  },
);

it.each(["box_office", "scanner"] as const)("returns 403 to the %s role", async (role) => {
  const app = await createTestApp();
  const response = await app.request(await createStaff(app, role)).get("/staff/support-threads");
  expect(response.status).toBe(403);
});
