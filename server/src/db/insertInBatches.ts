import type { MySqlInsertValue, MySqlTable } from "drizzle-orm/mysql-core";
import type { Queryable } from "./client.ts";

// Drizzle builds a statement recursively and overflows the stack on very long value lists.
const BATCH_SIZE = 1000;

export async function insertInBatches<Table extends MySqlTable>(
  db: Queryable,
  table: Table,
  rows: MySqlInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await db.insert(table).values(rows.slice(start, start + BATCH_SIZE));
  }
}
