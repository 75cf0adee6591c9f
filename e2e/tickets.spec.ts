import { expect, type Page } from "@playwright/test";
import { openFirstOrder, test } from "./support/ticketFixtures";
import {
  checkInTicket,
  decodeQrCode,
  openSharedDocument,
  scanVisibleTicket,
} from "./support/tickets";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function restartApp(page: Page): Promise<void> {
  await page.goto(new URL(page.url()).origin);
}

test("acceptance 7: the QR code displays in airplane mode", async ({
  page,
  openPurchase,
  setOffline,
}) => {
  const { tickets } = await openPurchase();
  await setOffline(true);

  await restartApp(page);
  await openFirstOrder(page);

  expect(await scanVisibleTicket(page)).toBe(tickets[0]?.qrPayload);
});

test.describe("in the dark theme on a 320 pt screen", () => {
  test.use({ colorScheme: "dark", viewport: { width: 320, height: 640 } });

  test("the QR code scans on an offline start weeks later", async ({
    page,
    openPurchase,
    setOffline,
  }) => {
    const { tickets } = await openPurchase("night-train-astana-1");
    await setOffline(true);
    await page.clock.setSystemTime(Date.now() + 10 * WEEK_MS);

    await restartApp(page);
    await openFirstOrder(page);

    expect(await scanVisibleTicket(page)).toBe(tickets[0]?.qrPayload);
  });
});

test("the next ticket of an order has its own QR code", async ({ page, openPurchase }) => {
  const { tickets } = await openPurchase();

  await page.getByRole("button", { name: "Next ticket" }).tap();

  await expect(page.getByText("Ticket 2 of 2")).toBeVisible();
  await expect.poll(() => scanVisibleTicket(page)).toBe(tickets[1]?.qrPayload);
});

test("a PDF shared offline is one page whose QR code is accepted at check-in", async ({
  page,
  api,
  openPurchase,
  signInStaff,
  setOffline,
}) => {
  const { order } = await openPurchase();
  const { token } = await signInStaff("scanner");
  await setOffline(true);

  await page.getByRole("button", { name: "Share ticket" }).tap();

  const documentPage = await openSharedDocument(page);
  const pdfSource = (await documentPage.pdf({ format: "A4" })).toString("latin1");
  expect(pdfSource.match(/\/Type \/Page\b/g)).toHaveLength(1);
  expect(pdfSource).toMatch(/\/BaseFont \/\w+\+Onest/);
  const input = decodeQrCode(await documentPage.screenshot());
  expect(await checkInTicket(api, { token, performanceId: order.performanceId, input })).toBe(
    "accepted",
  );
});

test("after Replace QR code, check-in accepts only the new code", async ({
  page,
  api,
  openPurchase,
  signInStaff,
}) => {
  const { order } = await openPurchase();
  const scan = { token: (await signInStaff("scanner")).token, performanceId: order.performanceId };
  const oldPayload = await scanVisibleTicket(page);

  await page.getByRole("button", { name: "Replace QR code" }).tap();
  await page.getByRole("button", { name: "Replace", exact: true }).tap();

  await expect(page.getByText("The ticket has a new QR code")).toBeVisible();
  await expect(page.getByText("Replace the QR code?")).toBeHidden();
  const newPayload = await scanVisibleTicket(page);
  expect(await checkInTicket(api, { ...scan, input: oldPayload })).toBe("replaced");
  expect(await checkInTicket(api, { ...scan, input: newPayload })).toBe("accepted");
});

test.describe("on a phone in Moscow time", () => {
  test.use({ timezoneId: "Europe/Moscow" });

  test("a Bishkek ticket shows venue time and gives the calendar the instant", async ({
    page,
    openPurchase,
  }) => {
    const { performance } = (await openPurchase("hamlet-bishkek-1")).order;
    await expect(page.getByText(/^Full refund until .*, 18:30$/)).toBeVisible();

    await page.getByRole("button", { name: "Add to calendar" }).tap();

    expect(await page.evaluate("window.sahnaFakes.calendar.events")).toMatchObject([
      {
        title: "Hamlet",
        startDate: new Date(performance.startsAt),
        location: expect.stringContaining(performance.venueAddress),
      },
    ]);
  });
});
