import { asc, type Column, desc, like, type SQL } from "drizzle-orm";
import { z } from "zod";
import { idSchema } from "./schemas.ts";

/** The query of an admin list. Extend it with the list's filters. */
export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  perPage: z.coerce.number().int().min(1).max(1000).default(25),
  sort: z.string().max(64).optional(),
  order: z.enum(["asc", "desc"]).default("desc"),
  q: z.string().trim().max(254).optional(),
  ids: z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(idSchema).max(1000))
    .optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return z.object({ items: z.array(itemSchema), total: z.int() });
}

export function getPageOffset({ page, perPage }: PageQuery): number {
  return (page - 1) * perPage;
}

/** Orders by the column that `query.sort` names, or else by the first of `columns`. */
export function getPageOrder(query: PageQuery, columns: Record<string, Column | SQL>): SQL {
  const entries = Object.entries(columns);
  const entry = entries.find(([name]) => name === query.sort) ?? entries[0];
  if (!entry) throw new Error("getPageOrder needs at least one column");
  return query.order === "asc" ? asc(entry[1]) : desc(entry[1]);
}

/** A substring search in which `%` and `_` are ordinary characters. */
export function containsText(column: Column, text: string): SQL {
  return like(column, `%${text.replace(/[\\%_]/g, "\\$&")}%`);
}
