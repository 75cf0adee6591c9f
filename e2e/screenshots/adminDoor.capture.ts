import { expect } from "@playwright/test";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { findFreeSeatIds, findPerformance, createOrder } from "../support/purchases";
import {
  admitAtEntrance,
  listTickets,
  openScanner,
  scanByKeyboard,
  SCANNER_PATH,
} from "../support/scanner";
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

  for (const [name, width, height, colorScheme] of [
    ["390", 390, 844, "light"],
    ["320-dark", 320, 640, "dark"],
  ] as const) {
    test.describe(name, () => {
      test.use({ viewport: { width, height }, colorScheme });

      test("scanner", async ({
        page,
        context,
        api,
        adminUrl,
        openAdmin,
        signInStaff,
        signInViewer,
        buyTickets,
        capture,
      }) => {
        const viewer = await signInViewer();
        const { performanceId } = await buyTickets({ viewer, seatCount: 3 });
        const [first, second, third] = (await listTickets(api, viewer)) as [Ticket, Ticket, Ticket];
        async function captureResult(input: string, state: string): Promise<void> {
          await scanByKeyboard(page, input);
          await expect(page.getByRole("alertdialog")).toBeVisible();
          await capture(`scanner-${name}-${state}`);
          if (state !== "accepted") await page.getByRole("alertdialog").getByRole("button").click();
          await expect(page.getByRole("alertdialog")).toBeHidden();
        }

        await openAdmin(null, SCANNER_PATH);
        await expect(page.getByRole("textbox")).toBeVisible();
        await capture(`scanner-${name}-sign-in`);
        await openAdmin("admin", SCANNER_PATH);
        await page.getByRole("radio").first().check();
        await capture(`scanner-${name}-setup`);

        const session = await signInStaff("scanner");
        await openScanner(page, adminUrl, { session, performanceId });
        await captureResult(first.qrPayload, "accepted");
        await captureResult(first.code, "already-used");
        await captureResult("https://example.kz/menu", "unknown");
        await capture(`scanner-${name}-door`);

        await context.setOffline(true);
        await admitAtEntrance(api, session, second, "South");
        await scanByKeyboard(page, second.code);
        await scanByKeyboard(page, third.code);
        await expect(page.getByRole("status")).toContainText(": 2");
        await page
          .getByRole("button", { name: /Undo|Отменить/ })
          .first()
          .click();
        await capture(`scanner-${name}-offline-undo`);
        await page.keyboard.press("Escape");
        await context.setOffline(false);
        await page.getByRole("alert").scrollIntoViewIfNeeded();
        await capture(`scanner-${name}-conflict`);
      });
    });
  }
});
