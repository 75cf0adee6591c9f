import { and, eq } from "drizzle-orm";
import type { Queryable } from "../../../db/client.ts";
import { cities, performances, shows } from "../../../db/schema/catalog.ts";
import { profiles } from "../../../db/schema/profiles.ts";
import { votes } from "../../../db/schema/votes.ts";
import { runTransaction } from "../../../db/transaction.ts";
import type { Job } from "../../../jobs/defineJob.ts";
import { formatVenueTime } from "../../../lib/format.ts";
import { createTranslations, type Translations, translateText } from "../../../lib/locale.ts";
import { createNotifications } from "../../notifications/createNotifications.ts";
import { isUpcoming } from "../conditions.ts";

type TourStop = { showId: string; cityId: string };

const titleTemplates: Translations<(showTitle: string) => string> = {
  kk: (showTitle) => `Афишада жаңа: «${showTitle}»`,
  ru: (showTitle) => `Новое в афише: «${showTitle}»`,
  en: (showTitle) => `New on the playbill: ${showTitle}`,
};

async function listRecipientIds(db: Queryable, { showId, cityId }: TourStop): Promise<string[]> {
  const residents = db
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(eq(profiles.cityId, cityId));
  const voters = db
    .select({ userId: votes.userId })
    .from(votes)
    .where(and(eq(votes.showId, showId), eq(votes.cityId, cityId), eq(votes.level, "want")));
  return (await residents.union(voters)).map(({ userId }) => userId);
}

/** Tells the viewers of a city, and those who wished for the show there, that it is coming. */
export const announceShowJob: Job<TourStop> = {
  type: "announceShow",
  async run({ db, clock }, { showId, cityId }) {
    const now = clock.now();
    const [nearest] = await db
      .select({ showTitle: shows.title, city: cities, startsAt: performances.startsAt })
      .from(performances)
      .innerJoin(shows, eq(shows.id, performances.showId))
      .innerJoin(cities, eq(cities.id, performances.cityId))
      .where(
        and(
          eq(shows.id, showId),
          eq(shows.published, true),
          eq(cities.id, cityId),
          isUpcoming(now),
        ),
      )
      .orderBy(performances.startsAt)
      .limit(1);
    if (!nearest) return;

    const { showTitle, city, startsAt } = nearest;
    const userIds = await listRecipientIds(db, { showId, cityId });
    await runTransaction(db, (tx) =>
      createNotifications(tx, {
        userIds,
        // The key includes the year: a later tour is announced again, and republishing is not.
        eventKey: `new_show:${showId}:${cityId}:${startsAt.getUTCFullYear()}`,
        topic: "new_shows",
        title: createTranslations((locale) =>
          titleTemplates[locale](translateText(showTitle, locale)),
        ),
        body: createTranslations(
          (locale) =>
            `${translateText(city.name, locale)} · ${formatVenueTime(startsAt, city.timeZone, locale)}`,
        ),
        target: { screen: "show", id: showId },
        now,
      }),
    );
  },
};
