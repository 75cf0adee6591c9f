import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { halls, performances } from "../../db/schema/catalog.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { hallErrors } from "./errors.ts";
import { lockHall } from "./hallQueries.ts";

export function deleteHall(
  { db, clock }: AppContext,
  staffId: string,
  hallId: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockHall(tx, hallId);
    const performanceCount = await tx.$count(performances, eq(performances.hallId, hallId));
    if (performanceCount > 0) throw new ApiError(hallErrors.inUse);
    await tx.delete(halls).where(eq(halls.id, hallId));
    await recordAudit(tx, { staffId, action: "hall.delete", entityId: hallId, now: clock.now() });
  });
}
