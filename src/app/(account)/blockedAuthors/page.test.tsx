import { createPost } from "@dev/apiServer/fixtures/posts";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function renderBlock() {
  const block = { ...createPost(), postText: "Buy my tickets" };
  const app = await renderApp({
    route: "BlockedAuthors",
    signedIn: true,
    prepare: (server) => server.state.authorBlocks.push(block),
  });
  return { app, unblockButton: await screen.findByRole("button", { name: "Unblock: Viewer" }) };
}

it("quotes the post that led to a block", async () => {
  await renderBlock();

  expect(screen.getByText("Buy my tickets")).toBeOnTheScreen();
});

it("shows the empty state after the last author is unblocked", async () => {
  const { app, unblockButton } = await renderBlock();

  await app.user.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it("reports a failed unblock", async () => {
  const { app, unblockButton } = await renderBlock();
  app.server.override("DELETE /me/author-blocks/:id", { status: 500 });

  await app.user.press(unblockButton);

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it("disables Unblock while offline", async () => {
  const { app, unblockButton } = await renderBlock();

  await app.setOnline(false);

  expect(unblockButton).toBeDisabled();
});

it("asks a guest to sign in", async () => {
  await renderApp({ route: "BlockedAuthors" });

  expect(await screen.findByText("Sign in to see blocked authors")).toBeOnTheScreen();
});
