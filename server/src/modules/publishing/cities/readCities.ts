import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import type { AppContext } from "../../../context.ts";
import { containsTranslation, selectTranslation } from "../../../db/localizedText.ts";
import { cities, performances } from "../../../db/schema/catalog.ts";
import { requireFound } from "../../../http/errors.ts";
import { getPageOffset, getPageOrder, type PageQuery } from "../../../http/pagination.ts";
import type { Locale } from "../../../lib/locale.ts";
import { isUpcoming } from "../conditions.ts";
import type { StaffCity } from "./schemas.ts";

function selectCities({ db, clock }: AppContext) {
  const upcomingPerformanceCount = db.$count(
    performances,
    and(eq(performances.cityId, cities.id), isUpcoming(clock.now())),
  );
  return db.select({ ...getTableColumns(cities), upcomingPerformanceCount }).from(cities);
}

export async function listCities(
  context: AppContext,
  query: PageQuery,
  locale: Locale,
): Promise<{ items: StaffCity[]; total: number }> {
  const condition = and(
    query.ids && inArray(cities.id, query.ids),
    query.q ? containsTranslation(cities.name, query.q) : undefined,
  );
  const name = selectTranslation(cities.name, locale);
  const items = await selectCities(context)
    .where(condition)
    .orderBy(getPageOrder(query, { name, countryCode: cities.countryCode }), name, cities.id)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  return { items, total: await context.db.$count(cities, condition) };
}

export async function getCity(context: AppContext, cityId: string): Promise<StaffCity> {
  const [city] = await selectCities(context).where(eq(cities.id, cityId));
  return requireFound(city);
}
