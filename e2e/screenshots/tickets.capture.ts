import path from "node:path";
import { expect } from "@playwright/test";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { SCREENSHOTS_DIRECTORY } from "../support/paths";
import { findFreeSeatIds, findPerformance } from "../support/purchases";
import { describeAppVariants, test } from "../support/scenarios";
import { openSharedDocument } from "../support/tickets";

const performanceIdsByState = {
  valid: "kyz-zhibek-almaty-1",
  rescheduled: "cherry-orchard-almaty-1",
  used: "cherry-orchard-almaty-past",
  refunded: "abai-almaty-1",
} as const;

describeAppVariants(() => {
  test("my tickets", async ({ page, t, api, testViewer, openApp, openScreen, capture }) => {
    const tickets = await api.list<Ticket>("/me/tickets", { token: testViewer.token });
    await openApp({ city: "almaty", viewer: testViewer });
    await page.getByRole("tab", { name: t("screens.Tickets") }).tap();
    await expect(page.getByText(t("tickets:sections.upcoming"))).toBeVisible();
    await capture("tickets");

    for (const [state, performanceId] of Object.entries(performanceIdsByState)) {
      const ticket = tickets.find(({ performance }) => performance.id === performanceId);
      await openScreen("TicketDetail", { orderId: String(ticket?.orderId) });
      await expect(page.getByText(String(ticket?.order.number))).toBeVisible();
      await capture(`ticket-${state}`);
    }
  });

  test("no tickets", async ({ page, t, signInViewer, openApp, capture }) => {
    await openApp({ city: "almaty", viewer: await signInViewer() });
    await page.getByRole("tab", { name: t("screens.Tickets") }).tap();
    await expect(page.getByText(t("tickets:empty.title"))).toBeVisible();
    await capture("tickets-empty");
  });

  test("invitation", async ({ page, t, api, signInViewer, signInStaff, openApp, capture }) => {
    const viewer = await signInViewer();
    const performance = await findPerformance(api, { showId: "hamlet" });
    const seatIds = (await findFreeSeatIds(api, performance)).slice(0, 1);
    const { token } = await signInStaff("admin");
    const order = await api.post<{ id: string }>(
      `/staff/performances/${performance.id}/invitations`,
      {
        token,
        body: { seatIds, email: viewer.email },
      },
    );
    await openApp({ city: "almaty", viewer });
    await page.getByRole("tab", { name: t("screens.Tickets") }).tap();
    await page.getByText(t("tickets:states.invitation")).tap();
    await page.getByRole("img", { name: t("tickets:qrCode") }).waitFor();
    await capture("ticket-invitation");

    await page.getByRole("button", { name: t("tickets:replace.action") }).tap();
    await expect(page.getByText(t("tickets:replace.confirmTitle"))).toBeVisible();
    await capture("ticket-replace-confirmation");

    await api.post(`/staff/orders/${order.id}/refund`, { token, body: { reason: "Sent twice" } });
    await page.reload();
    await page.getByRole("tab", { name: t("screens.Tickets") }).tap();
    await expect(page.getByText(t("tickets:states.revoked"))).toBeVisible();
    await capture("tickets-invitation-withdrawn");

    await page.getByText(t("tickets:states.revoked")).tap();
    await expect(page.getByText(t("tickets:status.revoked"))).toBeVisible();
    await capture("ticket-invitation-withdrawn");
  });

  test("refund", async ({ page, t, signInViewer, buyTickets, openApp, openScreen, capture }) => {
    const viewer = await signInViewer();
    const order = await buyTickets({ viewer });
    await openApp({ city: "almaty", viewer });
    await openScreen("TicketDetail", { orderId: order.id });
    await page.getByRole("button", { name: t("tickets:refund.request") }).tap();
    await expect(page.getByText(t("tickets:refund.confirmTitle"))).toBeVisible();
    await capture("ticket-refund-confirmation");

    await page.getByRole("button", { name: /₸/ }).tap();
    await expect(page.getByText(t("tickets:refund.confirmTitle"))).toBeHidden();
    await capture("ticket-refund-requested");
  });

  test("offline ticket after the refund deadline", async ({
    page,
    t,
    api,
    testViewer,
    variantName,
    openApp,
    openScreen,
    setOffline,
    capture,
  }) => {
    const tickets = await api.list<Ticket>("/me/tickets", { token: testViewer.token });
    const ticket = tickets.find(({ performance }) => performance.id === "seagull-almaty-1");
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("TicketDetail", { orderId: String(ticket?.orderId) });
    await page.getByRole("img", { name: t("tickets:qrCode") }).waitFor();
    await setOffline(true);
    await page.getByRole("button", { name: t("tickets:replace.action") }).scrollIntoViewIfNeeded();
    await capture("ticket-actions-offline");

    await page.getByRole("button", { name: t("tickets:pdf.send") }).tap();
    const documentPage = await openSharedDocument(page);
    const pdfPath = path.join(SCREENSHOTS_DIRECTORY, variantName, "ticket.pdf");
    await documentPage.pdf({ format: "A4", path: pdfPath });
  });
});
