import { and, count, eq, gt, inArray, lte, or, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../../../context.ts";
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
import { formatVenueIso } from "../../../lib/format.ts";
import { type Locale, translateText } from "../../../lib/locale.ts";
import { getPosterUrl } from "../../catalog/posters.ts";
import { hasSales } from "../conditions.ts";
import { formatLocalTime } from "../localTime.ts";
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

function createCondition(
  { ids, showId, cityId, hallId, period, q }: PerformanceQuery,
  now: Date,
): SQL | undefined {
  const latestEndedStart = sql`${sql.param(now, performances.startsAt)} - interval ${shows.durationMin} minute`;
  const searchedColumns = [shows.title, cities.name, performances.venueName];
  return and(
    ids && inArray(performances.id, ids),
    showId ? eq(performances.showId, showId) : undefined,
    cityId ? eq(performances.cityId, cityId) : undefined,
    hallId ? eq(performances.hallId, hallId) : undefined,
    period === "upcoming" ? gt(performances.startsAt, latestEndedStart) : undefined,
    period === "past" ? lte(performances.startsAt, latestEndedStart) : undefined,
    q ? or(...searchedColumns.map((column) => containsTranslation(column, q))) : undefined,
  );
}

export async function listPerformances(
  context: AppContext,
  query: PerformanceQuery,
  locale: Locale,
): Promise<{ items: StaffPerformance[]; total: number }> {
  const condition = createCondition(query, context.clock.now());
  const rows = await selectPerformances(context)
    .where(condition)
    .orderBy(getPageOrder(query, { startsAt: performances.startsAt }), performances.id)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  const [totals] = await context.db
    .select({ total: count() })
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .where(condition);
  return {
    items: rows.map((row) => serializePerformance(context, row, locale)),
    total: totals?.total ?? 0,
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
