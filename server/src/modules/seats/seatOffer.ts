import { and, eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { hallSeats, type PerformanceRow, performances, shows } from "../../db/schema/catalog.ts";
import type { PricedSeat } from "../../db/schema/seats.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import { requireFound, ValidationError } from "../../http/errors.ts";
import { fieldMessages } from "../../http/validation.ts";
import type { SeatSelection } from "./seatStates.ts";

/** A performance's sale, and those of the selected seats that have a price today. */
export type SeatOffer = {
  performance: Pick<PerformanceRow, "status" | "salesOpenAt" | "startsAt">;
  seatById: Map<string, PricedSeat>;
};

const selectPerformance = defineStatement((db) => {
  const { hallId, status, salesOpenAt, startsAt, priceByZone } = performances;
  return db
    .select({ hallId, status, salesOpenAt, startsAt, priceByZone })
    .from(performances)
    .innerJoin(shows, and(eq(shows.id, performances.showId), eq(shows.published, true)))
    .where(eq(performances.id, sql.placeholder("performanceId")))
    .prepare();
});

const selectHallSeats = defineStatement((db) => {
  const { hallId, seatId, section, row, label, zone } = hallSeats;
  return db
    .select({ seatId, section, row, label, zone })
    .from(hallSeats)
    .where(and(eq(hallId, sql.placeholder("hallId")), matchAnyOf(seatId, "seatIds")))
    .prepare();
});

/** Throws 404 for an unknown performance or an unpublished show. */
export async function getSeatOffer(
  db: Queryable,
  { performanceId, seatIds }: SeatSelection,
): Promise<SeatOffer> {
  const [row] = await selectPerformance(db).execute({ performanceId });
  const { hallId, priceByZone, ...performance } = requireFound(row);
  const seatById = new Map<string, PricedSeat>();
  for (const { zone, ...seat } of await selectHallSeats(db).execute({ hallId, seatIds })) {
    const priceKzt = priceByZone[zone];
    if (typeof priceKzt === "number") seatById.set(seat.seatId, { ...seat, priceKzt });
  }
  return { performance, seatById };
}

/** Returns the seats in the order of `seatIds`. Throws 400 for one that is not on offer. */
export function getPricedSeats({ seatById }: SeatOffer, seatIds: string[]): PricedSeat[] {
  return seatIds.map((seatId) => {
    const seat = seatById.get(seatId);
    if (!seat) throw new ValidationError({ seatIds: fieldMessages.invalid });
    return seat;
  });
}
