import { expect, type Page } from "@playwright/test";
import type { Order, Ticket } from "@/lib/api/generated/types.gen";
import { groupTicketsByOrder } from "@/lib/ticketOrders";
import type { Viewer } from "./accounts";
import { test as baseTest } from "./fixtures";

type Purchase = { viewer: Viewer; order: Order; tickets: Ticket[] };

export const test = baseTest.extend<{ openPurchase(performanceId?: string): Promise<Purchase> }>({
  /** Buys two seats as a new viewer and opens the first ticket from My tickets. */
  async openPurchase({ page, api, signInViewer, buyTickets, openApp }, provide) {
    await provide(async (performanceId) => {
      const viewer = await signInViewer();
      const order = await buyTickets({ viewer, performanceId });
      await openApp({ city: "almaty", viewer });
      await openFirstOrder(page);
      const tickets = await api.list<Ticket>("/me/tickets", { token: viewer.token });
      return { viewer, order, tickets: groupTicketsByOrder(tickets)[0]?.tickets ?? [] };
    });
  },
});

export async function openFirstOrder(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "My tickets" }).tap();
  await page.getByText("2 tickets").tap();
  await expect(page.getByText("Ticket 1 of 2")).toBeVisible();
}
