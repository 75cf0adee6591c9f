import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { renderEmail } from "../../emails/renderEmail.ts";
import { enqueueJob, type Job } from "../../jobs/defineJob.ts";
import type { Translations } from "../../lib/locale.ts";
import { collectViewerData } from "./collectViewerData.ts";

const texts: Translations<Record<"heading" | "body" | "note", string>> = {
  kk: {
    heading: "Sahna-дағы деректеріңіз",
    body: "Тіркелген JSON файлында профиліңіз, тапсырыстарыңыз, билеттеріңіз, дауыстарыңыз, ұпайларыңыз, пікірлеріңіз, өтініштеріңіз және бос орын туралы жазылымдарыңыз бар.",
    note: "Файлда билеттеріңіздің кодтары бар, сондықтан оны басқаға жібермеңіз.",
  },
  ru: {
    heading: "Ваши данные в Sahna",
    body: "В приложенном файле JSON — ваш профиль, заказы, билеты, голоса, баллы, сообщения, обращения и подписки на свободные места.",
    note: "В файле есть коды ваших билетов, поэтому не пересылайте его.",
  },
  en: {
    heading: "Your Sahna data",
    body: "The attached JSON file has your profile, orders, tickets, votes, points, posts, support requests and sold-out alerts.",
    note: "The file includes your ticket codes, so don't forward it.",
  },
};

/** Sends nothing when the account was deleted after the request. */
export const exportDataJob: Job<{ userId: string }> = {
  type: "exportData",
  async run(context, { userId }) {
    const [profile] = await context.db.select().from(profiles).where(eq(profiles.userId, userId));
    if (!profile) return;

    const { email, locale } = profile;
    const { heading, body, note } = texts[locale];
    const data = await collectViewerData(context, userId, locale);
    await context.mailer.sendEmail(
      renderEmail({
        locale,
        to: email,
        subject: heading,
        heading,
        blocks: [
          { type: "paragraph", text: body },
          { type: "note", text: note },
        ],
        attachments: [
          {
            filename: "sahna-data.json",
            contentType: "application/json",
            content: Buffer.from(JSON.stringify(data, null, 2)),
          },
        ],
      }),
    );
  },
};

/** Does nothing while the viewer already has an export queued. */
export function requestExport({ db, clock }: AppContext, userId: string): Promise<void> {
  return enqueueJob(db, exportDataJob, {
    payload: { userId },
    uniqueKey: `exportData:${userId}`,
    now: clock.now(),
  });
}
