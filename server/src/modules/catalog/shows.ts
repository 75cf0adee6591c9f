import { and, eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { type ShowRow, shows } from "../../db/schema/catalog.ts";
import { requireFound } from "../../http/errors.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { getPosterUrl } from "./posters.ts";
import type { Show } from "./schemas.ts";

export function listPublishedShows(db: Queryable): Promise<ShowRow[]> {
  return db.select().from(shows).where(eq(shows.published, true)).orderBy(shows.id);
}

/** Throws 404 for an unknown or unpublished show. */
export async function getPublishedShow(db: Queryable, showId: string): Promise<ShowRow> {
  const [show] = await db
    .select()
    .from(shows)
    .where(and(eq(shows.id, showId), eq(shows.published, true)));
  return requireFound(show);
}

export function serializeShow(show: ShowRow, locale: Locale, publicUrl: string): Show {
  return {
    ...show,
    title: translateText(show.title, locale),
    description: translateText(show.description, locale),
    castLine: translateText(show.castLine, locale),
    posterUrl: getPosterUrl(publicUrl, show.posterId, "full"),
    posterThumbnailUrl: getPosterUrl(publicUrl, show.posterId, "thumbnail"),
  };
}

/** The festival link, which opens the show in the app. */
export function getShowUrl(publicUrl: string, showId: string): string {
  return `${publicUrl}/playbill/${showId}`;
}
