import { eq, inArray } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { checkIns } from "../../db/schema/checkIns.ts";
import { replacedTicketCodes, type TicketRow } from "../../db/schema/orders.ts";
import { staffMembers } from "../../db/schema/staff.ts";
import type { AuditAction } from "../audit/recordAudit.ts";
import type { OrderDetails } from "../orders/readOrders.ts";
import type { OrderEvent } from "./schemas.ts";

/** An event without a time has not happened. */
type EventCandidate = Omit<OrderEvent, "at"> & { at: Date | null | undefined };

/** The order's events, oldest first, derived from its timestamps, scans and audit entries. */
export async function getOrderHistory(
  db: Queryable,
  { order, payment, refund }: OrderDetails,
  tickets: TicketRow[],
): Promise<OrderEvent[]> {
  const ticketIds = tickets.map((ticket) => ticket.id);
  const [entries, scans, replacements] = await Promise.all([
    db
      .select({ entry: auditEntries, staffName: staffMembers.name })
      .from(auditEntries)
      .innerJoin(staffMembers, eq(staffMembers.id, auditEntries.staffId))
      .where(inArray(auditEntries.entityId, [order.id, ...ticketIds])),
    db
      .select({ checkIn: checkIns, staffName: staffMembers.name })
      .from(checkIns)
      .innerJoin(staffMembers, eq(staffMembers.id, checkIns.staffId))
      .where(inArray(checkIns.ticketId, ticketIds)),
    db.select().from(replacedTicketCodes).where(inArray(replacedTicketCodes.ticketId, ticketIds)),
  ]);
  const listEntries = (action: AuditAction): typeof entries =>
    entries.filter(({ entry }) => entry.action === action);

  const candidates: EventCandidate[] = [
    {
      type: order.kind === "invitation" ? "invited" : "created",
      at: order.createdAt,
      staffName: listEntries("order.invite")[0]?.staffName,
    },
    { type: "payment_captured", at: payment?.capturedAt },
    { type: order.status === "expired" ? "expired" : "failed", at: order.closedAt },
    ...listEntries("order.resend_tickets").map(({ entry, staffName }): EventCandidate => ({
      type: "tickets_resent",
      at: entry.createdAt,
      staffName,
    })),
    ...replacements.map(({ ticketId, replacedAt }): EventCandidate => ({
      type: "codes_replaced",
      at: replacedAt,
      ticketId,
    })),
    ...scans.map(({ checkIn, staffName }): EventCandidate => ({
      type: "scanned",
      at: checkIn.scannedAt,
      staffName,
      ticketId: checkIn.ticketId ?? undefined,
      entrance: checkIn.entrance,
      scanResult: checkIn.result,
    })),
    ...listEntries("ticket.undo_check_in").map(({ entry, staffName }): EventCandidate => ({
      type: "check_in_undone",
      at: entry.createdAt,
      staffName,
      ticketId: entry.entityId,
    })),
    {
      type: "refund_requested",
      at: refund?.requestedAt,
      staffName: listEntries("order.refund")[0]?.staffName,
    },
    { type: "refunded", at: refund?.completedAt },
  ];
  return candidates
    .flatMap(({ at, ...event }) => (at ? [{ ...event, at: at.toISOString() }] : []))
    .sort((left, right) => left.at.localeCompare(right.at));
}
