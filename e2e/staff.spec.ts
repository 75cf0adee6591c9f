import { expect } from "@playwright/test";
import { createEmailAddress } from "./support/accounts";
import { confirmDialog } from "./support/adminSteps";
import { test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

test("signs in with an e-mailed code and opens the requested page", async ({
  page,
  api,
  signInStaff,
  openAdmin,
  readSignInCode,
}) => {
  const email = createEmailAddress("saule");
  const { token } = await signInStaff("admin");
  await api.post("/staff/members", { token, body: { email, name: "Saule", role: "admin" } });
  await openAdmin(null, "/cities");

  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Get the code" }).click();
  await page.getByLabel("Code").fill(await readSignInCode(email));
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("heading", { name: "Cities" })).toBeVisible();
});

test("signs out", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/cities");

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("heading", { name: "Staff sign-in" })).toBeVisible();
});

test("hides the menu items and pages of other roles", async ({ page, openAdmin }) => {
  await openAdmin("box_office", "/members");

  await expect(page.getByRole("heading", { name: "This page isn't available" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Box office" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Staff", exact: true })).toBeHidden();
});

test("sends door staff to the scanner", async ({ page, openAdmin }) => {
  await openAdmin("scanner");

  await expect(page).toHaveURL(/\/admin\/scanner\//);
});

test("returns a deactivated member to sign-in on the next request", async ({
  page,
  api,
  openAdmin,
  signInStaff,
}) => {
  const member = (await openAdmin("admin", "/cities"))!.staffMember;
  await expect(page.getByRole("cell", { name: "Almaty", exact: true })).toBeVisible();
  const { token } = await signInStaff("admin");

  await api.put(`/staff/members/${member.id}`, { token, body: { ...member, isActive: false } });
  await page.getByRole("link", { name: "Shows" }).click();

  await expect(page.getByRole("heading", { name: "Staff sign-in" })).toBeVisible();
});

test("shows the server's error beside the e-mail input", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/members/create");

  await page.getByLabel("Name").fill("Marat");
  await page.getByRole("textbox", { name: "E-mail" }).fill("admin@example.kz");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveAccessibleDescription(
    "A staff member already has this address.",
  );
});

test("reports a failed list once", async ({ page, openAdmin }) => {
  await page.route(/\/staff\/support-threads/, (route) => route.fulfill({ status: 500 }));

  await openAdmin("support", "/support-threads");

  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  expect(await page.getByText("The server isn't responding").count()).toBe(1);
});

test("finds a new member in the audit log", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/members/create");
  await page.getByLabel("Name").fill("<i>Yerlan</i>");
  await page.getByRole("textbox", { name: "E-mail" }).fill(createEmailAddress("yerlan"));
  await page.getByRole("radio", { name: "Box office" }).check();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("cell", { name: "<i>Yerlan</i>" })).toBeVisible();

  await page.getByRole("link", { name: "Audit log" }).click();
  await expect(page.getByRole("heading", { name: "Audit log" })).toBeVisible();
  await page.getByPlaceholder("Search").fill("yerlan");

  await expect(page.locator("tbody tr")).toHaveText([/Staff member addedBox office<i>Yerlan<\/i>/]);
});

test("switches the interface and the server's text to Russian", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/performances");
  await expect(page.getByRole("cell", { name: "Kyz Zhibek" }).first()).toBeVisible();

  await page.getByRole("button", { name: "Русский" }).click();

  await expect(page.getByRole("heading", { name: "Показы" })).toBeVisible();
  await expect(page.getByRole("cell", { name: "Кыз Жибек" }).first()).toBeVisible();
});

test("deletes a viewer's account and refunds its order", async ({
  page,
  api,
  signInViewer,
  buyTickets,
  openAdmin,
}) => {
  const viewer = await signInViewer();
  const order = await buyTickets({ viewer });
  const session = await openAdmin("admin", "/account-deletion");
  await page.getByLabel("Viewer's e-mail").fill(viewer.email);
  await page.getByRole("button", { name: "Find the account" }).click();

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("checkbox", { name: "Refund the orders" }).check();
  await confirmDialog(page, "Delete account");

  await expect(page.getByText("Account deleted")).toBeVisible();
  expect(await api.get(`/staff/orders/${order.id}`, { token: session?.token })).toMatchObject({
    status: expect.stringMatching(/^refund/),
  });
});
