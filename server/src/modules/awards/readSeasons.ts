import { desc, eq, getTableColumns, lte, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { awardSeasons, type SeasonRow } from "../../db/schema/awards.ts";
import { shows } from "../../db/schema/catalog.ts";
import { requireFound } from "../../http/errors.ts";
import { getPageOffset, getPageOrder, type PageQuery } from "../../http/pagination.ts";
import { type Locale, type LocalizedText, translateText } from "../../lib/locale.ts";
import { getPosterUrl } from "../catalog/posters.ts";
import { listPublishedShows } from "../catalog/shows.ts";
import { listVoteTotals } from "../votes/voteTotals.ts";
import { rankShows } from "./rankShows.ts";
import type { AwardSeason, RankedShow, StaffSeason } from "./schemas.ts";

// `finalTotals` has an entry per show and city, so it is read only where it is needed.
const { finalTotals: finalTotalsColumn, ...seasonColumns } = getTableColumns(awardSeasons);

type SeasonWithWinner = {
  season: Omit<SeasonRow, "finalTotals">;
  winnerTitle: LocalizedText | null;
};
type SeasonQuery = { where?: SQL; orderBy?: SQL; limit?: number; offset?: number };

function selectSeasons(
  db: Queryable,
  { where, orderBy = desc(awardSeasons.startsAt), limit = 1, offset = 0 }: SeasonQuery,
): Promise<SeasonWithWinner[]> {
  return db
    .select({ season: seasonColumns, winnerTitle: shows.title })
    .from(awardSeasons)
    .leftJoin(shows, eq(shows.id, awardSeasons.winnerShowId))
    .where(where)
    .orderBy(orderBy, awardSeasons.id)
    .limit(limit)
    .offset(offset);
}

export async function getSeason(db: Queryable, seasonId: string): Promise<SeasonWithWinner> {
  const [row] = await selectSeasons(db, { where: eq(awardSeasons.id, seasonId) });
  return requireFound(row);
}

async function findFinalTotals(db: Queryable, seasonId: string): Promise<SeasonRow["finalTotals"]> {
  const [row] = await db
    .select({ finalTotals: finalTotalsColumn })
    .from(awardSeasons)
    .where(eq(awardSeasons.id, seasonId));
  return row?.finalTotals ?? null;
}

function serializeSeason(
  { season, winnerTitle }: SeasonWithWinner,
  locale: Locale,
): Omit<AwardSeason, "finalTotals"> {
  return {
    ...season,
    title: translateText(season.title, locale),
    startsAt: season.startsAt.toISOString(),
    endsAt: season.endsAt.toISOString(),
    winnerTitle: winnerTitle && translateText(winnerTitle, locale),
    closedAt: season.closedAt?.toISOString() ?? null,
  };
}

/** The latest season that has started. */
async function findCurrentRow(db: Queryable, now: Date): Promise<SeasonWithWinner | undefined> {
  const [row] = await selectSeasons(db, { where: lte(awardSeasons.startsAt, now) });
  return row;
}

export async function findCurrentSeason(
  db: Queryable,
  now: Date,
  locale: Locale,
): Promise<AwardSeason | null> {
  const row = await findCurrentRow(db, now);
  if (!row) return null;
  const { id, state } = row.season;
  const finalTotals = state === "closed" ? await findFinalTotals(db, id) : null;
  return { ...serializeSeason(row, locale), finalTotals };
}

async function serializeStaffSeasons(
  { db, clock }: AppContext,
  rows: SeasonWithWinner[],
  locale: Locale,
): Promise<StaffSeason[]> {
  const now = clock.now();
  const currentRow = await findCurrentRow(db, now);
  return rows.map((row) => ({
    ...serializeSeason(row, locale),
    title: row.season.title,
    isCurrent: row.season.id === currentRow?.season.id,
    hasStarted: row.season.startsAt <= now,
    isOverdue: row.season.state !== "closed" && row.season.endsAt <= now,
  }));
}

export async function getStaffSeason(
  context: AppContext,
  seasonId: string,
  locale: Locale,
): Promise<StaffSeason> {
  const row = await getSeason(context.db, seasonId);
  const [season] = await serializeStaffSeasons(context, [row], locale);
  return requireFound(season);
}

export async function listStaffSeasons(
  context: AppContext,
  query: PageQuery,
  locale: Locale,
): Promise<{ items: StaffSeason[]; total: number }> {
  const rows = await selectSeasons(context.db, {
    orderBy: getPageOrder(query, { startsAt: awardSeasons.startsAt, endsAt: awardSeasons.endsAt }),
    limit: query.perPage,
    offset: getPageOffset(query),
  });
  return {
    items: await serializeStaffSeasons(context, rows, locale),
    total: await context.db.$count(awardSeasons),
  };
}

/** The published shows by their current score; for a closed season, the stored result. */
export async function getSeasonRanking(
  { db, clock, config }: AppContext,
  seasonId: string,
  locale: Locale,
): Promise<RankedShow[]> {
  const { finalistShowIds } = (await getSeason(db, seasonId)).season;
  const finalTotals = await findFinalTotals(db, seasonId);
  const totals = finalTotals ?? (await listVoteTotals(db, clock.now()));
  const storedShowIds = new Set([...finalistShowIds, ...totals.map(({ showId }) => showId)]);
  const candidates = finalTotals
    ? (await db.select().from(shows)).filter(({ id }) => storedShowIds.has(id))
    : await listPublishedShows(db);

  const showById = new Map(candidates.map((show) => [show.id, show]));
  return rankShows([...showById.keys()], totals).map(({ showId, score }) => {
    const { title, posterId } = requireFound(showById.get(showId));
    return {
      showId,
      title: translateText(title, locale),
      posterThumbnailUrl: getPosterUrl(config.PUBLIC_URL, posterId, "thumbnail"),
      score,
    };
  });
}
