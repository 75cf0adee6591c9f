import { eq, sql } from "drizzle-orm";
import { type OrderRow, orders } from "../../db/schema/orders.ts";
import type { ProfileRow } from "../../db/schema/profiles.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { lockProfiles } from "../profiles/profiles.ts";

/** `profile` is undefined when the account has been deleted. */
export type LockedOrder = { order: OrderRow; profile: ProfileRow | undefined };

const selectUserId = defineStatement((db) =>
  db
    .select({ userId: orders.userId })
    .from(orders)
    .where(eq(orders.id, sql.placeholder("orderId")))
    .prepare(),
);

const selectOrdersForUpdate = defineStatement((db) =>
  db.select().from(orders).where(matchAnyOf(orders.id, "orderIds")).for("update").prepare(),
);

/** Locks the orders' viewers and then the orders. */
export async function lockOrders(
  tx: Transaction,
  keys: { orderId: string; userId: string | null }[],
): Promise<LockedOrder[]> {
  const profiles = await lockProfiles(
    tx,
    keys.map((key) => key.userId),
  );
  const rows = await selectOrdersForUpdate(tx).execute({
    orderIds: keys.map((key) => key.orderId),
  });
  return rows.map((order) => ({ order, profile: profiles.get(order.userId) }));
}

/** Throws 404 for an unknown order. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<LockedOrder> {
  const [owner] = await selectUserId(tx).execute({ orderId });
  const [lockedOrder] = await lockOrders(tx, [{ orderId, userId: requireFound(owner).userId }]);
  return requireFound(lockedOrder);
}
