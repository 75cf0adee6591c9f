import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("acceptance 12: deletion signs out, and the same e-mail starts an empty cabinet", async ({
  page,
  signInViewer,
  buyTickets,
  openApp,
  readSignInCode,
}) => {
  const viewer = await signInViewer();
  await buyTickets({ viewer, seatCount: 2 });
  await openApp({ city: "almaty", viewer });
  await page.getByRole("tab", { name: "Cabinet" }).tap();
  await expect(page.getByText("45 points")).toBeVisible();

  await page.getByRole("button", { name: "Viewer settings" }).tap();
  await page.getByRole("button", { name: "Delete account" }).tap();
  await expect(page.getByText("Stays valid. We'll e-mail the tickets.")).toBeVisible();
  await page.getByRole("button", { name: "Delete my account" }).tap();
  await page.getByRole("button", { name: "Delete permanently" }).tap();
  await expect(page.getByText("Your account is deleted")).toBeVisible();

  await page.getByRole("button", { name: "Sign in" }).tap();
  await page.getByRole("textbox", { name: "E-mail" }).fill(viewer.email);
  await page.getByRole("button", { name: "Send code" }).tap();
  await page
    .getByRole("textbox", { name: "6-digit code" })
    .fill(await readSignInCode(viewer.email));

  await expect(page.getByText("0 points", { exact: true })).toBeVisible();
});

test("refunds the eligible order when the viewer chooses so at deletion", async ({
  page,
  api,
  signInViewer,
  signInStaff,
  buyTickets,
  openApp,
  openScreen,
  advanceClock,
}) => {
  const viewer = await signInViewer();
  const order = await buyTickets({ viewer });
  await openApp({ city: "almaty", viewer });
  await openScreen("DeleteAccount");

  await page.getByRole("switch", { name: /^Refund/ }).tap();
  await page.getByRole("button", { name: "Delete my account" }).tap();
  await page.getByRole("button", { name: "Delete permanently" }).tap();
  await expect(page.getByText("Your account is deleted")).toBeVisible();
  await advanceClock(0);

  const { token } = await signInStaff("box_office");
  await expect
    .poll(() => api.get(`/staff/orders/${order.id}`, { token }))
    .toMatchObject({ status: "refunded" });
});

test("e-mails an export with the name that the viewer typed", async ({
  page,
  server,
  signInViewer,
  openApp,
  openScreen,
  advanceClock,
  readEmails,
}) => {
  const displayName = "Әйгерім 🎭";
  const viewer = await signInViewer();
  await openApp({ city: "almaty", viewer });
  await openScreen("Settings");
  await page.getByRole("button", { name: /^Display name/ }).tap();
  await page.getByRole("textbox", { name: "Display name" }).fill(displayName);
  await page.getByRole("button", { name: "Save" }).tap();

  await page.getByRole("button", { name: /^Export data/ }).tap();
  await page.getByRole("button", { name: "Send my data" }).tap();
  await expect(page.getByText(/Your data is on its way/)).toBeVisible();
  await advanceClock(0);

  await expect(async () => {
    const [attachment] = (await readEmails(viewer.email)).flatMap((email) => email.attachments);
    const response = await fetch(`${server.inboxUrl}${attachment?.path}`);
    expect(await response.json()).toMatchObject({ profile: { displayName } });
  }).toPass({ timeout: 15_000 });
});

test("a local reset asks for the city again and keeps the session", async ({
  page,
  signInViewer,
  openApp,
  openScreen,
}) => {
  await openApp({ city: "almaty", viewer: await signInViewer() });
  await openScreen("Settings");

  await page.getByRole("button", { name: /^Local reset/ }).tap();
  await page.getByRole("button", { name: "Reset", exact: true }).tap();
  await expect(page.getByText("Welcome to Sahna")).toBeVisible();
  await page.getByText("Astana", { exact: true }).tap();
  await page.getByRole("tab", { name: "Cabinet" }).tap();

  await expect(page.getByText("0 points", { exact: true })).toBeVisible();
});
