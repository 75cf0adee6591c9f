import { eq, sql } from "drizzle-orm";
import { type OrderRow, orders } from "../../db/schema/orders.ts";
import { bindParameter, defineStatement } from "../../db/statement.ts";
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
      paidAt: bindParameter("paidAt"),
      closedAt: bindParameter("closedAt"),
    })
    .where(eq(orders.id, sql.placeholder("id")))
    .prepare(),
);

/** The only function that changes an order's status. `order` must be locked. */
export async function changeOrderStatus(
  tx: Transaction,
  order: OrderRow,
  {
    status,
    failureReason = null,
    now,
  }: { status: OrderStatus; failureReason?: OrderRow["failureReason"]; now: Date },
): Promise<void> {
  if (!allowedTransitions[order.status].includes(status)) {
    throw new Error(
      `Invalid order transition: orderId=${order.id}, from=${order.status}, to=${status}`,
    );
  }
  const isClosed = status === "failed" || status === "expired";
  await updateStatus(tx).execute({
    id: order.id,
    status,
    failureReason,
    paidAt: status === "paid" ? now : order.paidAt,
    closedAt: isClosed ? (order.closedAt ?? now) : null,
  });
}
