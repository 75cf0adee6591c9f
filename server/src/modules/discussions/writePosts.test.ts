import { describe, expect, it } from "vitest";
import { createPost, getPostPage } from "../../../test/community.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createShow, createViewer } from "../../../test/factories.ts";
import { createId } from "../../lib/ids.ts";

async function createPostingContext() {
  const app = await createTestApp();
  const viewer = await createViewer(app);
  const show = await createShow(app);
  const sendPost = (text = "A fine evening", id = createId()) =>
    app.request(viewer).post(`/shows/${show.id}/posts`).send({ id, text });
  return { app, viewer, show, sendPost };
}

describe("text", () => {
  it.each([
    ["500 emoji", "🎭".repeat(500)],
    ["Kazakh letters", "ӘәҒғҚқҢңӨөҰұҮүҺһІі"],
    ["markup", "<b>'; --</b>"],
  ])("stores %s unchanged", async (_name, text) => {
    const { app, show, sendPost } = await createPostingContext();
    await sendPost(text).expect(201);
    expect((await getPostPage(app, show.id)).items).toMatchObject([{ text }]);
  });

  it("counts the length after trimming", async () => {
    const { sendPost } = await createPostingContext();
    const response = await sendPost(`  ${"a".repeat(500)}\n`).expect(201);
    expect(response.body.text).toHaveLength(500);
  });

  it.each([
    ["501 characters", "a".repeat(501), "Use at most 500 characters."],
    ["only spaces", "   ", "Fill in this field."],
    ["only invisible characters", "\u200b\u3164", "Fill in this field."],
  ])("rejects %s", async (_name, text, expectedMessage) => {
    const { sendPost } = await createPostingContext();
    const response = await sendPost(text).expect(400);
    expect(response.body.fields).toEqual({ text: expectedMessage });
  });

  it("rejects a link without starting the cooldown", async () => {
    const { sendPost } = await createPostingContext();
    expect((await sendPost("see t.me/x").expect(400)).body.code).toBe("post_contains_link");
    await sendPost().expect(201);
  });

  it("rejects profanity", async () => {
    const { sendPost } = await createPostingContext();
    const response = await sendPost("What a fucking mess").expect(400);
    expect(response.body.code).toBe("post_contains_profanity");
  });
});

describe("cooldown", () => {
  it("lasts 30 seconds", async () => {
    const { app, sendPost } = await createPostingContext();
    await sendPost().expect(201);
    app.clock.advance(29_999);
    expect((await sendPost().expect(429)).headers["retry-after"]).toBe("1");
    app.clock.advance(1);
    await sendPost().expect(201);
  });

  it("applies across shows", async () => {
    const { app, viewer, sendPost } = await createPostingContext();
    await createPost(app, { viewer });
    expect((await sendPost().expect(429)).body.code).toBe("post_cooldown");
  });

  it("accepts one of ten parallel posts", async () => {
    const { sendPost } = await createPostingContext();
    const responses = await Promise.all(Array.from({ length: 10 }, () => sendPost()));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(429)]);
  });

  it("continues after the post is deleted", async () => {
    const { app, viewer, sendPost } = await createPostingContext();
    const { body: post } = await sendPost().expect(201);
    await app.request(viewer).delete(`/posts/${post.id}`).expect(204);
    expect((await sendPost()).status).toBe(429);
  });
});

describe("client id", () => {
  it("returns the stored post to a retry inside the cooldown", async () => {
    const { app, show, sendPost } = await createPostingContext();
    const { body: post } = await sendPost().expect(201);
    expect((await sendPost(post.text, post.id).expect(201)).body).toEqual(post);
    expect((await getPostPage(app, show.id)).total).toBe(1);
  });

  it("returns 409 for the id of another viewer's post", async () => {
    const { app, show, sendPost } = await createPostingContext();
    const { post } = await createPost(app, { showId: show.id });
    expect((await sendPost("Other text", post.id).expect(409)).body.code).toBe("post_id_conflict");
  });
});

it("awards 10 points once, even when the first post is deleted", async () => {
  const { app, viewer, sendPost } = await createPostingContext();
  const { body: post } = await sendPost().expect(201);
  await app.request(viewer).delete(`/posts/${post.id}`).expect(204);
  app.clock.advance(30_000);
  await sendPost().expect(201);
  expect((await app.request(viewer).get("/me")).body.points).toBe(10);
});

it("returns 404 for an unpublished show", async () => {
  const { app, viewer } = await createPostingContext();
  const show = await createShow(app, { published: false });
  const body = { id: createId(), text: "Hello" };
  const response = await app.request(viewer).post(`/shows/${show.id}/posts`).send(body);
  expect(response.status).toBe(404);
});

it("does not delete another viewer's post", async () => {
  const { app, viewer } = await createPostingContext();
  const { post, showId } = await createPost(app);
  await app.request(viewer).delete(`/posts/${post.id}`).expect(404);
  expect((await getPostPage(app, showId)).total).toBe(1);
});

it("stores the acceptance of the posting rules", async () => {
  const { app, viewer } = await createPostingContext();
  expect((await app.request(viewer).get("/me/posting")).body.hasAcceptedRules).toBe(false);
  await app.request(viewer).post("/me/posting/accept-rules").expect(200);
  expect((await app.request(viewer).get("/me/posting")).body.hasAcceptedRules).toBe(true);
});
