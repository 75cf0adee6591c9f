import { and, desc, eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { shows } from "../../db/schema/catalog.ts";
import { promptKinds, prompts } from "../../db/schema/prompts.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors } from "../../http/errors.ts";
import { createId } from "../../lib/ids.ts";
import {
  createTranslations,
  type Locale,
  type LocalizedText,
  translateText,
  type Translations,
} from "../../lib/locale.ts";
import { getPosterUrl } from "../catalog/posters.ts";
import { createNotifications } from "../notifications/createNotifications.ts";
import type { Prompt } from "./schemas.ts";

type PromptKey = { userId: string; showId: string };
type ShowAudience = { userIds: string[]; showId: string; showTitle: LocalizedText; now: Date };

const notificationBody: Translations = {
  kk: "Келгеніңізге рақмет! Дауысыңыздың салмағы артты. Қойылымнан кейін әсеріңізбен бөлісіңіз.",
  ru: "Спасибо, что пришли! Ваш голос стал весомее. После спектакля поделитесь впечатлениями.",
  en: "Thank you for coming! Your vote now counts for more. After the show, share what you thought.",
};

const selectPromptedViewers = defineStatement((db) =>
  db
    .select({ userId: prompts.userId })
    .from(prompts)
    .where(
      and(matchAnyOf(prompts.userId, "userIds"), eq(prompts.showId, sql.placeholder("showId"))),
    )
    .prepare(),
);

/** Creates a prompt of each kind and notifies each viewer, once per show. Their profiles must be locked. */
export async function createPrompts(
  tx: Transaction,
  { userIds, showId, showTitle, now }: ShowAudience,
): Promise<void> {
  const promptedViewers = await selectPromptedViewers(tx).execute({ userIds, showId });
  const newUserIds = userIds.filter((id) => !promptedViewers.some(({ userId }) => userId === id));
  if (newUserIds.length === 0) return;

  await tx
    .insert(prompts)
    .values(
      newUserIds.flatMap((userId) =>
        promptKinds.map((kind) => ({ id: createId(), userId, showId, kind, createdAt: now })),
      ),
    );
  await createNotifications(tx, {
    userIds: newUserIds,
    eventKey: `post_show_prompts:${showId}`,
    topic: "post_show_prompts",
    title: createTranslations((locale) => translateText(showTitle, locale)),
    body: notificationBody,
    target: { screen: "discussion", id: showId },
    now,
  });
}

export async function deletePrompts(tx: Transaction, { userId, showId }: PromptKey): Promise<void> {
  await tx.delete(prompts).where(and(eq(prompts.userId, userId), eq(prompts.showId, showId)));
}

/** The undismissed prompts for published shows, newest first. */
export async function listPrompts(
  { db, config }: AppContext,
  userId: string,
  locale: Locale,
): Promise<Prompt[]> {
  const rows = await db
    .select({ prompt: prompts, title: shows.title, posterId: shows.posterId })
    .from(prompts)
    .innerJoin(shows, and(eq(shows.id, prompts.showId), eq(shows.published, true)))
    .where(and(eq(prompts.userId, userId), eq(prompts.dismissed, false)))
    .orderBy(desc(prompts.createdAt), prompts.showId, prompts.kind);
  return rows.map(({ prompt, title, posterId }) => ({
    ...prompt,
    showTitle: translateText(title, locale),
    posterThumbnailUrl: getPosterUrl(config.PUBLIC_URL, posterId, "thumbnail"),
    createdAt: prompt.createdAt.toISOString(),
  }));
}

/** Throws 404 for an unknown prompt or another viewer's. */
export async function dismissPrompt(db: Queryable, userId: string, id: string): Promise<void> {
  const [update] = await db
    .update(prompts)
    .set({ dismissed: true })
    .where(and(eq(prompts.id, id), eq(prompts.userId, userId)));
  if (update.affectedRows === 0) throw new ApiError(commonErrors.notFound);
}
