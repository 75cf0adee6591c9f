import { and, desc, eq, inArray, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { performances } from "../../db/schema/catalog.ts";
import { orders, paidOrderStatuses, tickets } from "../../db/schema/orders.ts";
import type { VoteLevel } from "../../db/schema/votes.ts";
import { defineStatement } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { findVote, saveVote, WEIGHT_BY_LEVEL } from "./writeVote.ts";

type VoteKey = { userId: string; showId: string };

/** `cityId` is the city of the performance that supports the level. */
export type DerivedVote =
  { level: "want"; cityId: null } | { level: Exclude<VoteLevel, "want">; cityId: string };

const selectTicketsForShow = defineStatement((db) =>
  db
    .select({ status: tickets.status, kind: orders.kind, cityId: performances.cityId })
    .from(orders)
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .innerJoin(tickets, eq(tickets.orderId, orders.id))
    .where(
      and(
        eq(orders.userId, sql.placeholder("userId")),
        eq(performances.showId, sql.placeholder("showId")),
        inArray(orders.status, paidOrderStatuses),
      ),
    )
    .orderBy(desc(orders.paidAt))
    .prepare(),
);

export async function deriveVote(db: Queryable, key: VoteKey): Promise<DerivedVote> {
  const rows = await selectTicketsForShow(db).execute(key);
  const usedTicket = rows.find((row) => row.status === "used");
  if (usedTicket) return { level: "attended", cityId: usedTicket.cityId };
  const purchasedTicket = rows.find((row) => row.kind === "purchase");
  if (purchasedTicket) return { level: "with_ticket", cityId: purchasedTicket.cityId };
  return { level: "want", cityId: null };
}

/**
 * Brings the viewer's vote in line with their tickets. An upgrade moves it to the performance's
 * city. Payment and check-in pass `createIfMissing`; a refund or an undo does not.
 */
export async function updateVoteLevel(
  tx: Transaction,
  { createIfMissing, now, ...key }: VoteKey & { createIfMissing: boolean; now: Date },
): Promise<void> {
  const vote = await findVote(tx, key);
  if (!vote && !createIfMissing) return;
  const derived = await deriveVote(tx, key);
  if (derived.level === vote?.level) return;

  const isDowngrade = vote && WEIGHT_BY_LEVEL[derived.level] < WEIGHT_BY_LEVEL[vote.level];
  const cityId = isDowngrade ? vote.cityId : derived.cityId;
  if (cityId) await saveVote(tx, { ...key, cityId, level: derived.level, updatedAt: now }, vote);
}
