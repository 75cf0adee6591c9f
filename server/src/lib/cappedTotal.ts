import { count, type SQL, sql } from "drizzle-orm";
import type { MySqlTable } from "drizzle-orm/mysql-core";
import { z } from "zod";
import type { Queryable } from "../db/client.ts";
import type { PageQuery } from "../http/pagination.ts";

const CAP_STEP = 1000;

/** Extends the page schema of a list over a large table, where an exact count reads every row. */
export const cappedTotalShape = {
  isTotalCapped: z.boolean().describe("True when more than `total` rows match."),
};

export type CappedTotal = { total: number; isTotalCapped: boolean };

export type CappedPage<Item> = CappedTotal & { items: Item[] };

/** The total, if a page of `rowCount` rows is the last one. A text search then needs one scan, not two. */
export function deriveTotal(
  { page, perPage }: Pick<PageQuery, "page" | "perPage">,
  rowCount: number,
): CappedTotal | undefined {
  const isLastPage = rowCount < perPage && (rowCount > 0 || page === 1);
  return isLastPage ? { total: (page - 1) * perPage + rowCount, isTotalCapped: false } : undefined;
}

/** Counts up to the first multiple of 1,000 beyond the page, so that the next page is reachable. */
export async function countCappedTotal(
  db: Queryable,
  { page, perPage }: Pick<PageQuery, "page" | "perPage">,
  ...sources: { table: MySqlTable; condition: SQL | undefined }[]
): Promise<CappedTotal> {
  const cap = (Math.floor((page * perPage) / CAP_STEP) + 1) * CAP_STEP;
  let rowCount = 0;
  for (const { table, condition } of sources) {
    const matches = db
      .select({ one: sql`1`.as("one") })
      .from(table)
      .where(condition)
      .limit(cap + 1)
      .as("matches");
    const [row] = await db.select({ rowCount: count() }).from(matches);
    rowCount += row?.rowCount ?? 0;
  }
  return { total: Math.min(rowCount, cap), isTotalCapped: rowCount > cap };
}
