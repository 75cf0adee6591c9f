import { expect } from "@playwright/test";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { findFreeSeatIds, findPerformance, createOrder } from "../support/purchases";
import { admitAtEntrance, listTickets } from "../support/scanner";
import { describeAdminVariants, test } from "../support/scenarios";

const OVERDUE_MS = 25 * 60 * 60 * 1000;

test.use({ serverName: "box-office-screenshots" });

describeAdminVariants(() => {
  test("seat map", async ({ page, api, openAdmin, signInViewer, capture }) => {
    const performance = await findPerformance(api);
    const session = await openAdmin("box_office", "/box-office");
    await expect(page.getByRole("row").nth(3)).toBeVisible();
    await capture("box-office-list");

    const seatIds = await findFreeSeatIds(api, performance);
    const path = `/staff/performances/${performance.id}`;
    const token = session?.token;
    await api.post(`${path}/seats/block`, { token, body: { seatIds: seatIds.slice(0, 8) } });
    const invitation = { email: "madina.guest@example.kz", seatIds: seatIds.slice(8, 10) };
    await api.post(`${path}/invitations`, { token, body: invitation });
    await createOrder(api, { viewer: await signInViewer(), performanceId: performance.id });
    await openAdmin("box_office", `/box-office/${performance.id}`);
    await page.getByRole("button", { name: /Invitations|Приглашения/ }).click();
    await capture("box-office-seat-order");

    await page.getByRole("button", { name: /Blocked|Заблокировано/ }).click();
    await capture("box-office-selection");
    await page.getByRole("button", { name: /Invite|Пригласить/ }).click();
    await capture("box-office-invitation");
  });

  test("orders", async ({
    page,
    api,
    openAdmin,
    signInStaff,
    signInViewer,
    buyTickets,
    setPaymentFaults,
    advanceClock,
    capture,
  }) => {
    const viewer = await signInViewer();
    const order = await buyTickets({ viewer });
    const [ticket] = (await listTickets(api, viewer)) as [Ticket];
    const scanner = await signInStaff("scanner");
    await admitAtEntrance(api, scanner, ticket, "North");
    await admitAtEntrance(api, scanner, ticket, "South");
    await openAdmin("box_office", `/orders/${order.id}`);
    await expect(page.getByText(ticket.code).first()).toBeVisible();
    await capture("order-paid");

    await setPaymentFaults({ refund: "decline_refund" });
    await page.getByRole("button", { name: /Refund|возврат/ }).click();
    await page.getByRole("textbox").fill("The viewer fell ill in the interval");
    await capture("order-refund-dialog");
    await page.locator("[role=dialog] [type=submit]").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await advanceClock(OVERDUE_MS);
    await openAdmin("box_office", `/orders/${order.id}`);
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("order-refund-overdue", { fullPage: true });

    await openAdmin("support", "/orders");
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("orders");
  });

  test("refunds after a cancellation", async ({
    page,
    api,
    openAdmin,
    signInStaff,
    signInViewer,
    buyTickets,
    setPaymentFaults,
    advanceClock,
    capture,
  }) => {
    const { token } = await signInStaff("admin");
    const original = await findPerformance(api);
    const { id } = await api.post<{ id: string }>(`/staff/performances/${original.id}/duplicate`, {
      token,
      body: { localStartsAt: `${original.startsAt.slice(0, 10)}T22:30` },
    });
    await buyTickets({ viewer: await signInViewer(), performanceId: id });
    await api.post(`/staff/performances/${id}/cancel`, { token, body: { refundAllOrders: false } });
    await openAdmin("admin", `/performances/${id}/show`);
    await page.locator("section").getByRole("button").click();
    await capture("admin-refund-all");

    await setPaymentFaults({ refund: "unavailable" });
    await page.locator("[role=dialog] [type=submit]").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await advanceClock(0);
    await expect(page.locator("main").getByRole("listitem").first()).toBeVisible();
    await capture("admin-refund-failures", { fullPage: true });
  });
});
