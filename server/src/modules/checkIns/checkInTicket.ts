import type { AppContext } from "../../context.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { type CheckInRow, checkIns } from "../../db/schema/checkIns.ts";
import { type TicketRow, tickets } from "../../db/schema/orders.ts";
import { defineStatement, lookUpValue, matchAnyOf } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { defineBatch } from "../../lib/batch.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { getPerformanceDetails, type PerformanceDetails } from "../catalog/performanceDetails.ts";
import { findTicket, type TicketMatch } from "../orders/findTicket.ts";
import { lockProfiles } from "../profiles/profiles.ts";
import { addAttendance } from "./attendance.ts";
import { getScanResult } from "./getScanResult.ts";
import { type CheckInDetails, getCheckInDetails } from "./readCheckIns.ts";
import type { CheckInResult, Scan } from "./schemas.ts";

/** `offlineScannedAt` is set for a scan from a scanner's offline queue. */
type CheckInRequest = Scan & { staffId: string; offlineScannedAt?: Date };
type MatchedScan = CheckInRequest & { match: TicketMatch | undefined };
type DecidedScan = { checkIn: CheckInRow; ticket: TicketRow | null; userId: string | null };

const selectTicketsForUpdate = defineStatement((db) =>
  db.select().from(tickets).where(matchAnyOf(tickets.id, "ticketIds")).for("update").prepare(),
);

const updateToUsed = defineStatement((db) =>
  db
    .update(tickets)
    .set({
      status: "used",
      scannedAt: lookUpValue(tickets.id, "ticketIds", "scanTimes"),
      entrance: lookUpValue(tickets.id, "ticketIds", "entrances"),
    })
    .where(matchAnyOf(tickets.id, "ticketIds"))
    .prepare(),
);

/** `lockedTicket` decides, because another request may have changed the ticket after `match`. */
function getMatchResult(
  match: TicketMatch | undefined,
  lockedTicket: TicketRow | undefined,
  door: PerformanceDetails,
): CheckInResult {
  if (!match || !lockedTicket) return "unknown";
  if (match.isReplaced || match.ticket.qrPayload !== lockedTicket.qrPayload) return "replaced";
  return getScanResult(lockedTicket, door.performance);
}

function decideScan(
  { id, performanceId, staffId, entrance, offlineScannedAt, match }: MatchedScan,
  lockedTickets: TicketRow[],
  door: PerformanceDetails,
  now: Date,
): DecidedScan {
  const ticket = lockedTickets.find((lockedTicket) => lockedTicket.id === match?.ticket.id);
  const result = getMatchResult(match, ticket, door);
  const scannedAt = offlineScannedAt ?? now;
  const usage = result === "accepted" ? ({ status: "used", scannedAt, entrance } as const) : {};
  return {
    checkIn: {
      id,
      performanceId,
      ticketId: ticket?.id ?? null,
      staffId,
      entrance,
      result,
      wasOffline: offlineScannedAt !== undefined,
      scannedAt,
      undoneAt: null,
    },
    ticket: ticket ? { ...ticket, ...usage } : null,
    userId: match?.userId ?? null,
  };
}

async function markTicketsUsed(
  tx: Transaction,
  acceptedCheckIns: CheckInRow[],
  now: Date,
): Promise<void> {
  if (acceptedCheckIns.length === 0) return;
  await updateToUsed(tx).execute({
    ticketIds: acceptedCheckIns.map((checkIn) => checkIn.ticketId),
    scanTimes: acceptedCheckIns.map((checkIn) => checkIn.scannedAt),
    entrances: acceptedCheckIns.map((checkIn) => checkIn.entrance),
  });
  await recordAudit(
    tx,
    ...acceptedCheckIns.map(({ staffId, ticketId }) => ({
      staffId,
      action: "ticket.check_in" as const,
      entityId: String(ticketId),
      now,
    })),
  );
}

/** The `details` of a result describe the door's performance. */
const recordScan = defineBatch<AppContext, MatchedScan, CheckInDetails>({
  getGroupKey: (scan) => scan.performanceId,
  getExclusiveKey: (scan) => scan.match?.ticket.id ?? scan.id,
  run: ({ db, clock }, scans) =>
    runTransaction(db, async (tx) => {
      const door = await getPerformanceDetails(tx, scans[0].performanceId);
      const profiles = await lockProfiles(
        tx,
        scans.map((scan) => scan.match?.userId ?? null),
      );
      const lockedTickets = await selectTicketsForUpdate(tx).execute({
        ticketIds: scans.map((scan) => scan.match?.ticket.id ?? null),
      });
      const now = clock.now();
      const decidedScans = scans.map((scan) => decideScan(scan, lockedTickets, door, now));
      await tx.insert(checkIns).values(decidedScans.map((scan) => scan.checkIn));

      const acceptedScans = decidedScans.filter((scan) => scan.checkIn.result === "accepted");
      await markTicketsUsed(
        tx,
        acceptedScans.map((scan) => scan.checkIn),
        now,
      );
      const admittedUserIds = [...profiles.values()]
        .map((profile) => profile.userId)
        .filter((userId) => acceptedScans.some((scan) => scan.userId === userId));
      await addAttendance(tx, admittedUserIds, door, now);
      return decidedScans.map(({ checkIn, ticket }) => ({ checkIn, ticket, details: door }));
    }),
});

/** Records a scan and admits its ticket when it is valid. A repeated id returns the first result. */
export async function checkInTicket(
  context: AppContext,
  request: CheckInRequest,
): Promise<CheckInDetails> {
  const match = await findTicket(context.db, request.input);
  try {
    const recordedScan = await recordScan(context, { ...request, match });
    const isOtherPerformance = match && match.ticket.performanceId !== request.performanceId;
    if (!isOtherPerformance) return recordedScan;
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
  }
  return getCheckInDetails(context.db, request.id);
}
