import { and, eq, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { type CheckInRow, checkIns } from "../../db/schema/checkIns.ts";
import { type TicketRow, tickets } from "../../db/schema/orders.ts";
import { bindParameter, defineStatement } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { getPerformanceDetails, type PerformanceDetails } from "../catalog/performanceDetails.ts";
import { findTicket, type TicketMatch } from "../orders/findTicket.ts";
import { lockProfile } from "../profiles/profiles.ts";
import { addAttendance } from "./attendance.ts";
import { getScanResult } from "./getScanResult.ts";
import { type CheckInDetails, getCheckInDetails } from "./readCheckIns.ts";
import type { CheckInResult, Scan } from "./schemas.ts";

/** `offlineScannedAt` is set for a scan from a scanner's offline queue. */
type CheckInRequest = Scan & { staffId: string; offlineScannedAt?: Date };
type ScanOutcome = { result: CheckInResult; ticket: TicketRow | null };

const updateToUsed = defineStatement((db) =>
  db
    .update(tickets)
    .set({
      status: "used",
      scannedAt: bindParameter("scannedAt"),
      entrance: bindParameter("entrance"),
    })
    .where(
      and(
        eq(tickets.id, sql.placeholder("ticketId")),
        eq(tickets.qrPayload, sql.placeholder("qrPayload")),
        eq(tickets.status, "valid"),
        isNull(tickets.refundRequestedAt),
      ),
    )
    .prepare(),
);

const insertCheckIn = defineStatement((db) =>
  db
    .insert(checkIns)
    .values({
      id: bindParameter("id"),
      performanceId: bindParameter("performanceId"),
      ticketId: bindParameter("ticketId"),
      staffId: bindParameter("staffId"),
      entrance: bindParameter("entrance"),
      result: bindParameter("result"),
      wasOffline: bindParameter("wasOffline"),
      scannedAt: bindParameter("scannedAt"),
    })
    .prepare(),
);

/** Marks the ticket as used, unless it is refused or another request changed it after `match`. */
async function consumeTicket(
  tx: Transaction,
  match: TicketMatch | undefined,
  details: PerformanceDetails,
  usage: { scannedAt: Date; entrance: string },
): Promise<ScanOutcome> {
  if (!match) return { result: "unknown", ticket: null };
  const { ticket } = match;
  const result = match.isReplaced ? "replaced" : getScanResult(ticket, details.performance);
  if (result !== "accepted") return { result, ticket };

  const [update] = await updateToUsed(tx).execute({
    ...usage,
    ticketId: ticket.id,
    qrPayload: ticket.qrPayload,
  });
  if (update.affectedRows === 1) return { result, ticket: { ...ticket, ...usage, status: "used" } };

  const [row] = await tx.select().from(tickets).where(eq(tickets.id, ticket.id)).for("update");
  const lockedTicket = requireFound(row);
  const isReplaced = lockedTicket.qrPayload !== ticket.qrPayload;
  // The ticket is locked now, so the second call cannot miss again.
  return consumeTicket(tx, { ...match, ticket: lockedTicket, isReplaced }, details, usage);
}

/** Records a scan and admits its ticket when it is valid. A repeated id returns the first result. */
export async function checkInTicket(
  { db, clock }: AppContext,
  { input, offlineScannedAt, ...request }: CheckInRequest,
): Promise<CheckInDetails> {
  const [details, match] = await Promise.all([
    getPerformanceDetails(db, request.performanceId),
    findTicket(db, input),
  ]);
  const { staffId, entrance, performanceId } = request;
  try {
    return await runTransaction(db, async (tx) => {
      const profile = match?.userId ? await lockProfile(tx, match.userId) : undefined;
      const now = clock.now();
      const scannedAt = offlineScannedAt ?? now;
      const { result, ticket } = await consumeTicket(tx, match, details, { scannedAt, entrance });
      const checkIn: CheckInRow = {
        ...request,
        ticketId: ticket?.id ?? null,
        result,
        wasOffline: offlineScannedAt !== undefined,
        scannedAt,
        undoneAt: null,
      };
      await insertCheckIn(tx).execute(checkIn);

      if (ticket && result === "accepted") {
        await recordAudit(tx, { staffId, action: "ticket.check_in", entityId: ticket.id, now });
        if (profile) await addAttendance(tx, profile.userId, details, now);
      }
      const ticketDetails =
        ticket && ticket.performanceId !== performanceId
          ? await getPerformanceDetails(tx, ticket.performanceId)
          : details;
      return { checkIn, ticket, details: ticketDetails };
    });
  } catch (error) {
    if (isDuplicateKeyError(error)) return getCheckInDetails(db, request.id);
    throw error;
  }
}
