import { and, eq, inArray } from "drizzle-orm";
import type { Queryable } from "../../../db/client.ts";
import { performances } from "../../../db/schema/catalog.ts";
import { type OrderRow, orders, refunds } from "../../../db/schema/orders.ts";
import { requireFound } from "../../../http/errors.ts";
import type { PerformanceImpact, RefundProgress } from "./schemas.ts";

async function assertPerformanceExists(db: Queryable, performanceId: string): Promise<void> {
  const [performance] = await db
    .select({ id: performances.id })
    .from(performances)
    .where(eq(performances.id, performanceId));
  requireFound(performance);
}

export function sumTotalKzt(rows: { totalKzt: number }[]): number {
  return rows.reduce((sum, { totalKzt }) => sum + totalKzt, 0);
}

export function listPaidOrders(db: Queryable, performanceId: string): Promise<OrderRow[]> {
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.performanceId, performanceId), eq(orders.status, "paid")));
}

export async function getPerformanceImpact(
  db: Queryable,
  performanceId: string,
): Promise<PerformanceImpact> {
  await assertPerformanceExists(db, performanceId);
  const paidOrders = await listPaidOrders(db, performanceId);
  return {
    // The order of a deleted account still admits someone.
    viewerCount: new Set(paidOrders.map((order) => order.userId ?? order.id)).size,
    ticketCount: paidOrders.flatMap((order) => order.seats).length,
    amountKzt: sumTotalKzt(paidOrders),
  };
}

/** Covers every order that was ever paid, so that the totals do not shrink as refunds complete. */
export async function getRefundProgress(
  db: Queryable,
  performanceId: string,
): Promise<RefundProgress> {
  await assertPerformanceExists(db, performanceId);
  const rows = await db
    .select({
      id: orders.id,
      number: orders.number,
      status: orders.status,
      totalKzt: orders.totalKzt,
      errorCode: refunds.lastErrorCode,
    })
    .from(orders)
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .where(
      and(
        eq(orders.performanceId, performanceId),
        inArray(orders.status, ["paid", "refund_requested", "refunded"]),
      ),
    )
    .orderBy(orders.number);
  const refundedRows = rows.filter(({ status }) => status === "refunded");
  return {
    orderCount: rows.length,
    refundedOrderCount: refundedRows.length,
    amountKzt: sumTotalKzt(rows),
    refundedKzt: sumTotalKzt(refundedRows),
    failures: rows.flatMap(({ id, number, status, totalKzt, errorCode }) =>
      status === "refund_requested" && errorCode
        ? [{ orderId: id, orderNumber: number, amountKzt: totalKzt, errorCode }]
        : [],
    ),
  };
}
