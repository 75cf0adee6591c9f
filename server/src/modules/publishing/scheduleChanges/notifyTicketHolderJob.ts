import { eq, inArray } from "drizzle-orm";
import type { PerformanceRow } from "../../../db/schema/catalog.ts";
import { orders } from "../../../db/schema/orders.ts";
import { profiles } from "../../../db/schema/profiles.ts";
import { runTransaction } from "../../../db/transaction.ts";
import { renderEmail } from "../../../emails/renderEmail.ts";
import type { Job } from "../../../jobs/defineJob.ts";
import { createTranslations } from "../../../lib/locale.ts";
import { getPerformanceDetails } from "../../catalog/performanceDetails.ts";
import { createNotifications } from "../../notifications/createNotifications.ts";
import { describeNotice, type ScheduleChange } from "./describeNotice.ts";

type Payload = {
  changeId: string;
  change: ScheduleChange;
  performanceId: string;
  userId: string;
  orderIds: string[];
};

/** A retried job must not announce a time that a later change has replaced. */
function isSuperseded(change: ScheduleChange, performance: PerformanceRow): boolean {
  if (change.type === "cancelled") return false;
  return (
    performance.status === "cancelled" ||
    Date.parse(change.startsAt) !== performance.startsAt.getTime()
  );
}

/** Tells one viewer of a schedule change in the inbox and by e-mail, whatever their toggles. */
export const notifyTicketHolderJob: Job<Payload> = {
  type: "notifyTicketHolder",
  async run({ db, clock, mailer }, { changeId, change, performanceId, userId, orderIds }) {
    const [profile] = await db.select().from(profiles).where(eq(profiles.userId, userId));
    const details = await getPerformanceDetails(db, performanceId);
    const holderOrders = await db.select().from(orders).where(inArray(orders.id, orderIds));
    const [firstOrder] = holderOrders;
    if (!profile || !firstOrder || isSuperseded(change, details.performance)) return;

    const now = clock.now();
    const notices = createTranslations((locale) =>
      describeNotice({ ...details, change, holderOrders, now }, locale),
    );
    await runTransaction(db, (tx) =>
      createNotifications(tx, {
        userIds: [userId],
        eventKey: `schedule_change:${changeId}`,
        topic: null,
        title: createTranslations((locale) => notices[locale].title),
        body: createTranslations((locale) => notices[locale].summary),
        target: { screen: "tickets", id: firstOrder.id },
        now,
      }),
    );

    const { title, emailBlocks } = notices[profile.locale];
    await mailer.sendEmail(
      renderEmail({
        locale: profile.locale,
        to: profile.email,
        subject: title,
        heading: title,
        blocks: emailBlocks,
      }),
    );
  },
};
