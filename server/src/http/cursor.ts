import { and, type Column, eq, lt, or, type SQL } from "drizzle-orm";
import { z } from "zod";

/** The query of a viewer's list that is ordered by `createdAt` and `id`, newest first. */
export const cursorQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_[\w-]{1,36}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type CursorQuery = z.infer<typeof cursorQuerySchema>;

export function formatCursor({ createdAt, id }: { createdAt: Date; id: string }): string {
  return `${createdAt.getTime()}_${id}`;
}

export function isOlderThanCursor(
  table: { createdAt: Column; id: Column },
  cursor: string,
): SQL | undefined {
  const separatorIndex = cursor.indexOf("_");
  const createdAt = new Date(Number(cursor.slice(0, separatorIndex)));
  const id = cursor.slice(separatorIndex + 1);
  return or(lt(table.createdAt, createdAt), and(eq(table.createdAt, createdAt), lt(table.id, id)));
}
