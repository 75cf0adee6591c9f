import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { getPerformanceDetails } from "../catalog/performanceDetails.ts";
import { createInvitation } from "../orders/createInvitation.ts";
import type { Recipient } from "../orders/emails/orderEmailJob.ts";
import { blockSeats, releaseBlockedSeats } from "../seats/blockSeats.ts";
import type { SeatSelection } from "../seats/seatStates.ts";

export function blockPerformanceSeats(
  { db, clock }: AppContext,
  staffId: string,
  selection: SeatSelection,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const now = clock.now();
    const { performance } = await getPerformanceDetails(tx, selection.performanceId);
    await blockSeats(tx, selection, now);
    await recordAudit(tx, {
      staffId,
      action: "performance.block_seats",
      entityId: performance.id,
      details: { seatCount: selection.seatIds.length, seatIds: selection.seatIds },
      now,
    });
  });
}

export function releasePerformanceSeats(
  { db, clock }: AppContext,
  staffId: string,
  selection: SeatSelection,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const { performance } = await getPerformanceDetails(tx, selection.performanceId);
    const seatCount = await releaseBlockedSeats(tx, selection);
    await recordAudit(tx, {
      staffId,
      action: "performance.release_seats",
      entityId: performance.id,
      details: { seatCount, seatIds: selection.seatIds },
      now: clock.now(),
    });
  });
}

/** Returns the id of the invitation's order. */
export function inviteGuest(
  { db, clock }: AppContext,
  staffId: string,
  invitation: SeatSelection & Recipient,
): Promise<string> {
  return runTransaction(db, async (tx) => {
    const now = clock.now();
    const orderId = await createInvitation(tx, invitation, now);
    const details = { seatCount: invitation.seatIds.length };
    await recordAudit(tx, { staffId, action: "order.invite", entityId: orderId, details, now });
    return orderId;
  });
}
