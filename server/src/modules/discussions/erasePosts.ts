import { eq, inArray } from "drizzle-orm";
import { postReports, posts } from "../../db/schema/discussions.ts";
import type { Transaction } from "../../db/transaction.ts";

/** Leaves "deleted viewer" placeholders. Call it with the profile locked, before deleting it. */
export async function erasePostsOfViewer(tx: Transaction, userId: string): Promise<void> {
  const isOwnPost = eq(posts.userId, userId);
  const ownPostIds = tx.select({ id: posts.id }).from(posts).where(isOwnPost);
  await tx.delete(postReports).where(inArray(postReports.postId, ownPostIds));
  await tx.update(posts).set({ userId: null, text: "" }).where(isOwnPost);
}
