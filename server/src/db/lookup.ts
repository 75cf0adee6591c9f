import { defineBatch } from "../lib/batch.ts";
import type { Queryable } from "./client.ts";
import { defineStatement } from "./statement.ts";

/**
 * Returns a function that lists the rows of one key. Concurrent calls share one query, which gets
 * their keys in the `keys` placeholder.
 */
export function defineLookup<Row>(
  prepare: (db: Queryable) => { execute(values: { keys: string[] }): Promise<Row[]> },
  getKey: (row: Row) => string | null,
): (db: Queryable, key: string) => Promise<Row[]> {
  const selectRows = defineStatement(prepare);
  return defineBatch<Queryable, string, Row[]>({
    async run(db, keys) {
      const rows = await selectRows(db).execute({ keys });
      return keys.map((key) => rows.filter((row) => getKey(row) === key));
    },
  });
}
