import { expect } from "@playwright/test";
import { describeAppVariants, test } from "../support/scenarios";

test.use({ serverName: "ticket-cancellation" });

describeAppVariants(() => {
  test("cancelled ticket", async ({
    page,
    t,
    api,
    signInViewer,
    signInStaff,
    buyTickets,
    openApp,
    openScreen,
    capture,
  }) => {
    const viewer = await signInViewer();
    const order = await buyTickets({ viewer, seatCount: 1 });
    await api.post(`/staff/performances/${order.performanceId}/cancel`, {
      token: (await signInStaff("admin")).token,
      body: { refundAllOrders: false },
    });
    await openApp({ city: "almaty", viewer });
    await openScreen("TicketDetail", { orderId: order.id });
    await expect(page.getByText(t("tickets:status.cancelled"))).toBeVisible();
    await capture("ticket-cancelled");
  });
});
