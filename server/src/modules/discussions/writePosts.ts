import { addSeconds, differenceInSeconds } from "date-fns";
import { and, eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { posts } from "../../db/schema/discussions.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import type { Locale } from "../../lib/locale.ts";
import { getPublishedShow } from "../catalog/shows.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { addPoints } from "../rewards/points.ts";
import { containsLink } from "./containsLink.ts";
import { containsProfanity } from "./containsProfanity.ts";
import { discussionErrors } from "./errors.ts";
import { getPostAuthor, updatePostAuthor } from "./postAuthors.ts";
import { type PostRow, serializePost } from "./readPosts.ts";
import type { Post, PostInput } from "./schemas.ts";

const COOLDOWN_SECONDS = 30;

async function assertPostingAllowed(tx: Transaction, userId: string, now: Date): Promise<void> {
  const { suspendedAt, lastPostedAt } = await getPostAuthor(tx, userId);
  if (suspendedAt) throw new ApiError(discussionErrors.suspended);
  if (!lastPostedAt) return;
  const cooldownEndsAt = addSeconds(lastPostedAt, COOLDOWN_SECONDS);
  const retryAfterSeconds = differenceInSeconds(cooldownEndsAt, now, { roundingMethod: "ceil" });
  if (retryAfterSeconds > 0) throw new ApiError(discussionErrors.cooldown, { retryAfterSeconds });
}

async function insertPost(tx: Transaction, post: PostRow): Promise<void> {
  try {
    await tx.insert(posts).values(post);
  } catch (error) {
    throw isDuplicateKeyError(error) ? new ApiError(discussionErrors.idConflict) : error;
  }
}

/** A repeated `id` returns the stored post, also inside the cooldown. */
export async function createPost(
  { db, clock }: AppContext,
  input: PostInput & { showId: string; userId: string; locale: Locale },
): Promise<Post> {
  const { id, text, showId, userId, locale } = input;
  if (containsLink(text)) throw new ApiError(discussionErrors.containsLink);
  if (containsProfanity(text)) throw new ApiError(discussionErrors.containsProfanity);

  return runTransaction(db, async (tx) => {
    const profile = await lockOwnProfile(tx, userId);
    await getPublishedShow(tx, showId);
    const [storedPost] = await tx
      .select()
      .from(posts)
      .where(and(eq(posts.id, id), eq(posts.userId, userId), eq(posts.showId, showId)));
    if (storedPost) return serializePost(storedPost, profile, { userId, locale });

    const now = clock.now();
    await assertPostingAllowed(tx, userId, now);
    const post = { id, showId, userId, text, hidden: false, createdAt: now };
    await insertPost(tx, post);
    await updatePostAuthor(tx, userId, { lastPostedAt: now });
    await addPoints(tx, { userId, reason: "first_post", sourceId: userId, showId, now });
    return serializePost(post, profile, { userId, locale });
  });
}

/** Throws 404 for an unknown post or another viewer's. */
export async function deleteOwnPost(db: Queryable, userId: string, postId: string): Promise<void> {
  const [result] = await db
    .delete(posts)
    .where(and(eq(posts.id, postId), eq(posts.userId, userId)));
  requireFound(result.affectedRows > 0 ? result : undefined);
}
