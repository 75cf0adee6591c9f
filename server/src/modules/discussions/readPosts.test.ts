import { describe, expect, it } from "vitest";
import { createPost, getPostPage } from "../../../test/community.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createShow, createViewer } from "../../../test/factories.ts";
import { runTransaction } from "../../db/transaction.ts";
import { erasePostsOfViewer } from "./erasePosts.ts";

it("lists only the show's posts, newest first", async () => {
  const app = await createTestApp();
  const { showId } = await createPost(app, { text: "First" });
  app.clock.advance(1000);
  await createPost(app, { showId, text: "Second" });
  await createPost(app, { text: "Another show" });

  expect(await getPostPage(app, showId)).toMatchObject({
    items: [{ text: "Second" }, { text: "First" }],
    total: 2,
    nextCursor: null,
  });
});

it("pages through posts of one instant while a new one arrives", async () => {
  const app = await createTestApp();
  const { id: showId } = await createShow(app);
  const created = await Promise.all([1, 2, 3].map(() => createPost(app, { showId })));

  const firstPage = await getPostPage(app, showId, { limit: 2 });
  app.clock.advance(1000);
  await createPost(app, { showId });
  const lastPage = await getPostPage(app, showId, {
    limit: 2,
    cursor: String(firstPage.nextCursor),
  });

  const actualIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(actualIds.sort()).toEqual(created.map(({ post }) => post.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

it("returns 400 for a malformed cursor", async () => {
  const app = await createTestApp();
  const show = await createShow(app);
  expect((await app.request().get(`/shows/${show.id}/posts?cursor=x`)).status).toBe(400);
});

it("returns 404 for an unpublished show", async () => {
  const app = await createTestApp();
  const show = await createShow(app, { published: false });
  expect((await app.request().get(`/shows/${show.id}/posts`)).status).toBe(404);
});

it("marks a post as own only for its author", async () => {
  const app = await createTestApp();
  const { viewer, showId } = await createPost(app);
  const readers = [viewer, await createViewer(app), undefined];

  const pages = await Promise.all(
    readers.map((reader) => getPostPage(app, showId, { viewer: reader })),
  );

  expect(pages.map(({ items }) => items[0]?.isOwn)).toEqual([true, false, false]);
});

describe("author label", () => {
  it("reveals no name, address or userId by default", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app, { displayName: "Aida" });
    const { showId } = await createPost(app, { viewer });

    const page = await getPostPage(app, showId);

    expect(page.items).toMatchObject([{ authorLabel: "Viewer", authorKind: "anonymous" }]);
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`Aida|@|${viewer.userId}`));
  });

  it("follows showNameInPosts for an old post", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app, { displayName: "Aida" });
    const { showId } = await createPost(app, { viewer });

    await app.request(viewer).patch("/me").send({ showNameInPosts: true }).expect(200);

    expect((await getPostPage(app, showId)).items).toMatchObject([{ authorLabel: "Aida" }]);
  });

  it.each(["", "tickets.kz", "aida@example.kz", "Fuck you"])(
    "stays anonymous for the name %j",
    async (displayName) => {
      const app = await createTestApp();
      const viewer = await createViewer(app, { displayName, showNameInPosts: true });
      expect((await createPost(app, { viewer })).post.authorLabel).toBe("Viewer");
    },
  );

  it("is a placeholder without text after the author's posts are erased", async () => {
    const app = await createTestApp();
    const { viewer, showId } = await createPost(app);

    await runTransaction(app.db, (tx) => erasePostsOfViewer(tx, viewer.userId));

    expect((await getPostPage(app, showId)).items).toMatchObject([
      { authorLabel: "deleted viewer", authorKind: "deleted", text: "", isOwn: false },
    ]);
  });
});
