import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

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
