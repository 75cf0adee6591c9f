import { sql } from "drizzle-orm";
import { type OrderRow, orders } from "../../db/schema/orders.ts";
import { bindParameter, defineStatement, lookUpValue, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";

type OrderStatus = OrderRow["status"];

// `failed` and `expired` repeat when a late payment gives the order a new failure reason.
const allowedTransitions: Record<OrderStatus, OrderStatus[]> = {
  pending: ["paid", "failed", "expired"],
  failed: ["paid", "failed"],
  expired: ["expired"],
  paid: ["refund_requested"],
  refund_requested: ["refunded"],
  refunded: [],
};

const updateStatus = defineStatement((db) =>
  db
    .update(orders)
    .set({
      status: bindParameter("status"),
      failureReason: bindParameter("failureReason"),
      paidAt: sql`coalesce(${orders.paidAt}, ${sql.placeholder("paidAt")})`,
      closedAt: lookUpValue(orders.id, "orderIds", "closingTimes"),
    })
    .where(matchAnyOf(orders.id, "orderIds"))
    .prepare(),
);

/** The only function that changes an order's status. `lockedOrders` must not be empty. */
export async function changeOrderStatus(
  tx: Transaction,
  lockedOrders: OrderRow[],
  {
    status,
    failureReason = null,
    now,
  }: { status: OrderStatus; failureReason?: OrderRow["failureReason"]; now: Date },
): Promise<void> {
  for (const order of lockedOrders) {
    if (!allowedTransitions[order.status].includes(status)) {
      throw new Error(
        `Invalid order transition: orderId=${order.id}, from=${order.status}, to=${status}`,
      );
    }
  }
  const isClosed = status === "failed" || status === "expired";
  await updateStatus(tx).execute({
    orderIds: lockedOrders.map((order) => order.id),
    status,
    failureReason,
    paidAt: status === "paid" ? now : null,
    closingTimes: lockedOrders.map((order) => (isClosed ? (order.closedAt ?? now) : null)),
  });
}
