import { expect } from "@playwright/test";
import { describeAdminVariants, describeAppVariants, test } from "../support/scenarios";

describeAppVariants(() => {
  test("posting", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("Discussion", { showId: "hamlet" });
    const input = page.getByRole("textbox", { name: t("discussion:inputLabel") });
    const sendButton = page.getByRole("button", { name: t("common:draft.send") });

    await input.fill("Керемет қойылым! Музыкасы әлі құлағымда 🎭");
    await sendButton.tap();
    const acceptButton = page.getByRole("button", { name: t("discussion:rules.accept") });
    await expect(acceptButton).toBeVisible();
    await capture("discussion-rules");

    await acceptButton.tap();
    await expect(input).toBeEmpty();
    await capture("discussion");

    await input.fill("t.me/tickets");
    await sendButton.tap();
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("discussion-link");

    await input.fill("Керемет!");
    await sendButton.tap();
    await expect(page.getByText(/\b0:\d\d/)).toBeVisible();
    await capture("discussion-cooldown");

    await input.fill("Керемет! ".repeat(60));
    await capture("discussion-too-long");

    await page.getByRole("button", { name: t("discussion:deletion.open") }).tap();
    await capture("discussion-delete");

    // The variants share a server, so each one removes its post.
    await page.getByRole("button", { name: t("discussion:deletion.confirm"), exact: true }).tap();
    await expect(page.getByText(t("discussion:deletion.done"))).toBeVisible();
  });

  test("blocking", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("Discussion", { showId: "kyz-zhibek" });
    await page
      .getByRole("button", { name: t("discussion:actions.open", { author: "" }) })
      .first()
      .tap();
    await capture("discussion-actions");

    await page.getByRole("button", { name: t("discussion:actions.block") }).tap();
    await expect(page.getByText(t("discussion:actions.blocked"))).toBeVisible();
    await openScreen("BlockedAuthors");
    await expect(page.getByText(t("discussion:blocks.hint"))).toBeVisible();
    await expect(page.getByText(t("discussion:actions.blocked"))).toBeHidden();
    await capture("blocked-authors");
  });

  test("no posts", async ({ page, t, signInViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await openScreen("Discussion", { showId: "night-train" });
    await expect(page.getByText(t("discussion:emptyTitle"))).toBeVisible();
    await capture("discussion-empty");
  });

  test("suspension", async ({
    page,
    t,
    api,
    signInViewer,
    signInStaff,
    openApp,
    openScreen,
    capture,
  }) => {
    const viewer = await signInViewer();
    const { token } = await signInStaff("support");
    await api.put(`/staff/posting-suspensions/${viewer.userId}`, { token });
    await openApp({ city: "almaty", viewer });
    await openScreen("Discussion", { showId: "hamlet" });
    await expect(page.getByText(t("discussion:suspended"))).toBeVisible();
    await expect(
      page.getByRole("button", { name: t("discussion:actions.open", { author: "" }) }).first(),
    ).toBeVisible();
    await capture("discussion-suspended");
  });
});

describeAdminVariants(() => {
  test("moderation", async ({ page, openAdmin, capture }) => {
    await openAdmin("support", "/posts");
    await expect(page.getByRole("article").first()).toBeVisible();
    await capture("moderation");

    await page.getByRole("tab").last().click();
    await expect(page.getByRole("heading", { level: 2 }).or(page.getByRole("table"))).toBeVisible();
    await capture("moderation-suspensions");
  });
});
