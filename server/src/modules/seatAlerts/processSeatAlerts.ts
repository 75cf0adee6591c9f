import { and, eq, gt, inArray, lte, ne, not, or, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { performances, shows } from "../../db/schema/catalog.ts";
import { seatAlerts } from "../../db/schema/seatAlerts.ts";
import { runTransaction } from "../../db/transaction.ts";
import { renderEmail } from "../../emails/renderEmail.ts";
import { enqueueJob } from "../../jobs/defineJob.ts";
import { sendEmailJob } from "../../jobs/sendEmailJob.ts";
import { createId } from "../../lib/ids.ts";
import { createTranslations } from "../../lib/locale.ts";
import { getPerformanceDetails } from "../catalog/performanceDetails.ts";
import { isSoldOutSql } from "../catalog/performances.ts";
import { getShowUrl } from "../catalog/shows.ts";
import { createNotifications } from "../notifications/createNotifications.ts";
import { lockProfile } from "../profiles/profiles.ts";
import { describeSeatAlert } from "./describeSeatAlert.ts";
import { deleteSeatAlert, type SeatAlertKey } from "./subscriptions.ts";

const BATCH_SIZE = 1000;

/** Of several instances, only the one whose delete removes the row notifies the viewer. */
async function sendSeatAlert({ db, clock, config }: AppContext, key: SeatAlertKey): Promise<void> {
  await runTransaction(db, async (tx) => {
    const profile = await lockProfile(tx, key.userId);
    if (!profile || !(await deleteSeatAlert(tx, key))) return;

    const now = clock.now();
    const details = await getPerformanceDetails(tx, key.performanceId);
    const { showId } = details.performance;
    const texts = createTranslations((locale) => describeSeatAlert(details, locale));
    await createNotifications(tx, {
      userIds: [profile.userId],
      // Random, because a viewer may subscribe to the same performance again.
      eventKey: `seat_alert:${createId()}`,
      topic: null,
      title: createTranslations((locale) => texts[locale].title),
      body: createTranslations((locale) => texts[locale].body),
      target: { screen: "show", id: showId },
      now,
    });

    const { title, body, buttonLabel, note } = texts[profile.locale];
    const email = renderEmail({
      locale: profile.locale,
      to: profile.email,
      subject: title,
      heading: title,
      blocks: [
        { type: "paragraph", text: body },
        { type: "button", label: buttonLabel, url: getShowUrl(config.PUBLIC_URL, showId) },
        { type: "note", text: note },
      ],
    });
    await enqueueJob(tx, sendEmailJob, { payload: email, now });
  });
}

/** Tests `condition` once per performance with alerts, not once per subscriber. */
async function listAlertedPerformanceIds(
  db: Queryable,
  condition: SQL | undefined,
): Promise<string[]> {
  const alerted = db
    .selectDistinct({ id: seatAlerts.performanceId })
    .from(seatAlerts)
    .as("alerted");
  const rows = await db
    .select({ id: performances.id })
    .from(alerted)
    .innerJoin(performances, eq(performances.id, alerted.id))
    .innerJoin(shows, eq(shows.id, performances.showId))
    .where(condition);
  return rows.map(({ id }) => id);
}

/** Notifies the subscribers of performances that have seats on sale again, earliest first. */
export async function sendDueSeatAlerts(context: AppContext): Promise<void> {
  const performanceIds = await listAlertedPerformanceIds(
    context.db,
    and(
      eq(shows.published, true),
      ne(performances.status, "cancelled"),
      gt(performances.startsAt, context.clock.now()),
      not(isSoldOutSql),
    ),
  );
  if (performanceIds.length === 0) return;
  const dueAlerts = await context.db
    .select({ userId: seatAlerts.userId, performanceId: seatAlerts.performanceId })
    .from(seatAlerts)
    .where(inArray(seatAlerts.performanceId, performanceIds))
    .orderBy(seatAlerts.createdAt)
    .limit(BATCH_SIZE);
  for (const alert of dueAlerts) await sendSeatAlert(context, alert);
}

/** Deletes the alerts of performances that have started or are cancelled. */
export async function deleteObsoleteSeatAlerts({ db, clock }: AppContext): Promise<void> {
  const performanceIds = await listAlertedPerformanceIds(
    db,
    or(eq(performances.status, "cancelled"), lte(performances.startsAt, clock.now())),
  );
  if (performanceIds.length === 0) return;
  await db.delete(seatAlerts).where(inArray(seatAlerts.performanceId, performanceIds));
}
