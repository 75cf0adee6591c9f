import { and, desc, eq, inArray, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { performances } from "../../db/schema/catalog.ts";
import { orders, paidOrderStatuses, tickets } from "../../db/schema/orders.ts";
import type { VoteLevel } from "../../db/schema/votes.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { removePoints } from "../rewards/points.ts";
import {
  deleteVote,
  findVote,
  listVotesForShow,
  saveVotes,
  type VoteChange,
  WEIGHT_BY_LEVEL,
} from "./writeVote.ts";

type VoteKey = { userId: string; showId: string };
type Voters = { userIds: string[]; showId: string };
type VoterTicket = Awaited<ReturnType<typeof listVoterTickets>>[number];

/** `cityId` is the city of the performance that supports the level. */
export type DerivedVote =
  { level: "want"; cityId: null } | { level: Exclude<VoteLevel, "want">; cityId: string };

const selectTicketsForShow = defineStatement((db) =>
  db
    .select({
      userId: orders.userId,
      status: tickets.status,
      kind: orders.kind,
      cityId: performances.cityId,
    })
    // MySQL would otherwise read every order of a performance that is selling fast.
    .from(orders, { forceIndex: "orders_user" })
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .innerJoin(tickets, eq(tickets.orderId, orders.id))
    .where(
      and(
        matchAnyOf(orders.userId, "userIds"),
        eq(performances.showId, sql.placeholder("showId")),
        inArray(orders.status, paidOrderStatuses),
      ),
    )
    .orderBy(desc(orders.paidAt))
    .prepare(),
);

/** Newest order first. */
function listVoterTickets(db: Queryable, voters: Voters) {
  return selectTicketsForShow(db).execute(voters);
}

function getDerivedVote(rows: VoterTicket[]): DerivedVote {
  const usedTicket = rows.find((row) => row.status === "used");
  if (usedTicket) return { level: "attended", cityId: usedTicket.cityId };
  const purchasedTicket = rows.find((row) => row.kind === "purchase");
  if (purchasedTicket) return { level: "with_ticket", cityId: purchasedTicket.cityId };
  return { level: "want", cityId: null };
}

export async function deriveVote(db: Queryable, { userId, showId }: VoteKey): Promise<DerivedVote> {
  return getDerivedVote(await listVoterTickets(db, { userIds: [userId], showId }));
}

/**
 * Brings the votes of distinct viewers in line with their tickets. An upgrade moves a vote to the
 * performance's city. Payment and check-in pass `createIfMissing`; a refund or an undo does not.
 */
export async function updateVoteLevels(
  tx: Transaction,
  { createIfMissing, now, ...voters }: Voters & { createIfMissing: boolean; now: Date },
): Promise<void> {
  const { userIds, showId } = voters;
  const previousVotes = await listVotesForShow(tx, voters);
  const voterTickets = await listVoterTickets(tx, voters);

  const changes: VoteChange[] = [];
  for (const userId of userIds) {
    const previousVote = previousVotes.find((vote) => vote.userId === userId);
    if (!previousVote && !createIfMissing) continue;
    const { level, cityId: ticketCityId } = getDerivedVote(
      voterTickets.filter((ticket) => ticket.userId === userId),
    );
    if (level === previousVote?.level) continue;

    const isDowngrade =
      previousVote && WEIGHT_BY_LEVEL[level] < WEIGHT_BY_LEVEL[previousVote.level];
    const cityId = isDowngrade ? previousVote.cityId : ticketCityId;
    if (!cityId) continue;
    const isFromCheckIn = !previousVote && level === "attended";
    const vote = { userId, showId, cityId, level, isFromCheckIn, updatedAt: now };
    changes.push({ vote, previousVote });
  }
  await saveVotes(tx, showId, changes);
}

/** After an undone check-in, lowers the vote, or removes one that only a guest's check-in created. */
export async function revertAttendedVote(
  tx: Transaction,
  { now, ...key }: VoteKey & { now: Date },
): Promise<void> {
  const { userId, showId } = key;
  const vote = await findVote(tx, key);
  if (vote?.isFromCheckIn && (await deriveVote(tx, key)).level === "want") {
    await deleteVote(tx, vote);
    // The points of an earlier, withdrawn vote stay.
    await removePoints(tx, { userId, reason: "vote", sourceId: showId, since: vote.updatedAt });
  } else {
    await updateVoteLevels(tx, { userIds: [userId], showId, createIfMissing: false, now });
  }
}
