import { and, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { checkIns } from "../../db/schema/checkIns.ts";
import { tickets } from "../../db/schema/orders.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { lockOrder } from "../orders/lockOrder.ts";
import { removeAttendance } from "./attendance.ts";
import { checkInErrors } from "./errors.ts";
import { type CheckInDetails, getCheckInDetails } from "./readCheckIns.ts";

/** Makes the ticket of an accepted check-in valid again. Repeating the call changes nothing. */
export function undoCheckIn(
  { db, clock }: AppContext,
  { checkInId, staffId }: { checkInId: string; staffId: string },
): Promise<CheckInDetails> {
  return runTransaction(db, async (tx) => {
    const { checkIn, ticket, details } = await getCheckInDetails(tx, checkInId);
    if (!ticket || checkIn.result !== "accepted") throw new ApiError(checkInErrors.notUndoable);
    const { order, profile } = await lockOrder(tx, ticket.orderId);
    const now = clock.now();

    const [update] = await tx
      .update(checkIns)
      .set({ undoneAt: now })
      .where(and(eq(checkIns.id, checkInId), isNull(checkIns.undoneAt)));
    if (update.affectedRows === 1) {
      if (order.status === "refunded") throw new ApiError(checkInErrors.notUndoable);
      await tx
        .update(tickets)
        .set({ status: "valid", scannedAt: null, entrance: null })
        .where(eq(tickets.id, ticket.id));
      await recordAudit(tx, { staffId, action: "ticket.undo_check_in", entityId: ticket.id, now });
      if (profile) await removeAttendance(tx, profile.userId, details.performance, now);
    }
    return getCheckInDetails(tx, checkInId);
  });
}
