import { and, eq } from "drizzle-orm";
import { type PerformanceRow, performances } from "../../db/schema/catalog.ts";
import { orders, tickets } from "../../db/schema/orders.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { PerformanceDetails } from "../catalog/performanceDetails.ts";
import { createPrompts, deletePrompts } from "../prompts/prompts.ts";
import { addPoints, removePoints } from "../rewards/points.ts";
import { revertAttendedVote, updateVoteLevels } from "../votes/voteLevel.ts";

// Callers hold the viewer's profile lock and have already updated the ticket.

export async function addAttendance(
  tx: Transaction,
  userIds: string[],
  { performance, show }: PerformanceDetails,
  now: Date,
): Promise<void> {
  if (userIds.length === 0) return;
  const { showId } = performance;
  const award = { reason: "attendance", sourceId: performance.id, showId, now } as const;
  await addPoints(tx, ...userIds.map((userId) => ({ ...award, userId })));
  await createPrompts(tx, { userIds, showId, showTitle: show.title, now });
  // Last, because the audience of one show shares the rows of its vote totals.
  await updateVoteLevels(tx, { userIds, showId, createIfMissing: true, now });
}

/** Points stay while another ticket for the performance is used, and prompts one for the show. */
export async function removeAttendance(
  tx: Transaction,
  userId: string,
  { id: performanceId, showId }: PerformanceRow,
  now: Date,
): Promise<void> {
  const usedTickets = await tx
    .select({ performanceId: orders.performanceId })
    .from(orders)
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .innerJoin(tickets, eq(tickets.orderId, orders.id))
    .where(
      and(eq(orders.userId, userId), eq(performances.showId, showId), eq(tickets.status, "used")),
    );
  if (!usedTickets.some((ticket) => ticket.performanceId === performanceId)) {
    await removePoints(tx, { userId, reason: "attendance", sourceId: performanceId });
  }
  if (usedTickets.length === 0) await deletePrompts(tx, { userId, showId });
  await revertAttendedVote(tx, { userId, showId, now });
}
