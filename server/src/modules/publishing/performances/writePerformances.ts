import { min } from "date-fns";
import { and, eq } from "drizzle-orm";
import { cities, type PerformanceRow, performances } from "../../../db/schema/catalog.ts";
import { performanceSeats } from "../../../db/schema/seats.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { ApiError, requireFound } from "../../../http/errors.ts";
import { enqueueJob } from "../../../jobs/defineJob.ts";
import { createId } from "../../../lib/ids.ts";
import { recordAudit } from "../../audit/recordAudit.ts";
import { createPerformanceSeats, replacePerformanceSeats } from "../../seats/seatRows.ts";
import { hasSales, isUpcoming } from "../conditions.ts";
import { publishingErrors, rethrowIfReferenced } from "../errors.ts";
import { formatLocalTime, parseLocalTime } from "../localTime.ts";
import { announceShowJob } from "../shows/announceShowJob.ts";
import type { Author } from "../staffTransaction.ts";
import type { PerformanceInput } from "./schemas.ts";
import {
  assertHallAvailable,
  assertSalesOpenBeforeStart,
  assertStartInFuture,
  lockReferences,
  resolveZonePrices,
} from "./validatePerformance.ts";

export async function lockPerformance(
  tx: Transaction,
  performanceId: string,
): Promise<PerformanceRow & { timeZone: string }> {
  const [row] = await tx
    .select()
    .from(performances)
    .where(eq(performances.id, performanceId))
    .for("update");
  const performance = requireFound(row);
  const [city] = await tx.select().from(cities).where(eq(cities.id, performance.cityId));
  return { ...performance, timeZone: requireFound(city).timeZone };
}

/** Locks the seats first, so that no hold appears between this check and the commit. */
async function checkHasSales(tx: Transaction, performanceId: string, now: Date): Promise<boolean> {
  await tx
    .select({ seatId: performanceSeats.seatId })
    .from(performanceSeats)
    .where(eq(performanceSeats.performanceId, performanceId))
    .for("update");
  return (
    (await tx.$count(performances, and(eq(performances.id, performanceId), hasSales(now)))) > 0
  );
}

async function announceIfFirstInCity(
  tx: Transaction,
  { showId, cityId }: PerformanceInput,
  now: Date,
): Promise<void> {
  const upcomingCount = await tx.$count(
    performances,
    and(eq(performances.showId, showId), eq(performances.cityId, cityId), isUpcoming(now)),
  );
  if (upcomingCount === 1)
    await enqueueJob(tx, announceShowJob, { payload: { showId, cityId }, now });
}

async function resolveInput(tx: Transaction, input: PerformanceInput, defaultSalesOpenAt: Date) {
  const { localStartsAt, localSalesOpenAt, ...fields } = input;
  const { timeZone } = await lockReferences(tx, input);
  return {
    ...fields,
    startsAt: parseLocalTime(localStartsAt, timeZone),
    salesOpenAt: localSalesOpenAt ? parseLocalTime(localSalesOpenAt, timeZone) : defaultSalesOpenAt,
    priceByZone: await resolveZonePrices(tx, input),
  };
}

export async function createPerformance(
  tx: Transaction,
  author: Author,
  input: PerformanceInput,
): Promise<string> {
  const { now } = author;
  const performance = { ...(await resolveInput(tx, input, now)), id: createId(), createdAt: now };
  assertStartInFuture(performance.startsAt, now);
  assertSalesOpenBeforeStart(performance);
  await assertHallAvailable(tx, performance);

  await tx.insert(performances).values(performance);
  await createPerformanceSeats(tx, performance);
  await announceIfFirstInCity(tx, input, now);
  await recordAudit(tx, { ...author, action: "performance.create", entityId: performance.id });
  return performance.id;
}

export async function duplicatePerformance(
  tx: Transaction,
  author: Author,
  sourceId: string,
  localStartsAt: string,
): Promise<string> {
  const source = await lockPerformance(tx, sourceId);
  const { showId, cityId, hallId, venueName, venueAddress, priceByZone, salesOpenAt, timeZone } =
    source;
  const localSalesOpenAt = salesOpenAt > author.now ? formatLocalTime(salesOpenAt, timeZone) : null;
  return createPerformance(tx, author, {
    showId,
    cityId,
    hallId,
    venueName,
    venueAddress,
    priceByZone,
    localStartsAt,
    localSalesOpenAt,
  });
}

export async function updatePerformance(
  tx: Transaction,
  author: Author,
  id: string,
  input: PerformanceInput,
): Promise<void> {
  const { now } = author;
  const current = await lockPerformance(tx, id);
  if (current.status === "cancelled") throw new ApiError(publishingErrors.performanceCancelled);

  const changes = await resolveInput(tx, input, min([current.salesOpenAt, now]));
  const isStartChanged =
    input.localStartsAt !== formatLocalTime(current.startsAt, current.timeZone) ||
    input.cityId !== current.cityId;
  const isTourStopChanged = input.showId !== current.showId || input.cityId !== current.cityId;
  const isHallChanged = input.hallId !== current.hallId;
  if (isStartChanged || isTourStopChanged || isHallChanged) {
    if (await checkHasSales(tx, id, now)) throw new ApiError(publishingErrors.performanceLocked);
    assertStartInFuture(changes.startsAt, now);
    await assertHallAvailable(tx, { ...changes, id });
  }
  assertSalesOpenBeforeStart(changes);

  await tx.update(performances).set(changes).where(eq(performances.id, id));
  if (isHallChanged) await replacePerformanceSeats(tx, { id, hallId: input.hallId });
  if (isTourStopChanged) await announceIfFirstInCity(tx, input, now);
  await recordAudit(tx, { ...author, action: "performance.update", entityId: id });
}

export async function deletePerformance(
  tx: Transaction,
  author: Author,
  id: string,
): Promise<void> {
  await lockPerformance(tx, id);
  if (await checkHasSales(tx, id, author.now))
    throw new ApiError(publishingErrors.performanceInUse);
  await tx
    .delete(performances)
    .where(eq(performances.id, id))
    .catch(rethrowIfReferenced(publishingErrors.performanceInUse));
  await recordAudit(tx, { ...author, action: "performance.delete", entityId: id });
}
