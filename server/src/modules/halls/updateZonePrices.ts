import { eq } from "drizzle-orm";
import { type PerformanceRow, performances } from "../../db/schema/catalog.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { hallErrors } from "./errors.ts";
import type { HallInput } from "./schemas.ts";

/**
 * Gives each performance a price for exactly the zones of the new plan: its own where it has one,
 * otherwise the one in `priceByNewZone`. Throws 409 naming the zones that have neither.
 */
export async function updateZonePrices(
  tx: Transaction,
  hallPerformances: PerformanceRow[],
  { seats, priceByNewZone }: HallInput,
): Promise<void> {
  const zones = new Set(seats.map((seat) => seat.zone));
  const unpricedZones = new Set<string>();
  for (const performance of hallPerformances) {
    const prices = new Map(
      Object.entries({ ...priceByNewZone, ...performance.priceByZone }).filter(([zone]) =>
        zones.has(zone),
      ),
    );
    for (const zone of zones) if (!prices.has(zone)) unpricedZones.add(zone);
    await tx
      .update(performances)
      .set({ priceByZone: Object.fromEntries(prices) })
      .where(eq(performances.id, performance.id));
  }
  if (unpricedZones.size > 0)
    throw new ApiError(hallErrors.zonesNotPriced, { zones: [...unpricedZones] });
}
