import { and, eq, ne } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { orders } from "../../db/schema/orders.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { getPerformanceDetails } from "../catalog/performanceDetails.ts";
import type { BoxOfficeSeat } from "./schemas.ts";

/** The seats that are not free. Throws 404 for an unknown performance. */
export async function listBoxOfficeSeats(
  { db, clock }: AppContext,
  performanceId: string,
): Promise<BoxOfficeSeat[]> {
  await getPerformanceDetails(db, performanceId);
  const { seatId, state, holdExpiresAt, orderId } = performanceSeats;
  const rows = await db
    .select({ seatId, state, holdExpiresAt, orderId, orderKind: orders.kind })
    .from(performanceSeats)
    .leftJoin(orders, eq(orders.id, orderId))
    .where(and(eq(performanceSeats.performanceId, performanceId), ne(state, "free")));
  const now = clock.now();
  return rows.flatMap((row): BoxOfficeSeat[] => {
    if (row.state === "free" || (row.holdExpiresAt && row.holdExpiresAt <= now)) return [];
    return [{ ...row, state: row.orderKind === "invitation" ? "invited" : row.state }];
  });
}
