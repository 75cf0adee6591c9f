import { and, count, eq, inArray, min } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { containsTranslation } from "../../db/localizedText.ts";
import { type HallRow, halls, hallSeats, performances } from "../../db/schema/catalog.ts";
import type { Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { getPageOffset, getPageOrder, type PageQuery } from "../../http/pagination.ts";
import { deriveTotal } from "../../lib/cappedTotal.ts";
import type { HallSummary, StaffHall } from "./schemas.ts";

/** Serializes edits of a hall with each other and with the creation of its performances. */
export async function lockHall(tx: Transaction, hallId: string): Promise<HallRow> {
  const [hall] = await tx.select().from(halls).where(eq(halls.id, hallId)).for("update");
  return requireFound(hall);
}

export async function listHalls(
  db: Queryable,
  query: PageQuery,
): Promise<{ items: HallSummary[]; total: number }> {
  const condition = and(
    query.q ? containsTranslation(halls.name, query.q) : undefined,
    query.ids ? inArray(halls.id, query.ids) : undefined,
  );
  const hallRows = await db
    .select()
    .from(halls)
    .where(condition)
    .orderBy(getPageOrder(query, { createdAt: halls.createdAt, name: halls.name }), halls.id)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  return {
    items: await summarizeHalls(db, hallRows),
    total: deriveTotal(query, hallRows.length)?.total ?? (await db.$count(halls, condition)),
  };
}

export async function getHall(db: Queryable, hallId: string): Promise<StaffHall> {
  const hallRows = await db.select().from(halls).where(eq(halls.id, hallId));
  const { sectionNames } = requireFound(hallRows[0]);
  const [summary] = await summarizeHalls(db, hallRows);
  const seats = await db
    .select()
    .from(hallSeats)
    .where(eq(hallSeats.hallId, hallId))
    .orderBy(hallSeats.y, hallSeats.x);
  return { ...requireFound(summary), sectionNames, seats };
}

async function summarizeHalls(db: Queryable, hallRows: HallRow[]): Promise<HallSummary[]> {
  const hallIds = hallRows.map((hall) => hall.id);
  const { hallId, section, zone } = hallSeats;
  const [seatGroups, performanceCounts] = await Promise.all([
    db
      .select({ hallId, section, zone, seatCount: count() })
      .from(hallSeats)
      .where(inArray(hallId, hallIds))
      .groupBy(hallId, section, zone)
      .orderBy(min(hallSeats.y), zone),
    db
      .select({ hallId: performances.hallId, performanceCount: count() })
      .from(performances)
      .where(inArray(performances.hallId, hallIds))
      .groupBy(performances.hallId),
  ]);

  return hallRows.map(({ id, name }) => {
    const groups = seatGroups.filter((group) => group.hallId === id);
    return {
      id,
      name,
      seatCount: groups.reduce((sum, group) => sum + group.seatCount, 0),
      sectionCount: new Set(groups.map((group) => group.section)).size,
      zones: [...new Set(groups.map((group) => group.zone))],
      performanceCount: performanceCounts.find((row) => row.hallId === id)?.performanceCount ?? 0,
    };
  });
}
