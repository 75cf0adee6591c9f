import { eq, inArray } from "drizzle-orm";
import { orders, refunds } from "../../db/schema/orders.ts";
import type { Transaction } from "../../db/transaction.ts";

/** For account deletion: the reason that staff typed may name the viewer. */
export async function eraseRefundReasons(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
  await tx
    .update(refunds)
    .set({ reason: null })
    .where(
      inArray(
        refunds.orderId,
        rows.map(({ id }) => id),
      ),
    );
}
