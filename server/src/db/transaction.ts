import { drizzle } from "drizzle-orm/mysql2";
import type { PoolConnection } from "mysql2/promise";
import { type Database, drizzleOptions, type Queryable } from "./client.ts";
import { getErrorCode } from "./errors.ts";

declare const transactionBrand: unique symbol;

/** A `Queryable` that is known to be inside `runTransaction`. */
export type Transaction = Queryable & { [transactionBrand]: true };

const MAX_ATTEMPT_COUNT = 4;

// One Drizzle instance per pooled connection, so that `defineStatement` can reuse its statements.
const transactionByConnection = new WeakMap<object, Queryable>();

function getTransaction(connection: PoolConnection): Transaction {
  let tx = transactionByConnection.get(connection.connection);
  if (!tx) {
    tx = drizzle(connection, drizzleOptions);
    transactionByConnection.set(connection.connection, tx);
  }
  return tx as Transaction;
}

/** Runs `work` in a transaction. It runs again after a deadlock, so it must only use `tx`. */
export async function runTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    const connection = await db.$client.getConnection();
    try {
      await connection.beginTransaction();
      const result = await work(getTransaction(connection));
      await connection.commit();
      return result;
    } catch (error) {
      await connection.rollback().catch(() => connection.destroy());
      if (getErrorCode(error) !== "ER_LOCK_DEADLOCK" || attemptCount === MAX_ATTEMPT_COUNT)
        throw error;
    } finally {
      connection.release();
    }
  }
}
