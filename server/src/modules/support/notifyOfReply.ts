import type { ProfileRow } from "../../db/schema/profiles.ts";
import type { Transaction } from "../../db/transaction.ts";
import { renderEmail } from "../../emails/renderEmail.ts";
import { enqueueJob } from "../../jobs/defineJob.ts";
import { sendEmailJob } from "../../jobs/sendEmailJob.ts";
import { createTranslations, type Translations } from "../../lib/locale.ts";
import { createNotifications } from "../notifications/createNotifications.ts";
import type { MessageInput } from "./schemas.ts";

const texts: Translations<{ title: string; body: string; note: string }> = {
  kk: {
    title: "Фестиваль командасы жауап берді",
    body: "Жауапты оқу үшін өтінішіңізді ашыңыз.",
    note: "Жауап жазу үшін Sahna қосымшасында «Кабинет» → «Қолдау қызметі» бөлімін ашыңыз.",
  },
  ru: {
    title: "Команда фестиваля ответила",
    body: "Откройте обращение, чтобы прочитать ответ.",
    note: "Чтобы ответить, откройте в приложении Sahna «Кабинет» → «Поддержка».",
  },
  en: {
    title: "The festival team replied",
    body: "Open your request to read the reply.",
    note: "To answer, open Cabinet → Support in the Sahna app.",
  },
};

type Reply = { profile: ProfileRow; threadId: string; message: MessageInput; now: Date };

/** The notification omits the reply's text, because it can appear on a locked screen. */
export async function notifyOfReply(
  tx: Transaction,
  { profile, threadId, message, now }: Reply,
): Promise<void> {
  if (!profile.notifyTopics.includes("support_replies")) return;
  await createNotifications(tx, {
    userIds: [profile.userId],
    eventKey: `support_reply:${message.id}`,
    topic: "support_replies",
    title: createTranslations((locale) => texts[locale].title),
    body: createTranslations((locale) => texts[locale].body),
    target: { screen: "support_thread", id: threadId },
    now,
  });

  const { title, note } = texts[profile.locale];
  const paragraphs = message.text.split(/\s*\n\s*/);
  const email = renderEmail({
    locale: profile.locale,
    to: profile.email,
    subject: title,
    heading: title,
    blocks: [
      ...paragraphs.map((text) => ({ type: "paragraph" as const, text })),
      { type: "note", text: note },
    ],
  });
  await enqueueJob(tx, sendEmailJob, { payload: email, now });
}
