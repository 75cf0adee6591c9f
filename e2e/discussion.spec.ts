import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import type { Viewer } from "./support/accounts";
import type { Api } from "./support/api";
import { test } from "./support/fixtures";

test.use({ serverName: "discussion" });

function createPost(api: Api, author: Viewer, text: string): Promise<{ id: string }> {
  return api.post("/shows/abai/posts", { token: author.token, body: { id: randomUUID(), text } });
}

test("acceptance 10: 501 characters disable Send, and a short post appears in its show only", async ({
  page,
  signInViewer,
  openApp,
  openScreen,
}) => {
  const text = "Twenty letters here!";
  await openApp({ city: "almaty", viewer: await signInViewer() });
  await openScreen("Discussion", { showId: "kyz-zhibek" });
  const input = page.getByRole("textbox", { name: "Your post" });

  await input.fill("a".repeat(501));
  await expect(page.getByText("501/500")).toBeVisible();
  await expect(page.getByRole("button", { name: "Send" })).toBeDisabled();

  await input.fill(text);
  await expect(page.getByText("20/500")).toBeVisible();
  await page.getByRole("button", { name: "Send" }).tap();
  await page.getByRole("button", { name: "Accept and post" }).tap();
  await expect(input).toBeEmpty();
  await expect(page.getByText(text)).toBeInViewport();

  await page.reload();
  await openScreen("Discussion", { showId: "the-seagull" });
  await expect(page.getByText(/^\d+ posts$/)).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);
});

test("sends a guest's post after sign-in and the rules", async ({
  page,
  api,
  signInViewer,
  openApp,
  openScreen,
  readSignInCode,
}) => {
  const { email } = await signInViewer();
  await openApp({ city: "almaty" });
  await openScreen("Discussion", { showId: "night-train" });
  await page.getByRole("textbox", { name: "Your post" }).fill("Керемет қойылым 🎭");
  await page.getByRole("button", { name: "Send" }).tap();

  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).tap();
  await page.getByRole("textbox", { name: "6-digit code" }).fill(await readSignInCode(email));
  await page.getByRole("button", { name: "Accept and post" }).tap();

  await expect(page.getByRole("button", { name: "Delete your post" })).toBeVisible();
  expect(await api.list("/shows/night-train/posts")).toMatchObject([
    { text: "Керемет қойылым 🎭" },
  ]);
});

test("explains a rejected link and the cooldown", async ({
  page,
  api,
  signInViewer,
  openApp,
  openScreen,
}) => {
  const viewer = await signInViewer();
  await api.post("/me/posting/accept-rules", { token: viewer.token });
  await openApp({ city: "almaty", viewer });
  await openScreen("Discussion", { showId: "abai" });
  const input = page.getByRole("textbox", { name: "Your post" });

  await input.fill("Cheap seats at билет.қаз");
  await page.getByRole("button", { name: "Send" }).tap();
  await expect(page.getByText("Links and e-mail addresses aren't allowed")).toBeVisible();

  await createPost(api, viewer, "A post from another phone");
  await input.fill("A second post");
  await page.getByRole("button", { name: "Send" }).tap();
  await expect(page.getByText(/You can post again in 0:\d\d/)).toBeVisible();
});

test("hides a blocked author until they are unblocked", async ({
  page,
  api,
  signInViewer,
  openApp,
  openScreen,
}) => {
  await createPost(api, await signInViewer(), "An annoying post");
  await openApp({ city: "almaty", viewer: await signInViewer() });
  await openScreen("Discussion", { showId: "abai" });

  await page.getByRole("button", { name: "Report or block" }).first().tap();
  await page.getByRole("button", { name: "Block author" }).tap();
  await expect(page.getByText("An annoying post")).toBeHidden();

  await openScreen("BlockedAuthors");
  await page.getByRole("button", { name: "Unblock" }).tap();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await openScreen("Discussion", { showId: "abai" });
  await expect(page.getByText("An annoying post").last()).toBeVisible();
});

test("lets staff hide a reported post and suspend its author", async ({
  page,
  api,
  signInViewer,
  openApp,
  openScreen,
  openAdmin,
}) => {
  const author = await signInViewer();
  await createPost(api, author, "A rude post");
  await openApp({ city: "almaty", viewer: await signInViewer() });
  await openScreen("Discussion", { showId: "abai" });
  await page.getByRole("button", { name: "Report or block" }).first().tap();
  await page.getByRole("button", { name: "Report post" }).tap();
  await expect(page.getByText("We'll review this post.")).toBeVisible();

  await openAdmin("support", "/posts");
  const queuedPost = page.getByRole("article").filter({ hasText: "A rude post" });
  await queuedPost.getByRole("button", { name: "Suspend posting" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Suspend posting" }).click();
  await queuedPost.getByRole("button", { name: "Hide" }).click();
  await expect(queuedPost).toBeHidden();

  await openApp({ city: "almaty", viewer: author });
  await openScreen("Discussion", { showId: "abai" });
  await expect(page.getByText("has suspended your posting")).toBeVisible();
  await expect(page.getByText(/^\d+ posts$/)).toBeVisible();
  await expect(page.getByText("A rude post")).toHaveCount(0);
});
