import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import type { AppContext } from "../../../context.ts";
import { containsTranslation, selectTranslation } from "../../../db/localizedText.ts";
import { performances, type ShowRow, shows } from "../../../db/schema/catalog.ts";
import { requireFound } from "../../../http/errors.ts";
import { getPageOffset, getPageOrder } from "../../../http/pagination.ts";
import { deriveTotal } from "../../../lib/cappedTotal.ts";
import type { Locale } from "../../../lib/locale.ts";
import { getPosterUrl } from "../../catalog/posters.ts";
import { isUpcoming } from "../conditions.ts";
import type { ShowQuery, StaffShow } from "./schemas.ts";

function selectShows({ db, clock }: AppContext) {
  const upcomingPerformanceCount = db.$count(
    performances,
    and(eq(performances.showId, shows.id), isUpcoming(clock.now())),
  );
  return db.select({ ...getTableColumns(shows), upcomingPerformanceCount }).from(shows);
}

function serializeShow(
  { config }: AppContext,
  show: ShowRow & { upcomingPerformanceCount: number },
): StaffShow {
  return {
    ...show,
    posterUrl: show.posterId && getPosterUrl(config.PUBLIC_URL, show.posterId, "thumbnail"),
  };
}

export async function listShows(
  context: AppContext,
  query: ShowQuery,
  locale: Locale,
): Promise<{ items: StaffShow[]; total: number }> {
  const condition = and(
    query.ids && inArray(shows.id, query.ids),
    query.status && eq(shows.published, query.status === "published"),
    query.q ? containsTranslation(shows.title, query.q) : undefined,
  );
  const sortColumns = { createdAt: shows.createdAt, title: selectTranslation(shows.title, locale) };
  const rows = await selectShows(context)
    .where(condition)
    .orderBy(getPageOrder(query, sortColumns), shows.id)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  return {
    items: rows.map((show) => serializeShow(context, show)),
    total: deriveTotal(query, rows.length)?.total ?? (await context.db.$count(shows, condition)),
  };
}

export async function getShow(context: AppContext, showId: string): Promise<StaffShow> {
  const [show] = await selectShows(context).where(eq(shows.id, showId));
  return serializeShow(context, requireFound(show));
}
