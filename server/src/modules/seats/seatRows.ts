import { and, eq, inArray, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { insertInBatches } from "../../db/insertInBatches.ts";
import { hallSeats, type PerformanceRow } from "../../db/schema/catalog.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import type { Transaction } from "../../db/transaction.ts";

type PerformanceHall = Pick<PerformanceRow, "id" | "hallId">;

/** Adds a free seat row for each seat of the performance's hall. */
export async function createPerformanceSeats(
  db: Queryable,
  { id, hallId }: PerformanceHall,
): Promise<void> {
  await db.execute(sql`
    insert into ${performanceSeats} (performance_id, seat_id)
    select ${id}, ${hallSeats.seatId} from ${hallSeats} where ${hallSeats.hallId} = ${hallId}`);
}

/** Follows a change of hall. The caller must have locked the seats and found none held or sold. */
export async function replacePerformanceSeats(
  tx: Transaction,
  performance: PerformanceHall,
): Promise<void> {
  await tx.delete(performanceSeats).where(eq(performanceSeats.performanceId, performance.id));
  await createPerformanceSeats(tx, performance);
}

/** Follows a hall edit. The caller must have locked `removedSeatIds` and found none held or sold. */
export async function updatePerformanceSeats(
  tx: Transaction,
  performanceId: string,
  { addedSeatIds, removedSeatIds }: { addedSeatIds: string[]; removedSeatIds: string[] },
): Promise<void> {
  await tx
    .delete(performanceSeats)
    .where(
      and(
        eq(performanceSeats.performanceId, performanceId),
        inArray(performanceSeats.seatId, removedSeatIds),
      ),
    );
  await insertInBatches(
    tx,
    performanceSeats,
    addedSeatIds.map((seatId) => ({ performanceId, seatId })),
  );
}
