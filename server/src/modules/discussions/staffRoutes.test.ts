import { expect, it } from "vitest";
import { createPost, getPostPage } from "../../../test/community.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff, createViewer } from "../../../test/factories.ts";
import { createPaidOrder, getTickets } from "../../../test/purchases.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { createId } from "../../lib/ids.ts";

async function createReportedPost() {
  const app = await createTestApp();
  const { post, showId, viewer: author } = await createPost(app);
  await app
    .request(await createViewer(app))
    .post(`/posts/${post.id}/report`)
    .expect(204);
  const moderator = app.request(await createStaff(app, "support"));
  const listQueue = async (query: object) =>
    (await moderator.get("/staff/posts").query(query).expect(200)).body.items;
  return { app, post, showId, author, moderator, listQueue };
}

it("queues only reported posts, with their author and report count", async () => {
  const { app, post, author, listQueue } = await createReportedPost();
  await createPost(app);
  expect(await listQueue({ state: "reported" })).toMatchObject([
    { id: post.id, openReportCount: 1, author: { email: author.email, isSuspended: false } },
  ]);
});

it("searches posts by text", async () => {
  const { app, listQueue } = await createReportedPost();
  const { post } = await createPost(app, { text: "Тамаша Қойылым" });
  expect(await listQueue({ q: "қойылым" })).toMatchObject([{ id: post.id }]);
});

it("hides a post from viewers and moves it out of the queue", async () => {
  const { app, post, showId, moderator, listQueue } = await createReportedPost();
  await moderator.post(`/staff/posts/${post.id}/hide`).expect(204);

  expect(await getPostPage(app, showId)).toMatchObject({ items: [], total: 0 });
  expect(await listQueue({ state: "reported" })).toEqual([]);
  expect(await listQueue({ state: "hidden" })).toHaveLength(1);
});

it("restores a hidden post", async () => {
  const { app, post, showId, moderator } = await createReportedPost();
  await moderator.post(`/staff/posts/${post.id}/hide`).expect(204);
  await moderator.post(`/staff/posts/${post.id}/restore`).expect(204);
  expect((await getPostPage(app, showId)).items).toHaveLength(1);
});

it("dismisses reports and keeps the post", async () => {
  const { app, post, showId, moderator, listQueue } = await createReportedPost();
  await moderator.post(`/staff/posts/${post.id}/dismiss-reports`).expect(204);
  expect(await listQueue({ state: "reported" })).toEqual([]);
  expect((await getPostPage(app, showId)).items).toHaveLength(1);
});

it("rejects a suspended viewer's post and keeps their tickets", async () => {
  const { app, showId, moderator } = await createReportedPost();
  const { viewer } = await createPaidOrder(app);
  await moderator.put(`/staff/posting-suspensions/${viewer.userId}`).expect(204);

  const response = await app
    .request(viewer)
    .post(`/shows/${showId}/posts`)
    .send({ id: createId(), text: "Hello" });

  expect(response).toMatchObject({ status: 403, body: { code: "posting_suspended" } });
  expect(await getTickets(app, viewer)).toMatchObject([{ status: "valid" }]);
});

it("lists suspended viewers", async () => {
  const { author, moderator } = await createReportedPost();
  await moderator.put(`/staff/posting-suspensions/${author.userId}`).expect(204);
  const response = await moderator.get("/staff/posting-suspensions").query({ q: author.email });
  expect(response.body).toMatchObject({ items: [{ id: author.userId }], total: 1 });
});

it("accepts posts again after posting is resumed", async () => {
  const { app, moderator } = await createReportedPost();
  const viewer = await createViewer(app);
  await moderator.put(`/staff/posting-suspensions/${viewer.userId}`).expect(204);
  await moderator.delete(`/staff/posting-suspensions/${viewer.userId}`).expect(204);
  expect((await createPost(app, { viewer })).post.isOwn).toBe(true);
});

it("audits each action with ids only", async () => {
  const { app, post, author, moderator } = await createReportedPost();
  for (const action of ["dismiss-reports", "hide", "restore"]) {
    await moderator.post(`/staff/posts/${post.id}/${action}`).expect(204);
  }
  await moderator.put(`/staff/posting-suspensions/${author.userId}`).expect(204);
  await moderator.delete(`/staff/posting-suspensions/${author.userId}`).expect(204);

  const entries = await app.db.select().from(auditEntries).orderBy(auditEntries.id);

  expect(entries.map(({ action, entityId, details }) => [action, entityId, details])).toEqual([
    ["post.dismiss_reports", post.id, { reportCount: 1 }],
    ["post.hide", post.id, {}],
    ["post.restore", post.id, {}],
    ["viewer.suspend_posting", author.userId, {}],
    ["viewer.resume_posting", author.userId, {}],
  ]);
});

it.each(["box_office", "scanner"] as const)("returns 403 to the %s role", async (role) => {
  const app = await createTestApp();
  expect((await app.request(await createStaff(app, role)).get("/staff/posts")).status).toBe(403);
});
