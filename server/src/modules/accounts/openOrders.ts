import { addMinutes } from "date-fns";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import type { TicketRow } from "../../db/schema/orders.ts";
import type { Locale } from "../../lib/locale.ts";
import {
  listOrderDetails,
  type OrderDetails,
  serializeOrderPerformance,
} from "../orders/readOrders.ts";
import { findViewerRefundError } from "../orders/requestRefund.ts";
import { isTicketAdmissible, listTicketsOfOrder } from "../orders/tickets.ts";
import type { OpenOrder } from "./schemas.ts";

export type OpenOrderDetails = OrderDetails & {
  refundState: OpenOrder["refundState"];
  /** The tickets that check-in would accept, at a performance that has not ended. */
  validTicketCount: number;
};

function countValidTickets(
  { performance, show }: OrderDetails,
  tickets: TicketRow[],
  now: Date,
): number {
  const hasEnded = now >= addMinutes(performance.startsAt, show.durationMin);
  if (hasEnded || performance.status === "cancelled") return 0;
  return tickets.filter(isTicketAdmissible).length;
}

function getRefundState(
  details: OrderDetails,
  tickets: TicketRow[],
  now: Date,
): OpenOrder["refundState"] {
  if (details.order.status === "refund_requested") return "in_progress";
  return findViewerRefundError({ ...details, tickets }, now) ? "unavailable" : "available";
}

/** The orders with valid tickets or a refund that is possible or in progress, soonest first. */
export async function listOpenOrders(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<OpenOrderDetails[]> {
  const openOrders: OpenOrderDetails[] = [];
  for (const details of await listOrderDetails(db, userId)) {
    const tickets = await listTicketsOfOrder(db, details.order.id);
    const refundState = getRefundState(details, tickets, now);
    const validTicketCount = countValidTickets(details, tickets, now);
    if (refundState !== "unavailable" || validTicketCount > 0) {
      openOrders.push({ ...details, refundState, validTicketCount });
    }
  }
  return openOrders.sort(
    (left, right) => left.performance.startsAt.getTime() - right.performance.startsAt.getTime(),
  );
}

export async function getDeletionPreview(
  { db, clock, config }: AppContext,
  userId: string,
  locale: Locale,
): Promise<OpenOrder[]> {
  const openOrders = await listOpenOrders(db, userId, clock.now());
  return openOrders.map((details) => ({
    id: details.order.id,
    performance: serializeOrderPerformance(details, locale, config.PUBLIC_URL),
    ticketCount: details.order.seats.length,
    totalKzt: details.order.totalKzt,
    refundState: details.refundState,
  }));
}
