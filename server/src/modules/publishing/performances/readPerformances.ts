import { subMinutes } from "date-fns";
import { and, eq, gt, inArray, lte, or, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../../../context.ts";
import type { Queryable } from "../../../db/client.ts";
import { containsTranslation } from "../../../db/localizedText.ts";
import {
  cities,
  halls,
  type PerformanceRow,
  performances,
  shows,
} from "../../../db/schema/catalog.ts";
import { performanceSeats } from "../../../db/schema/seats.ts";
import { requireFound } from "../../../http/errors.ts";
import { getPageOffset, getPageOrder } from "../../../http/pagination.ts";
import { deriveTotal } from "../../../lib/cappedTotal.ts";
import { formatVenueIso } from "../../../lib/format.ts";
import { type Locale, translateText } from "../../../lib/locale.ts";
import { getPosterUrl } from "../../catalog/posters.ts";
import { hasSales } from "../conditions.ts";
import { formatLocalTime } from "../localTime.ts";
import { MAX_DURATION_MIN } from "../shows/schemas.ts";
import type { PerformanceQuery, StaffPerformance } from "./schemas.ts";

function selectPerformances({ db, clock }: AppContext) {
  const isOwnSeat = eq(performanceSeats.performanceId, performances.id);
  return db
    .select({
      performance: performances,
      show: { title: shows.title, posterId: shows.posterId, published: shows.published },
      city: cities,
      hallName: halls.name,
      seatCount: db.$count(performanceSeats, isOwnSeat),
      soldSeatCount: db.$count(
        performanceSeats,
        and(isOwnSeat, eq(performanceSeats.state, "sold")),
      ),
      hasSales: hasSales(clock.now()).mapWith((value) => Number(value) === 1),
    })
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId));
}

type SelectedRow = Awaited<ReturnType<typeof selectPerformances>>[number];

function getSalesState(
  performance: PerformanceRow,
  isPublished: boolean,
  now: Date,
): StaffPerformance["salesState"] {
  if (performance.status === "cancelled") return "cancelled";
  if (performance.startsAt <= now) return "ended";
  if (!isPublished) return "draft";
  return performance.salesOpenAt > now ? "not_open" : "on_sale";
}

function serializePerformance(
  { config, clock }: AppContext,
  row: SelectedRow,
  locale: Locale,
): StaffPerformance {
  const { performance, show, city, hallName, ...sales } = row;
  const { timeZone } = city;
  return {
    ...performance,
    ...sales,
    showTitle: translateText(show.title, locale),
    posterUrl: show.posterId && getPosterUrl(config.PUBLIC_URL, show.posterId, "thumbnail"),
    cityName: translateText(city.name, locale),
    timeZone,
    hallName: translateText(hallName, locale),
    startsAt: formatVenueIso(performance.startsAt, timeZone),
    previousStartsAt:
      performance.previousStartsAt && formatVenueIso(performance.previousStartsAt, timeZone),
    salesOpenAt: formatVenueIso(performance.salesOpenAt, timeZone),
    localStartsAt: formatLocalTime(performance.startsAt, timeZone),
    localSalesOpenAt: formatLocalTime(performance.salesOpenAt, timeZone),
    salesState: getSalesState(performance, show.published, clock.now()),
    refundAllRequestedAt: performance.refundAllRequestedAt?.toISOString() ?? null,
  };
}

/** Finds the shows and cities first: as subqueries, they are searched once per performance. */
async function matchText(db: Queryable, text: string): Promise<SQL | undefined> {
  const [showRows, cityRows] = await Promise.all([
    db.select({ id: shows.id }).from(shows).where(containsTranslation(shows.title, text)),
    db.select({ id: cities.id }).from(cities).where(containsTranslation(cities.name, text)),
  ]);
  const [showIds, cityIds] = [showRows.map(({ id }) => id), cityRows.map(({ id }) => id)];
  return or(
    inArray(performances.showId, showIds),
    inArray(performances.cityId, cityIds),
    containsTranslation(performances.venueName, text),
  );
}

/** A performance is past once it has ended. Only one that started lately needs its show's duration. */
function matchPeriod(db: Queryable, period: "upcoming" | "past", now: Date): SQL | undefined {
  const { startsAt, showId } = performances;
  const durationMin = db
    .select({ durationMin: shows.durationMin })
    .from(shows)
    .where(eq(shows.id, showId));
  const latestEndedStart = sql`${sql.param(now, startsAt)} - interval ${durationMin} minute`;
  const earliestRunningStart = subMinutes(now, MAX_DURATION_MIN);
  return period === "upcoming"
    ? and(gt(startsAt, earliestRunningStart), or(gt(startsAt, now), gt(startsAt, latestEndedStart)))
    : and(
        lte(startsAt, now),
        or(lte(startsAt, earliestRunningStart), lte(startsAt, latestEndedStart)),
      );
}

async function createCondition(
  { db, clock }: AppContext,
  { ids, showId, cityId, hallId, period, q }: PerformanceQuery,
): Promise<SQL | undefined> {
  return and(
    ids && inArray(performances.id, ids),
    showId ? eq(performances.showId, showId) : undefined,
    cityId ? eq(performances.cityId, cityId) : undefined,
    hallId ? eq(performances.hallId, hallId) : undefined,
    period && matchPeriod(db, period, clock.now()),
    q ? await matchText(db, q) : undefined,
  );
}

export async function listPerformances(
  context: AppContext,
  query: PerformanceQuery,
  locale: Locale,
): Promise<{ items: StaffPerformance[]; total: number }> {
  const { db } = context;
  const condition = await createCondition(context, query);
  const order = [
    getPageOrder(query, { startsAt: performances.startsAt }),
    getPageOrder(query, { id: performances.id }),
  ];
  // The page is chosen first, so that seats are counted only for its rows.
  const page = await db
    .select({ id: performances.id })
    // A text search reads every row, which is faster by a table scan than in that index's order.
    .from(performances, { ignoreIndex: query.q ? ["performances_starts_at"] : [] })
    .where(condition)
    .orderBy(...order)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  const performanceIds = page.map(({ id }) => id);
  const rows = await selectPerformances(context)
    .where(inArray(performances.id, performanceIds))
    .orderBy(...order);
  return {
    items: rows.map((row) => serializePerformance(context, row, locale)),
    total: deriveTotal(query, page.length)?.total ?? (await db.$count(performances, condition)),
  };
}

export async function getPerformance(
  context: AppContext,
  performanceId: string,
  locale: Locale,
): Promise<StaffPerformance> {
  const [row] = await selectPerformances(context).where(eq(performances.id, performanceId));
  return serializePerformance(context, requireFound(row), locale);
}
