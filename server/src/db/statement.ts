import { type Column, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "./client.ts";

/**
 * Prepares a query once per connection. Drizzle's query builder costs more than a one-row query,
 * so hot paths use this with `sql.placeholder`.
 */
export function defineStatement<Statement>(
  prepare: (db: Queryable) => Statement,
): (db: Queryable) => Statement {
  const statementByDatabase = new WeakMap<Queryable, Statement>();
  return (db) => {
    let statement = statementByDatabase.get(db);
    if (!statement) {
      statement = prepare(db);
      statementByDatabase.set(db, statement);
    }
    return statement;
  };
}

/** A placeholder in a position where Drizzle's types accept only SQL, such as `set`. */
export function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** `column in (...)` for a placeholder whose value is a non-empty array. */
export function matchAnyOf(column: Column, name: string): SQL {
  return sql`${column} in (${sql.placeholder(name)})`;
}

/** For each row, the element of the `valuesName` array at the index of `column` in the `keysName` array. */
export function lookUpValue(column: Column, keysName: string, valuesName: string): SQL {
  return sql`elt(field(${column}, ${sql.placeholder(keysName)}), ${sql.placeholder(valuesName)})`;
}
