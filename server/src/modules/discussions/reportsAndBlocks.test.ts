import { expect, it } from "vitest";
import { createPost, getPostPage } from "../../../test/community.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";
import { postReports } from "../../db/schema/discussions.ts";

async function createBlock() {
  const app = await createTestApp();
  const author = await createViewer(app, { displayName: "Aida" });
  const { post, showId } = await createPost(app, { viewer: author });
  const viewer = await createViewer(app);
  await app.request(viewer).post(`/posts/${post.id}/block-author`).expect(204);
  const [block] = (await app.request(viewer).get("/me/author-blocks").expect(200)).body.items;
  return { app, author, viewer, post, showId, block };
}

it("stores one report per viewer and post, and keeps the post visible", async () => {
  const app = await createTestApp();
  const { post, showId } = await createPost(app);
  const reporter = await createViewer(app);

  await app.request(reporter).post(`/posts/${post.id}/report`).expect(204);
  await app.request(reporter).post(`/posts/${post.id}/report`).expect(204);

  expect(await app.db.$count(postReports)).toBe(1);
  expect((await getPostPage(app, showId)).total).toBe(1);
});

it.each(["report", "block-author"])("returns 409 for %s on an own post", async (action) => {
  const app = await createTestApp();
  const { post, viewer } = await createPost(app);
  expect((await app.request(viewer).post(`/posts/${post.id}/${action}`)).status).toBe(409);
});

it("omits a blocked author's later posts in any show", async () => {
  const { app, author, viewer } = await createBlock();
  app.clock.advance(30_000);
  const { showId } = await createPost(app, { viewer: author });
  await createPost(app, { showId, text: "From another author" });

  expect(await getPostPage(app, showId, { viewer })).toMatchObject({
    items: [{ text: "From another author" }],
    total: 1,
  });
});

it("keeps a blocked author's posts for other viewers", async () => {
  const { app, showId } = await createBlock();
  const otherViewer = await createViewer(app);
  expect((await getPostPage(app, showId, { viewer: otherViewer })).items).toHaveLength(1);
});

it("lists a block without the name or id of an anonymous author", async () => {
  const { author, post, block } = await createBlock();
  expect(block).toMatchObject({ authorLabel: "Viewer", postText: post.text });
  expect(JSON.stringify(block)).not.toMatch(new RegExp(`Aida|${author.userId}`));
});

it("keeps a block after its post is deleted", async () => {
  const { app, author, viewer, post } = await createBlock();
  await app.request(author).delete(`/posts/${post.id}`).expect(204);
  const response = await app.request(viewer).get("/me/author-blocks");
  expect(response.body.items).toMatchObject([{ postText: null }]);
});

it("shows the posts again after unblocking", async () => {
  const { app, viewer, showId, block } = await createBlock();
  await app.request(viewer).delete(`/me/author-blocks/${block.id}`).expect(204);
  expect((await getPostPage(app, showId, { viewer })).items).toHaveLength(1);
});

it("does not let another viewer remove a block", async () => {
  const { app, author, viewer, showId, block } = await createBlock();
  await app.request(author).delete(`/me/author-blocks/${block.id}`);
  expect((await getPostPage(app, showId, { viewer })).items).toEqual([]);
});
