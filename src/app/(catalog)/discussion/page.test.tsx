import { createPost } from "@dev/apiServer/fixtures/posts";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const NAMED_POST_TEXT = "Are there surtitles in the balcony?";

function renderDiscussion(options = {}) {
  return renderApp({
    route: "Discussion",
    params: { showId: "kyz-zhibek" },
    signedIn: true,
    ...options,
  });
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole("button", { name }));
}

it("shows a guest the posts and their total", async () => {
  await renderDiscussion({ signedIn: false });

  expect(await screen.findByText(NAMED_POST_TEXT)).toBeOnTheScreen();
  expect(screen.getByText("2 posts")).toBeOnTheScreen();
});

it("invites the first post in an empty discussion", async () => {
  await renderDiscussion({ params: { showId: "the-seagull" } });

  expect(await screen.findByText("Start the discussion")).toBeOnTheScreen();
});

it("does not invite a suspended viewer to write the first post", async () => {
  await renderDiscussion({
    params: { showId: "the-seagull" },
    prepare: (server) => (server.state.postingStatus.isSuspended = true),
  });

  await screen.findByText(/has suspended your posting/);
  await screen.findByText("No posts yet");
  expect(screen.queryByText("Start the discussion")).toBeNull();
});

it("shows a placeholder without actions for a deleted viewer's post", async () => {
  const post = createPost({ authorKind: "deleted", authorLabel: "deleted viewer", text: "" });
  await renderDiscussion({ prepare: (server) => (server.state.posts = [post]) });

  expect(await screen.findByText("This post was removed with the account.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Report or block/ })).toBeNull();
});

it("loads the next page at the end of the list", async () => {
  await renderDiscussion({
    prepare: (server) =>
      server.override("GET /shows/:id/posts", ({ query }) => ({
        body: query.cursor
          ? { items: [createPost({ text: "The oldest post" })], total: 2, nextCursor: null }
          : { items: [createPost()], total: 2, nextCursor: "next" },
      })),
  });

  expect(await screen.findByText("The oldest post")).toBeOnTheScreen();
});

it("retries a failed load", async () => {
  let restoreRoute;
  const app = await renderDiscussion({
    prepare: (server) => (restoreRoute = server.override("GET /shows/:id/posts", { status: 500 })),
  });
  await screen.findByText("Something went wrong");

  restoreRoute();
  await pressButton(app, "Try again");

  expect(await screen.findByText(NAMED_POST_TEXT)).toBeOnTheScreen();
});

it("shows stored posts after an offline start", async () => {
  const app = await renderDiscussion();
  await screen.findByText(NAMED_POST_TEXT);

  await app.restart({ offline: true, route: "Discussion", params: { showId: "kyz-zhibek" } });

  expect(await screen.findByText(NAMED_POST_TEXT)).toBeOnTheScreen();
});

it("deletes an own post after confirmation", async () => {
  const post = createPost({ isOwn: true, text: "My post" });
  const app = await renderDiscussion({ prepare: (server) => (server.state.posts = [post]) });

  await pressButton(app, "Delete your post");
  await pressButton(app, "Delete");

  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
  expect(screen.queryByText("My post")).toBeNull();
});

it("reports a guest's chosen post after sign-in", async () => {
  const app = await renderDiscussion({ signedIn: false });

  await pressButton(app, "Report or block: Daniyar");
  await pressButton(app, /^Report post/);
  await completeSignIn(app);

  expect(await screen.findByText("Thank you. We'll review this post.")).toBeOnTheScreen();
  expect(app.server.getRequests("POST /posts/:id/report")).toMatchObject([
    { path: `/posts/${app.server.state.posts[1].id}/report` },
  ]);
});

it("removes a blocked author's post", async () => {
  const app = await renderDiscussion();

  await pressButton(app, "Report or block: Daniyar");
  await pressButton(app, /^Block author/);

  await screen.findByText("Author blocked");
  await waitFor(() => expect(screen.queryByText(NAMED_POST_TEXT)).toBeNull());
});
