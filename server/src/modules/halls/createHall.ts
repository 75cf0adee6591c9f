import type { AppContext } from "../../context.ts";
import { insertInBatches } from "../../db/insertInBatches.ts";
import { halls, hallSeats } from "../../db/schema/catalog.ts";
import { runTransaction } from "../../db/transaction.ts";
import { createId } from "../../lib/ids.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { assignSeatIds } from "./assignSeatIds.ts";
import type { HallInput } from "./schemas.ts";
import { selectSectionNames } from "./selectSectionNames.ts";

/** Returns the id of the new hall. */
export async function createHall(
  { db, clock }: AppContext,
  staffId: string,
  input: HallInput,
): Promise<string> {
  const id = createId();
  const now = clock.now();
  const { seats, seatIdCount } = assignSeatIds({ id, seatIdCount: 0 }, input.seats);
  const sectionNames = selectSectionNames(input);
  await runTransaction(db, async (tx) => {
    await tx
      .insert(halls)
      .values({ id, name: input.name, sectionNames, seatIdCount, createdAt: now });
    await insertInBatches(tx, hallSeats, seats);
    await recordAudit(tx, {
      staffId,
      action: "hall.create",
      entityId: id,
      details: { seatCount: seats.length },
      now,
    });
  });
  return id;
}
