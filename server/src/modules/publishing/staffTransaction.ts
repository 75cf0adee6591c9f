import type { AppContext } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import type { Staff } from "../../http/defineRoute.ts";

/** Who makes a change and when, as the audit log records it. */
export type Author = { staffId: string; now: Date };

export function runStaffTransaction<Result>(
  { context, staff }: { context: AppContext; staff: Staff },
  work: (tx: Transaction, author: Author) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, (tx) =>
    work(tx, { staffId: staff.id, now: context.clock.now() }),
  );
}
