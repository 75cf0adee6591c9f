import { and, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { postReports, posts } from "../../db/schema/discussions.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { lockProfile } from "../profiles/profiles.ts";
import { getPostAuthor, updatePostAuthor } from "./postAuthors.ts";
import type { PostRow } from "./readPosts.ts";

async function lockPost(tx: Transaction, postId: string): Promise<PostRow> {
  const [post] = await tx.select().from(posts).where(eq(posts.id, postId)).for("update");
  return requireFound(post);
}

/** Returns the number of reports that were open. */
async function resolveReports(tx: Transaction, postId: string, now: Date): Promise<number> {
  const [result] = await tx
    .update(postReports)
    .set({ resolvedAt: now })
    .where(and(eq(postReports.postId, postId), isNull(postReports.resolvedAt)));
  return result.affectedRows;
}

/** Hiding also resolves the post's reports, so that it leaves the queue. */
export function setPostHidden(
  { db, clock }: AppContext,
  { staffId, postId, hidden }: { staffId: string; postId: string; hidden: boolean },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const post = await lockPost(tx, postId);
    if (post.hidden === hidden) return;
    const now = clock.now();
    await tx.update(posts).set({ hidden }).where(eq(posts.id, postId));
    if (hidden) await resolveReports(tx, postId, now);
    const action = hidden ? "post.hide" : "post.restore";
    await recordAudit(tx, { staffId, action, entityId: postId, now });
  });
}

export function dismissReports(
  { db, clock }: AppContext,
  { staffId, postId }: { staffId: string; postId: string },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockPost(tx, postId);
    const now = clock.now();
    const reportCount = await resolveReports(tx, postId, now);
    if (reportCount === 0) return;
    await recordAudit(tx, {
      staffId,
      action: "post.dismiss_reports",
      entityId: postId,
      details: { reportCount },
      now,
    });
  });
}

export function setPostingSuspended(
  { db, clock }: AppContext,
  { staffId, userId, isSuspended }: { staffId: string; userId: string; isSuspended: boolean },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    requireFound(await lockProfile(tx, userId));
    const { suspendedAt } = await getPostAuthor(tx, userId);
    if (Boolean(suspendedAt) === isSuspended) return;
    const now = clock.now();
    await updatePostAuthor(tx, userId, { suspendedAt: isSuspended ? now : null });
    const action = isSuspended ? "viewer.suspend_posting" : "viewer.resume_posting";
    await recordAudit(tx, { staffId, action, entityId: userId, now });
  });
}
