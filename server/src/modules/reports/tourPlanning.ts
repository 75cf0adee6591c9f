import { inArray, or } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, performances, shows } from "../../db/schema/catalog.ts";
import { requireFound } from "../../http/errors.ts";
import { getPageOffset } from "../../http/pagination.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { TourPlanningQuery, TourPlanningRow } from "./schemas.ts";
import { countTickets, type Demand, listDemand, matchShowAndCity } from "./tourDemand.ts";

/** Only a sort by tickets or attendance counts the tickets of every row. */
async function createSortKeyGetter(
  db: Queryable,
  query: TourPlanningQuery,
): Promise<(demand: Demand) => number> {
  const { sort } = query;
  if (sort === "ticketCount" || sort === "attendedCount") {
    const countsById = await countTickets(db, matchShowAndCity(performances, query));
    return (demand) => countsById.get(demand.id)?.[sort] ?? 0;
  }
  return (demand) => (sort === "score" ? demand.score : demand.wishCount);
}

async function serializePage(
  db: Queryable,
  page: Demand[],
  locale: Locale,
): Promise<TourPlanningRow[]> {
  if (page.length === 0) return [];
  const showIds = page.map((demand) => demand.showId);
  const [countsById, cityRows, showRows] = await Promise.all([
    countTickets(db, or(...page.map((demand) => matchShowAndCity(performances, demand)))),
    db.select().from(cities),
    db.select({ id: shows.id, title: shows.title }).from(shows).where(inArray(shows.id, showIds)),
  ]);
  return page.map((demand) => {
    const city = requireFound(cityRows.find(({ id }) => id === demand.cityId));
    const show = requireFound(showRows.find(({ id }) => id === demand.showId));
    const counts = countsById.get(demand.id);
    return {
      ...demand,
      ticketCount: counts?.ticketCount ?? 0,
      attendedCount: counts?.attendedCount ?? 0,
      cityName: translateText(city.name, locale),
      showTitle: translateText(show.title, locale),
      nextStartsAt: demand.nextStartsAt && formatVenueIso(demand.nextStartsAt, city.timeZone),
    };
  });
}

export async function listTourPlanningRows(
  { db, clock }: AppContext,
  query: TourPlanningQuery,
  locale: Locale,
): Promise<{ items: TourPlanningRow[]; total: number }> {
  const [rows, getSortKey] = await Promise.all([
    listDemand(db, query, clock.now()),
    createSortKeyGetter(db, query),
  ]);
  const direction = query.order === "asc" ? 1 : -1;
  rows.sort(
    (left, right) =>
      direction * (getSortKey(left) - getSortKey(right)) ||
      right.score - left.score ||
      (left.id < right.id ? -1 : 1),
  );
  const offset = getPageOffset(query);
  const page = rows.slice(offset, offset + query.perPage);
  return { items: await serializePage(db, page, locale), total: rows.length };
}
