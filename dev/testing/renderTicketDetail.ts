import { screen } from "@testing-library/react-native";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { renderApp, type TestApp } from "./renderApp";

/** Opens the order of `tickets` as a signed-in viewer and waits until it is on screen. */
export async function renderTicketDetail(tickets: Ticket[], ticketId?: string): Promise<TestApp> {
  const app = await renderApp({
    route: "TicketDetail",
    params: { orderId: tickets[0]?.orderId, ticketId },
    signedIn: true,
    prepare: ({ state }) => (state.tickets = tickets),
  });
  await screen.findByText(/^Order \d/);
  return app;
}
