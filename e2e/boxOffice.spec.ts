import { expect, type Page } from "@playwright/test";
import { test } from "./support/fixtures";
import { findFreeSeatIds, findPerformance } from "./support/purchases";
import { listTickets } from "./support/scanner";

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

/** Moves the map's keyboard cursor to the first free seat and selects it. */
async function selectFreeSeat(page: Page) {
  const map = page.getByRole("application");
  await expect(async () => {
    await map.press("ArrowRight");
    await expect(page.getByText(/Free · /)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await map.press("Space");
}

test("blocks a seat and releases it", async ({ page, api, openAdmin }) => {
  const performance = await findPerformance(api);
  const countFreeSeats = async () => (await findFreeSeatIds(api, performance)).length;
  const freeSeatCount = await countFreeSeats();
  await openAdmin("box_office", `/box-office/${performance.id}`);

  await selectFreeSeat(page);
  await page.getByRole("button", { name: "Block 1 seat" }).click();
  await expect.poll(countFreeSeats).toBe(freeSeatCount - 1);

  await page.getByRole("button", { name: "Blocked 1" }).click();
  await page.getByRole("button", { name: "Release 1 seat" }).click();
  await expect.poll(countFreeSeats).toBe(freeSeatCount);
});

test("invites a guest and opens the order behind the seat", async ({
  page,
  api,
  openAdmin,
  readEmails,
  advanceClock,
}) => {
  const email = "guest.of.honour@example.kz";
  await openAdmin("box_office", `/box-office/${(await findPerformance(api)).id}`);

  await selectFreeSeat(page);
  await page.getByRole("button", { name: "Invite a guest" }).click();
  await page.getByLabel("Guest's e-mail").fill(email);
  await page.getByRole("button", { name: "Send the invitation" }).click();
  await page.getByRole("link", { name: "Open the order" }).click();

  await expect(page.getByRole("region", { name: "History" })).toContainText("Invitation issued");
  await advanceClock(0);
  await expect.poll(() => readEmails(email)).toHaveLength(1);
});

test("shows a sale on the open seat map", async ({
  page,
  api,
  openAdmin,
  signInViewer,
  buyTickets,
}) => {
  const { id: performanceId } = await findPerformance(api);
  await openAdmin("box_office", `/box-office/${performanceId}`);
  const soldCount = page.getByRole("group", { name: "Sold" });
  const initialCount = Number((await soldCount.innerText()).replace(/\D/g, ""));

  await buyTickets({ viewer: await signInViewer(), performanceId, seatCount: 2 });

  await expect(soldCount).toHaveText(`Sold${initialCount + 2}`);
});

test("finds an order by ticket code", async ({
  page,
  api,
  openAdmin,
  signInViewer,
  buyTickets,
}) => {
  const viewer = await signInViewer();
  const order = await buyTickets({ viewer });
  const [ticket] = await listTickets(api, viewer);
  await openAdmin("box_office", "/orders");

  await page.getByPlaceholder("Number, ticket code or e-mail").fill(String(ticket?.code));

  await expect(page.locator("tbody tr")).toHaveText([new RegExp(order.number)]);
});

test("resends the tickets of an order", async ({ page, openAdmin, signInViewer, buyTickets }) => {
  const order = await buyTickets({ viewer: await signInViewer() });
  await openAdmin("box_office", "/orders");

  await page.getByText(order.number).click();
  await page.getByRole("button", { name: "Resend tickets" }).click();

  await expect(page.getByRole("region", { name: "History" })).toContainText("Tickets sent again");
});

test("refunds an order with a reason", async ({
  page,
  openAdmin,
  signInViewer,
  buyTickets,
  advanceClock,
}) => {
  const order = await buyTickets({ viewer: await signInViewer() });
  await openAdmin("box_office", `/orders/${order.id}`);

  await page.getByRole("button", { name: "Refund" }).click();
  await page.getByLabel("Reason").fill("The viewer is ill");
  await page.getByRole("button", { name: "Refund the order" }).click();
  await expect(page.getByRole("region", { name: "Refund" })).toContainText("The viewer is ill");
  await advanceClock(0);

  await expect(page.getByRole("region", { name: "History" })).toContainText("Refund completed");
});

test("shows an order to support without its actions", async ({
  page,
  openAdmin,
  signInViewer,
  buyTickets,
}) => {
  const order = await buyTickets({ viewer: await signInViewer() });
  await openAdmin("support", `/orders/${order.id}`);

  await expect(page.getByRole("heading", { name: order.number })).toBeVisible();
  await expect(page.getByRole("button", { name: /Refund|Resend/ })).toHaveCount(0);
});
