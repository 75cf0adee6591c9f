import { and, eq, gt, inArray, ne, or, type SQL, sql } from "drizzle-orm";
import { performances } from "../../db/schema/catalog.ts";
import { orders } from "../../db/schema/orders.ts";
import { performanceSeats } from "../../db/schema/seats.ts";

/** A condition on `performances`: it is on the playbill once its show is published. */
export function isUpcoming(now: Date): SQL | undefined {
  return and(gt(performances.startsAt, now), ne(performances.status, "cancelled"));
}

/** A condition on `performances`: a viewer has, had or may still get a ticket for it. */
export function hasSales(now: Date): SQL {
  const isPaidOrPayable = or(
    inArray(orders.status, ["paid", "refund_requested", "refunded"]),
    gt(orders.expiresAt, now),
  );
  const orderCondition = and(eq(orders.performanceId, performances.id), isPaidOrPayable);
  const holdCondition = and(
    eq(performanceSeats.performanceId, performances.id),
    eq(performanceSeats.state, "held"),
    gt(performanceSeats.holdExpiresAt, now),
  );
  return sql`(exists (select 1 from ${orders} where ${orderCondition})
    or exists (select 1 from ${performanceSeats} where ${holdCondition}))`;
}
