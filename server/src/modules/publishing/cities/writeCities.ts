import { and, eq } from "drizzle-orm";
import { cities, type CityRow, performances } from "../../../db/schema/catalog.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { ApiError, requireFound } from "../../../http/errors.ts";
import { createId } from "../../../lib/ids.ts";
import { recordAudit } from "../../audit/recordAudit.ts";
import { hasSales } from "../conditions.ts";
import { publishingErrors, rethrowIfReferenced } from "../errors.ts";
import { formatLocalTime, parseLocalTime } from "../localTime.ts";
import type { Author } from "../staffTransaction.ts";
import type { CityInput } from "./schemas.ts";

async function lockCity(tx: Transaction, cityId: string): Promise<CityRow> {
  const [city] = await tx.select().from(cities).where(eq(cities.id, cityId)).for("update");
  return requireFound(city);
}

/** Keeps the wall times that staff typed, which is safe only while no viewer relies on them. */
async function movePerformancesToTimeZone(
  tx: Transaction,
  city: CityRow,
  timeZone: string,
  now: Date,
): Promise<void> {
  const isInCity = eq(performances.cityId, city.id);
  const cityPerformances = await tx.select().from(performances).where(isInCity).for("update");
  if ((await tx.$count(performances, and(isInCity, hasSales(now)))) > 0)
    throw new ApiError(publishingErrors.timeZoneLocked);

  const convertInstant = (instant: Date): Date =>
    parseLocalTime(formatLocalTime(instant, city.timeZone), timeZone);
  for (const { id, startsAt, previousStartsAt, salesOpenAt } of cityPerformances) {
    await tx
      .update(performances)
      .set({
        startsAt: convertInstant(startsAt),
        previousStartsAt: previousStartsAt && convertInstant(previousStartsAt),
        salesOpenAt: salesOpenAt > now ? convertInstant(salesOpenAt) : salesOpenAt,
      })
      .where(eq(performances.id, id));
  }
}

export async function createCity(
  tx: Transaction,
  author: Author,
  input: CityInput,
): Promise<string> {
  const id = createId();
  await tx.insert(cities).values({ ...input, id });
  await recordAudit(tx, { ...author, action: "city.create", entityId: id });
  return id;
}

export async function updateCity(
  tx: Transaction,
  author: Author,
  cityId: string,
  input: CityInput,
): Promise<void> {
  const city = await lockCity(tx, cityId);
  if (input.timeZone !== city.timeZone)
    await movePerformancesToTimeZone(tx, city, input.timeZone, author.now);
  await tx.update(cities).set(input).where(eq(cities.id, cityId));
  await recordAudit(tx, { ...author, action: "city.update", entityId: cityId });
}

export async function deleteCity(tx: Transaction, author: Author, cityId: string): Promise<void> {
  await lockCity(tx, cityId);
  await tx
    .delete(cities)
    .where(eq(cities.id, cityId))
    .catch(rethrowIfReferenced(publishingErrors.cityInUse));
  await recordAudit(tx, { ...author, action: "city.delete", entityId: cityId });
}
