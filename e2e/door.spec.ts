import { expect, type Page } from "@playwright/test";
import QRCode from "qrcode";
import type { Ticket } from "@/lib/api/generated/types.gen";
import type { StaffSession, Viewer } from "./support/accounts";
import { runWithFakeCamera } from "./support/fakeCamera";
import { test as baseTest } from "./support/fixtures";
import {
  admitAtEntrance,
  listTickets,
  openScanner,
  scanByKeyboard,
  SCANNER_PATH,
} from "./support/scanner";

type Door = {
  session: StaffSession;
  performanceId: string;
  viewer: Viewer;
  tickets: [Ticket, Ticket];
};

const test = baseTest.extend<{ door: Door }>({
  async door({ api, signInViewer, signInStaff, buyTickets }, provide) {
    const viewer = await signInViewer();
    const { performanceId } = await buyTickets({ viewer, seatCount: 2 });
    const tickets = (await listTickets(api, viewer)) as Door["tickets"];
    await provide({ session: await signInStaff("scanner"), performanceId, viewer, tickets });
  },
});

async function expectResult(page: Page, title: string) {
  await expect(page.getByRole("alertdialog", { name: title, exact: true })).toBeVisible();
}

async function admitTicket(page: Page, ticket: Ticket) {
  await scanByKeyboard(page, ticket.qrPayload);
  await expect(page.getByRole("alertdialog", { name: "Admit" })).toContainText(
    `Seat${ticket.label}`,
  );
}

test("admits a QR code shown to the camera", async ({ adminUrl, api, door }) => {
  const png = await QRCode.toBuffer(door.tickets[0].qrPayload, { scale: 8 });

  await runWithFakeCamera(png, async (page) => {
    await openScanner(page, adminUrl, door);
    await page.getByRole("button", { name: "Turn on the camera" }).click();

    await expectResult(page, "Admit");
    await expect(page.getByRole("alertdialog")).toBeHidden();
  });

  expect(await listTickets(api, door.viewer)).toMatchObject([
    { status: "used" },
    { status: "valid" },
  ]);
});

test("starts the camera after a reload without a network", async ({ adminUrl, door }) => {
  const png = await QRCode.toBuffer(door.tickets[0].qrPayload, { scale: 8 });

  await runWithFakeCamera(png, async (page) => {
    await openScanner(page, adminUrl, door);
    await page.context().setOffline(true);
    await page.reload();
    await page.getByRole("button", { name: "Turn on the camera" }).click();

    await expect(page.getByRole("alertdialog", { name: "Admit" })).toContainText("Checked offline");
  });
});

test("opens at the camera after a choice far down the list", async ({ page, openAdmin }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openAdmin("scanner", SCANNER_PATH);
  await page.getByRole("radio").last().check();

  await page.getByRole("button", { name: "Start scanning" }).click();

  await expect(page.getByRole("button", { name: "Turn on the camera" })).toBeInViewport();
});

test("names the entrance that admitted a used ticket", async ({ page, adminUrl, api, door }) => {
  await admitAtEntrance(api, door.session, door.tickets[0], "South");
  await openScanner(page, adminUrl, door);

  await page.getByLabel("Ticket code").fill(door.tickets[0].code.toLowerCase().replace("-", " "));
  await page.getByRole("button", { name: "Check" }).click();

  await expect(page.getByRole("alertdialog", { name: "Already used" })).toContainText("South");
});

test("shows markup in a QR payload as text", async ({ page, adminUrl, door }) => {
  await openScanner(page, adminUrl, door);
  await scanByKeyboard(page, "<b>free</b>");
  await expect(page.getByRole("alertdialog", { name: "Unknown code" })).toContainText(
    "<b>free</b>",
  );
});

test("admits a ticket again after an undo", async ({ page, adminUrl, door }) => {
  await openScanner(page, adminUrl, door);
  await admitTicket(page, door.tickets[0]);

  await page.getByRole("button", { name: "Undo" }).first().click();
  await page.getByRole("button", { name: "Undo admission" }).click();
  await expect(page.getByText("Admission undone")).toBeVisible();

  await admitTicket(page, door.tickets[0]);
});

test("refuses a second offline scan of a ticket", async ({ page, context, adminUrl, door }) => {
  await openScanner(page, adminUrl, door);
  await context.setOffline(true);
  await admitTicket(page, door.tickets[0]);

  await scanByKeyboard(page, door.tickets[0].code);

  await expectResult(page, "Already used");
});

test("keeps offline scans across a reload and reports the duplicate among them", async ({
  page,
  context,
  adminUrl,
  api,
  door,
}) => {
  await openScanner(page, adminUrl, door);
  await context.setOffline(true);
  await admitAtEntrance(api, door.session, door.tickets[0], "South");
  for (const ticket of door.tickets) await admitTicket(page, ticket);

  await page.reload();
  await expect(page.getByRole("status")).toContainText(/Offline.*Waiting to send: 2/);
  await context.setOffline(false);

  await expect(page.getByRole("region", { name: "refused on sync: 1" })).toContainText(
    /Already used.*South/,
  );
  await expect(page.getByRole("status")).toContainText("all scans sent");
  expect(await listTickets(api, door.viewer)).toMatchObject([
    { status: "used" },
    { status: "used" },
  ]);
});

test("sends queued scans after the session ends and staff sign in again", async ({
  page,
  context,
  adminUrl,
  api,
  door,
  readSignInCode,
}) => {
  const { token, staffMember } = door.session;
  await openScanner(page, adminUrl, door);
  await context.setOffline(true);
  await admitTicket(page, door.tickets[0]);
  await api.post("/staff/auth/sign-out", { token });
  await context.setOffline(false);
  await expect(page.getByText("Scans saved on this phone: 1")).toBeVisible();

  await page.getByLabel("E-mail").fill(staffMember.email);
  await page.getByRole("button", { name: "Get the code" }).click();
  await page.getByLabel("Code").fill(await readSignInCode(staffMember.email));
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("status")).toContainText("all scans sent");
  expect(await listTickets(api, door.viewer)).toMatchObject([
    { status: "used" },
    { status: "valid" },
  ]);
});
