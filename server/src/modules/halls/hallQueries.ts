import { and, count, countDistinct, eq, inArray, min } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { type HallRow, halls, hallSeats, performances } from "../../db/schema/catalog.ts";
import type { Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import {
  containsText,
  getPageOffset,
  getPageOrder,
  type PageQuery,
} from "../../http/pagination.ts";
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
    query.q ? containsText(halls.name, query.q) : undefined,
    query.ids ? inArray(halls.id, query.ids) : undefined,
  );
  const hallRows = await db
    .select()
    .from(halls)
    .where(condition)
    .orderBy(getPageOrder(query, { createdAt: halls.createdAt, name: halls.name }), halls.id)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  return { items: await summarizeHalls(db, hallRows), total: await db.$count(halls, condition) };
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
  const seatCounts = await db
    .select({
      hallId: hallSeats.hallId,
      seatCount: count(),
      sectionCount: countDistinct(hallSeats.section),
    })
    .from(hallSeats)
    .where(inArray(hallSeats.hallId, hallIds))
    .groupBy(hallSeats.hallId);
  const zones = await db
    .select({ hallId: hallSeats.hallId, zone: hallSeats.zone })
    .from(hallSeats)
    .where(inArray(hallSeats.hallId, hallIds))
    .groupBy(hallSeats.hallId, hallSeats.zone)
    .orderBy(min(hallSeats.y), hallSeats.zone);
  const performanceCounts = await db
    .select({ hallId: performances.hallId, performanceCount: count() })
    .from(performances)
    .where(inArray(performances.hallId, hallIds))
    .groupBy(performances.hallId);

  return hallRows.map(({ id, name }) => {
    const counts = seatCounts.find((row) => row.hallId === id);
    return {
      id,
      name,
      seatCount: counts?.seatCount ?? 0,
      sectionCount: counts?.sectionCount ?? 0,
      zones: zones.filter((row) => row.hallId === id).map((row) => row.zone),
      performanceCount: performanceCounts.find((row) => row.hallId === id)?.performanceCount ?? 0,
    };
  });
}
