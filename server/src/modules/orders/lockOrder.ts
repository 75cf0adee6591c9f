import { eq, sql } from "drizzle-orm";
import { type OrderRow, orders } from "../../db/schema/orders.ts";
import type { ProfileRow } from "../../db/schema/profiles.ts";
import { defineStatement } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { lockProfile } from "../profiles/profiles.ts";

/** `profile` is undefined when the account has been deleted. */
export type LockedOrder = { order: OrderRow; profile: ProfileRow | undefined };

const selectUserId = defineStatement((db) =>
  db
    .select({ userId: orders.userId })
    .from(orders)
    .where(eq(orders.id, sql.placeholder("orderId")))
    .prepare(),
);

const selectOrderForUpdate = defineStatement((db) =>
  db
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder("orderId")))
    .for("update")
    .prepare(),
);

/** Locks the order's viewer and then the order. Throws 404 for an unknown order. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<LockedOrder> {
  const [owner] = await selectUserId(tx).execute({ orderId });
  const { userId } = requireFound(owner);
  const profile = userId ? await lockProfile(tx, userId) : undefined;
  const [order] = await selectOrderForUpdate(tx).execute({ orderId });
  return { order: requireFound(order), profile };
}
