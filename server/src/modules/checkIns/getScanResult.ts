import type { PerformanceRow } from "../../db/schema/catalog.ts";
import type { TicketRow } from "../../db/schema/orders.ts";
import type { CheckInResult } from "./schemas.ts";

/** The result of scanning the current code of `ticket` at the door of `performance`. */
export function getScanResult(ticket: TicketRow, performance: PerformanceRow): CheckInResult {
  if (ticket.performanceId !== performance.id) return "other_performance";
  if (performance.status === "cancelled") return "cancelled";
  if (ticket.status === "refunded") return "refunded";
  if (ticket.refundRequestedAt) return "refund_requested";
  return ticket.status === "used" ? "already_used" : "accepted";
}
