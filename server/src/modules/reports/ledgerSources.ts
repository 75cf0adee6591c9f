import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/mysql-core";
import { orders, payments, refunds } from "../../db/schema/orders.ts";
import { matchPeriod } from "./period.ts";
import type { EntryType, LedgerFilter } from "./schemas.ts";

/** Money moves when a payment is captured or a refund completes, whatever the order's status. */
export const ledgerSources = {
  payment: { table: payments, occurredAt: payments.capturedAt },
  refund: { table: refunds, occurredAt: refunds.completedAt },
};

/** The condition on the table of `ledgerSources[type]`. */
export function matchEntries(type: EntryType, filter: LedgerFilter): SQL | undefined {
  if (filter.type && filter.type !== type) return sql`false`;
  const { table, occurredAt } = ledgerSources[type];
  return and(
    matchPeriod(occurredAt, filter),
    // Withdrawing an invitation leaves a refund row of 0.
    gt(table.amountKzt, 0),
    filter.performanceId
      ? inArray(
          table.orderId,
          new QueryBuilder()
            .select({ id: orders.id })
            .from(orders)
            .where(eq(orders.performanceId, filter.performanceId)),
        )
      : undefined,
  );
}
