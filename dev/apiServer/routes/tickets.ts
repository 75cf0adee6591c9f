import { randomBytes } from "node:crypto";
import type { ListTicketsResponse, Order, Ticket } from "@/lib/api/generated/types.gen";
import { defineViewerRoute, respondWithItem, type ApiRequest } from "../route";
import { getAbsoluteUrl } from "./catalog";

function serializeTicket(request: ApiRequest, ticket: Ticket): Ticket {
  const posterThumbnailUrl = getAbsoluteUrl(request, ticket.performance.posterThumbnailUrl);
  return { ...ticket, performance: { ...ticket.performance, posterThumbnailUrl } };
}

export const ticketRoutes = [
  defineViewerRoute<ListTicketsResponse>("GET /me/tickets", (request, state) => ({
    body: { items: state.tickets.map((ticket) => serializeTicket(request, ticket)) },
  })),

  // Returns only the fields of the order that the app reads.
  defineViewerRoute<Pick<Order, "id" | "status">>(
    "POST /orders/:id/refund",
    ({ params }, state) => {
      const tickets = state.tickets.filter(({ orderId }) => orderId === params.id);
      for (const ticket of tickets) ticket.order.status = "refund_requested";
      return respondWithItem(tickets[0] && { id: tickets[0].orderId, status: "refund_requested" });
    },
  ),

  defineViewerRoute<Ticket>("POST /tickets/:id/replace-codes", (request, state) => {
    const ticket = state.tickets.find(({ id }) => id === request.params.id);
    if (ticket) {
      ticket.qrPayload = randomBytes(16).toString("hex").toUpperCase();
      ticket.code = `${ticket.qrPayload.slice(0, 4)}-${ticket.qrPayload.slice(4, 8)}`;
    }
    return respondWithItem(ticket && serializeTicket(request, ticket));
  }),
];
