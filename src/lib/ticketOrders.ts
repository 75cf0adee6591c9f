import type { OrderPerformance, OrderSeat, Ticket } from "./api/generated/types.gen";

const MINUTE_MS = 60_000;
// Hermes creates a native collator for every `localeCompare` call.
const seatCollator = new Intl.Collator("en", { numeric: true });

/** An order's tickets, with the fields that they share. */
export type TicketOrder = Ticket["order"] & {
  id: string;
  performance: OrderPerformance;
  tickets: [Ticket, ...Ticket[]];
};

export type TicketState =
  | "valid"
  | "invitation"
  | "rescheduled"
  | "cancelled"
  | "used"
  | "ended"
  | "refundRequested"
  | "refunded"
  | "revoked";

export type RefundAvailability = "allowed" | "deadlinePassed" | "ticketUsed" | "notApplicable";

export function compareSeats(left: OrderSeat, right: OrderSeat): number {
  const getSeatKey = ({ section, row, label }: OrderSeat): string => `${section} ${row} ${label}`;
  return seatCollator.compare(getSeatKey(left), getSeatKey(right));
}

/** Each order's tickets are sorted by seat. */
export function groupTicketsByOrder(tickets: Ticket[]): TicketOrder[] {
  const ordersById = new Map<string, TicketOrder>();
  for (const ticket of [...tickets].sort(compareSeats)) {
    const { orderId: id, performance } = ticket;
    const order = ordersById.get(id);
    if (order) order.tickets.push(ticket);
    else ordersById.set(id, { ...ticket.order, id, performance, tickets: [ticket] });
  }
  return [...ordersById.values()];
}

export function getEndTime({ startsAt, durationMin }: OrderPerformance): number {
  return Date.parse(startsAt) + durationMin * MINUTE_MS;
}

/** An order stays upcoming until its performance ends, so that a late viewer finds it on top. */
export function splitOrdersByTime(
  orders: TicketOrder[],
  now: number,
): { upcoming: TicketOrder[]; past: TicketOrder[] } {
  const sortedOrders = [...orders].sort(
    (left, right) => Date.parse(left.performance.startsAt) - Date.parse(right.performance.startsAt),
  );
  const isUpcoming = (order: TicketOrder): boolean =>
    order.status !== "refunded" && now < getEndTime(order.performance);
  return {
    upcoming: sortedOrders.filter(isUpcoming),
    past: sortedOrders.filter((order) => !isUpcoming(order)).reverse(),
  };
}

export function getTicketState({ status, order, performance }: Ticket, now: number): TicketState {
  if (status === "refunded") return order.kind === "invitation" ? "revoked" : "refunded";
  if (order.status === "refund_requested") return "refundRequested";
  if (status === "used") return "used";
  if (performance.status === "cancelled") return "cancelled";
  if (now >= getEndTime(performance)) return "ended";
  if (performance.status === "rescheduled") return "rescheduled";
  return order.kind === "invitation" ? "invitation" : "valid";
}

/** An order counts as used once every one of its tickets is. */
export function getOrderState({ tickets }: TicketOrder, now: number): TicketState {
  return (
    tickets.map((ticket) => getTicketState(ticket, now)).find((state) => state !== "used") ?? "used"
  );
}

/** Whether check-in would accept the ticket. It ignores the phone's clock, which may be wrong. */
export function isTicketAdmissible({ status, order, performance }: Ticket): boolean {
  return status === "valid" && order.status === "paid" && performance.status !== "cancelled";
}

/** `now` is the server's time. The server checks the same rule again on the request. */
export function getRefundAvailability(order: TicketOrder, now: number): RefundAvailability {
  if (order.status !== "paid" || order.kind !== "purchase") return "notApplicable";
  if (order.tickets.some((ticket) => ticket.status === "used")) return "ticketUsed";
  if (order.performance.status === "cancelled") return "allowed";
  return now <= Date.parse(order.performance.refundDeadline) ? "allowed" : "deadlinePassed";
}
