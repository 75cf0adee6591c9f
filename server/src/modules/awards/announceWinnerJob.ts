import { gt } from "drizzle-orm";
import { profiles } from "../../db/schema/profiles.ts";
import { runTransaction } from "../../db/transaction.ts";
import { enqueueJob, type Job } from "../../jobs/defineJob.ts";
import { createTranslations, type Translations, translateText } from "../../lib/locale.ts";
import { createNotifications } from "../notifications/createNotifications.ts";
import { getSeason } from "./readSeasons.ts";

export const RECIPIENT_BATCH_SIZE = 500;

const titleTemplates: Translations<(showTitle: string) => string> = {
  kk: (showTitle) => `«${showTitle}» Көрермен жүлдесін алды`,
  ru: (showTitle) => `Премию зрителей получает «${showTitle}»`,
  en: (showTitle) => `${showTitle} wins the Audience Award`,
};

const bodyTemplates: Translations<(seasonTitle: string) => string> = {
  kk: (seasonTitle) => `${seasonTitle}: қорытынды рейтингті қараңыз.`,
  ru: (seasonTitle) => `${seasonTitle}: посмотрите итоговый рейтинг.`,
  en: (seasonTitle) => `${seasonTitle}: see the final ranking.`,
};

/** Notifies the batch of viewers whose ids follow `afterUserId`, and enqueues the next batch. */
export const announceWinnerJob: Job<{ seasonId: string; afterUserId: string }> = {
  type: "announceWinner",
  async run({ db, clock }, { seasonId, afterUserId }) {
    const { season, winnerTitle } = await getSeason(db, seasonId);
    if (!winnerTitle) throw new Error(`Season has no winner: seasonId=${seasonId}`);

    await runTransaction(db, async (tx) => {
      const now = clock.now();
      const recipients = await tx
        .select({ userId: profiles.userId })
        .from(profiles)
        .where(gt(profiles.userId, afterUserId))
        .orderBy(profiles.userId)
        .limit(RECIPIENT_BATCH_SIZE);
      const userIds = recipients.map(({ userId }) => userId);
      await createNotifications(tx, {
        userIds,
        eventKey: `award_results:${seasonId}`,
        topic: "award_results",
        title: createTranslations((locale) =>
          titleTemplates[locale](translateText(winnerTitle, locale)),
        ),
        body: createTranslations((locale) =>
          bodyTemplates[locale](translateText(season.title, locale)),
        ),
        target: { screen: "award" },
        now,
      });

      const lastUserIdOfFullBatch = userIds[RECIPIENT_BATCH_SIZE - 1];
      if (lastUserIdOfFullBatch) {
        await enqueueJob(tx, announceWinnerJob, {
          payload: { seasonId, afterUserId: lastUserIdOfFullBatch },
          now,
        });
      }
    });
  },
};
