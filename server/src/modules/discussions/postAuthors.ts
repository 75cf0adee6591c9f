import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { postAuthors } from "../../db/schema/discussions.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import type { PostingStatus } from "./schemas.ts";

type PostAuthorRow = typeof postAuthors.$inferSelect;

export async function getPostAuthor(db: Queryable, userId: string): Promise<PostAuthorRow> {
  const [author] = await db.select().from(postAuthors).where(eq(postAuthors.userId, userId));
  return author ?? { userId, rulesAcceptedAt: null, lastPostedAt: null, suspendedAt: null };
}

/** The caller must hold the lock of the viewer's profile. */
export async function updatePostAuthor(
  tx: Transaction,
  userId: string,
  changes: Partial<Omit<PostAuthorRow, "userId">>,
): Promise<void> {
  await tx
    .insert(postAuthors)
    .values({ userId, ...changes })
    .onDuplicateKeyUpdate({ set: changes });
}

export async function getPostingStatus(db: Queryable, userId: string): Promise<PostingStatus> {
  const { rulesAcceptedAt, suspendedAt } = await getPostAuthor(db, userId);
  return { hasAcceptedRules: rulesAcceptedAt !== null, isSuspended: suspendedAt !== null };
}

export function acceptPostingRules({ db, clock }: AppContext, userId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, userId);
    const { rulesAcceptedAt } = await getPostAuthor(tx, userId);
    await updatePostAuthor(tx, userId, { rulesAcceptedAt: rulesAcceptedAt ?? clock.now() });
  });
}
