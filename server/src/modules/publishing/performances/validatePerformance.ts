import { and, eq, ne } from "drizzle-orm";
import {
  cities,
  halls,
  hallSeats,
  type PerformanceRow,
  performances,
  shows,
} from "../../../db/schema/catalog.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { ValidationError } from "../../../http/errors.ts";
import { priceKztSchema } from "../../catalog/schemas.ts";
import { describeMissingPrices, publishingFieldMessages } from "../errors.ts";
import type { PerformanceInput } from "./schemas.ts";

type References = Pick<PerformanceRow, "showId" | "cityId" | "hallId">;

/** Holds off a concurrent publication, time zone change or hall edit until the commit. */
export async function lockReferences(
  tx: Transaction,
  { showId, cityId, hallId }: References,
): Promise<{ timeZone: string }> {
  const [show] = await tx
    .select({ id: shows.id })
    .from(shows)
    .where(eq(shows.id, showId))
    .for("update");
  if (!show) throw new ValidationError({ showId: publishingFieldMessages.notFound });
  const [city] = await tx.select().from(cities).where(eq(cities.id, cityId)).for("update");
  if (!city) throw new ValidationError({ cityId: publishingFieldMessages.notFound });
  const [hall] = await tx
    .select({ id: halls.id })
    .from(halls)
    .where(eq(halls.id, hallId))
    .for("update");
  if (!hall) throw new ValidationError({ hallId: publishingFieldMessages.notFound });
  return { timeZone: city.timeZone };
}

/** Returns a price for each zone of the hall, or throws naming the zones that lack a valid one. */
export async function resolveZonePrices(
  tx: Transaction,
  { hallId, priceByZone }: PerformanceInput,
): Promise<Record<string, number>> {
  const zoneRows = await tx
    .selectDistinct({ zone: hallSeats.zone })
    .from(hallSeats)
    .where(eq(hallSeats.hallId, hallId));
  const prices: Record<string, number> = {};
  const unpricedZones: string[] = [];
  for (const { zone } of zoneRows) {
    const price = priceKztSchema.safeParse(priceByZone[zone]);
    if (price.success) prices[zone] = price.data;
    else unpricedZones.push(zone);
  }
  if (unpricedZones.length > 0)
    throw new ValidationError({ priceByZone: describeMissingPrices(unpricedZones) });
  return prices;
}

export function assertStartInFuture(startsAt: Date, now: Date): void {
  if (startsAt <= now)
    throw new ValidationError({ localStartsAt: publishingFieldMessages.startInPast });
}

export function assertSalesOpenBeforeStart({
  salesOpenAt,
  startsAt,
}: Pick<PerformanceRow, "salesOpenAt" | "startsAt">): void {
  if (salesOpenAt >= startsAt)
    throw new ValidationError({ localSalesOpenAt: publishingFieldMessages.salesOpenAfterStart });
}

/** Two performances with one start would sell each seat twice. A hall's plan may serve several cities. */
export async function assertHallAvailable(
  tx: Transaction,
  { id, cityId, hallId, startsAt }: Pick<PerformanceRow, "id" | "cityId" | "hallId" | "startsAt">,
): Promise<void> {
  const conflictCount = await tx.$count(
    performances,
    and(
      ne(performances.id, id),
      ne(performances.status, "cancelled"),
      eq(performances.cityId, cityId),
      eq(performances.hallId, hallId),
      eq(performances.startsAt, startsAt),
    ),
  );
  if (conflictCount > 0)
    throw new ValidationError({ localStartsAt: publishingFieldMessages.hallOccupied });
}
