import { expect } from "@playwright/test";
import { createEmailAddress } from "./support/accounts";
import { test } from "./support/fixtures";

test("remembers the city chosen on first launch", async ({ page, openApp }) => {
  await openApp();
  await page.getByText("Shymkent", { exact: true }).tap();
  await expect(page.getByText("Welcome to Sahna")).toBeHidden();

  await page.reload();

  await expect(page.getByRole("tab", { name: "Playbill" })).toBeVisible();
  await expect(page.getByText("Welcome to Sahna")).toBeHidden();
});

test("signs a viewer in with the e-mailed code", async ({
  page,
  openApp,
  openScreen,
  readSignInCode,
}) => {
  const email = createEmailAddress();
  await openApp({ city: "almaty" });
  await openScreen("SignIn");

  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).tap();
  const verification = page.waitForResponse("**/auth/verify");
  await page.getByRole("textbox", { name: "6-digit code" }).fill(await readSignInCode(email));

  expect((await verification).status()).toBe(200);
  await expect(page.getByText("Enter the code")).toBeHidden();
});

test("starts the app without a network", async ({ page, openApp, setOffline }) => {
  await openApp({ city: "almaty" });
  await setOffline(true);

  await page.reload();

  await expect(page.getByRole("tab", { name: "My tickets" })).toBeVisible();
});

test("e-mails the tickets of a paid order", async ({
  signInViewer,
  buyTickets,
  advanceClock,
  readEmails,
}) => {
  const viewer = await signInViewer();

  await buyTickets({ viewer, seatCount: 2 });
  await advanceClock(0);

  await expect(async () => {
    const attachments = (await readEmails(viewer.email)).flatMap((email) => email.attachments);
    expect(attachments.filter((file) => file.contentType === "image/png")).toHaveLength(2);
  }).toPass({ timeout: 15_000 });
});

test.describe("admin", () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  test("opens for a signed-in staff member", async ({ page, openAdmin }) => {
    await openAdmin("admin");

    await expect(page.getByRole("link", { name: "Shows", exact: true })).toBeVisible();
  });
});
