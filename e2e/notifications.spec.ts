import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { findFreeSeatIds, findPerformance } from "./support/purchases";

test("acceptance 11: Notification settings show the system-settings hint when permission is denied", async ({
  page,
  signInViewer,
  openApp,
}) => {
  await openApp({ city: "almaty", viewer: await signInViewer() });
  await page.getByRole("tab", { name: "Cabinet" }).tap();
  await page.evaluate(() => (window.sahnaFakes.pushService.state.permission = "denied"));

  await page.getByRole("button", { name: "Notification settings" }).tap();

  await expect(page.getByRole("button", { name: "Allow in system settings" })).toBeVisible();
  await expect(page.getByRole("switch")).toHaveCount(5);
});

test("a tap on a reminder opens its ticket", async ({
  page,
  signInViewer,
  buyTickets,
  openApp,
}) => {
  const viewer = await signInViewer();
  await buyTickets({ viewer, seatCount: 2 });
  await openApp({ city: "almaty", viewer });
  await page.waitForFunction(() => window.sahnaFakes.pushService.state.reminders.length > 0);

  await page.evaluate(() => {
    const { state, emitTap } = window.sahnaFakes.pushService;
    emitTap({ target: { screen: "tickets", id: String(state.reminders[0]?.orderId) } });
  });

  await expect(page.getByText("Ticket 1 of 2")).toBeVisible();
});

test.describe("a sold-out performance", () => {
  test.use({ serverName: "seat-alert" });

  test("notifies a subscriber when a refund frees a seat", async ({
    page,
    api,
    signInViewer,
    signInStaff,
    buyTickets,
    openApp,
    openScreen,
    advanceClock,
    readEmails,
  }) => {
    const performance = await findPerformance(api, { showId: "kyz-zhibek", cityId: "almaty" });
    const [buyer, subscriber] = [await signInViewer(), await signInViewer()];
    const order = await buyTickets({ viewer: buyer, performanceId: performance.id, seatCount: 1 });
    await api.post(`/staff/performances/${performance.id}/seats/block`, {
      token: (await signInStaff("box_office")).token,
      body: { seatIds: await findFreeSeatIds(api, performance) },
    });
    await openApp({ city: "almaty", viewer: subscriber, path: "/playbill/kyz-zhibek" });
    await page.getByRole("button", { name: "Notify me" }).tap();
    await expect(page.getByText("Alert on")).toBeVisible();

    await api.post(`/orders/${order.id}/refund`, { token: buyer.token });
    await expect(async () => {
      await advanceClock(5000);
      const subjects = (await readEmails(subscriber.email)).map((email) => email.subject);
      expect(subjects).toContain("Seats are available: Kyz Zhibek");
    }).toPass({ timeout: 15_000 });
    await openScreen("Notifications");
    await page.getByRole("button", { name: /^Unread, Seats are available: Kyz Zhibek/ }).tap();

    await expect(page.getByRole("button", { name: /^Buy/ }).first()).toBeVisible();
    await expect(page.getByText(/Sold out|Alert on/)).toHaveCount(0);
  });
});
