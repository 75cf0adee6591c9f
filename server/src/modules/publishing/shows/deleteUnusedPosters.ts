import { subDays } from "date-fns";
import { and, eq, lt, notExists } from "drizzle-orm";
import { posters, shows } from "../../../db/schema/catalog.ts";
import type { PeriodicTask } from "../../../jobs/defineJob.ts";
import { HOUR_MS } from "../../../lib/clock.ts";

const RETENTION_DAYS = 30;

/** Deletes the posters that no show uses and that were uploaded over `RETENTION_DAYS` ago. */
export const deleteUnusedPostersTask: PeriodicTask = {
  name: "deleteUnusedPosters",
  intervalMs: HOUR_MS,
  async run({ db, clock }) {
    const showsWithPoster = db
      .select({ id: shows.id })
      .from(shows)
      .where(eq(shows.posterId, posters.id));
    await db
      .delete(posters)
      .where(
        and(
          lt(posters.createdAt, subDays(clock.now(), RETENTION_DAYS)),
          notExists(showsWithPoster),
        ),
      );
  },
};
