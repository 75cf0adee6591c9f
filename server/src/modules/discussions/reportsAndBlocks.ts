import { and, desc, eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { authorBlocks, postReports, posts } from "../../db/schema/discussions.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { createId } from "../../lib/ids.ts";
import type { Locale } from "../../lib/locale.ts";
import { getPublishedShow } from "../catalog/shows.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { authorColumns, describeAuthor } from "./describeAuthor.ts";
import { discussionErrors } from "./errors.ts";
import type { AuthorBlock } from "./schemas.ts";

type PostAction = { userId: string; postId: string };

/** Locks another viewer's visible post against deletion, and returns its author's `userId`. */
async function lockOthersPost(tx: Transaction, { userId, postId }: PostAction): Promise<string> {
  await lockOwnProfile(tx, userId);
  const [row] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), eq(posts.hidden, false)))
    .for("update");
  const post = requireFound(row);
  await getPublishedShow(tx, post.showId);
  if (post.userId === userId) throw new ApiError(discussionErrors.ownPost);
  return requireFound(post.userId);
}

/** A second report by the same viewer changes nothing, even after staff dismissed the first. */
export function reportPost({ db, clock }: AppContext, action: PostAction): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockOthersPost(tx, action);
    await tx
      .insert(postReports)
      .values({ ...action, createdAt: clock.now() })
      .onDuplicateKeyUpdate({ set: { postId: action.postId } });
  });
}

export function blockPostAuthor({ db, clock }: AppContext, action: PostAction): Promise<void> {
  return runTransaction(db, async (tx) => {
    const authorId = await lockOthersPost(tx, action);
    await tx
      .insert(authorBlocks)
      .values({ ...action, id: createId(), authorId, createdAt: clock.now() })
      .onDuplicateKeyUpdate({ set: { id: sql`id` } });
  });
}

export async function listAuthorBlocks(
  db: Queryable,
  userId: string,
  locale: Locale,
): Promise<AuthorBlock[]> {
  const rows = await db
    .select({ block: authorBlocks, author: authorColumns, postText: posts.text })
    .from(authorBlocks)
    .innerJoin(profiles, eq(profiles.userId, authorBlocks.authorId))
    .leftJoin(posts, and(eq(posts.id, authorBlocks.postId), eq(posts.hidden, false)))
    .where(eq(authorBlocks.userId, userId))
    .orderBy(desc(authorBlocks.createdAt), desc(authorBlocks.id));
  return rows.map(({ block, author, postText }) => ({
    id: block.id,
    ...describeAuthor(author, locale),
    postText,
    createdAt: block.createdAt.toISOString(),
  }));
}

export async function deleteAuthorBlock(
  db: Queryable,
  userId: string,
  blockId: string,
): Promise<void> {
  await db
    .delete(authorBlocks)
    .where(and(eq(authorBlocks.id, blockId), eq(authorBlocks.userId, userId)));
}
