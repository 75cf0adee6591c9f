import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { findFreeSeatIds, findPerformance } from "./support/purchases";

test.use({ serverName: "seat-alert" });

test("notifies a subscriber when a refund frees a seat at a sold-out performance", async ({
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
