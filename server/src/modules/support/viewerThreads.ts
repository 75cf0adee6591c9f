import { hoursToMilliseconds } from "date-fns";
import { and, eq, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { orders } from "../../db/schema/orders.ts";
import { supportMessages, supportThreads } from "../../db/schema/support.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors } from "../../http/errors.ts";
import { getRetryAfterSeconds, recordEvent } from "../auth/rateLimits.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { supportErrors } from "./errors.ts";
import { appendMessage, isMessageStored, lockThread, rethrowIdConflict } from "./messages.ts";
import type { MessageInput, ThreadInput } from "./schemas.ts";

const MAX_MESSAGES_PER_HOUR = 20;

function isOwnThread(userId: string, threadId: string): SQL | undefined {
  return and(eq(supportThreads.id, threadId), eq(supportThreads.userId, userId));
}

async function consumeMessageQuota(tx: Transaction, userId: string, now: Date): Promise<void> {
  const limits = [
    { key: `support:${userId}`, maxCount: MAX_MESSAGES_PER_HOUR, windowMs: hoursToMilliseconds(1) },
  ];
  const retryAfterSeconds = await getRetryAfterSeconds(tx, limits, now);
  if (retryAfterSeconds > 0) throw new ApiError(supportErrors.rateLimited, { retryAfterSeconds });
  await recordEvent(tx, limits, now);
}

async function assertOwnOrder(tx: Transaction, userId: string, orderId: string): Promise<void> {
  const orderCount = await tx.$count(
    orders,
    and(eq(orders.id, orderId), eq(orders.userId, userId)),
  );
  if (orderCount === 0) throw new ApiError(commonErrors.notFound);
}

/** A repeated `id` changes nothing. The first message has the thread's id. */
export function createThread(
  { db, clock }: AppContext,
  userId: string,
  { id, topic, orderId, text }: ThreadInput,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, userId);
    if ((await tx.$count(supportThreads, isOwnThread(userId, id))) > 0) return;
    if (orderId) await assertOwnOrder(tx, userId, orderId);
    const now = clock.now();
    await consumeMessageQuota(tx, userId, now);
    await tx
      .insert(supportThreads)
      .values({ id, userId, topic, orderId, createdAt: now, updatedAt: now })
      .catch(rethrowIdConflict);
    await tx
      .insert(supportMessages)
      .values({ id, threadId: id, text, createdAt: now })
      .catch(rethrowIdConflict);
  });
}

export function replyAsViewer(
  { db, clock }: AppContext,
  { userId, threadId, input }: { userId: string; threadId: string; input: MessageInput },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, userId);
    const thread = await lockThread(tx, threadId);
    if (thread.userId !== userId) throw new ApiError(commonErrors.notFound);
    const message = { ...input, staffId: null };
    if (await isMessageStored(tx, threadId, message)) return;
    const now = clock.now();
    await consumeMessageQuota(tx, userId, now);
    await appendMessage(tx, { thread, message, now });
  });
}

export async function markThreadRead(
  db: Queryable,
  userId: string,
  threadId: string,
): Promise<void> {
  await db
    .update(supportThreads)
    .set({ hasUnreadReply: false })
    .where(isOwnThread(userId, threadId));
}
