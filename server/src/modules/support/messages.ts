import { addMilliseconds, max } from "date-fns";
import { and, eq, isNull } from "drizzle-orm";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { supportMessages, supportThreads } from "../../db/schema/support.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { supportErrors } from "./errors.ts";
import type { MessageInput } from "./schemas.ts";

export type ThreadRow = typeof supportThreads.$inferSelect;

/** `staffId` is null when the viewer writes. */
type NewMessage = MessageInput & { staffId: string | null };

export function rethrowIdConflict(error: unknown): never {
  throw isDuplicateKeyError(error) ? new ApiError(supportErrors.idConflict) : error;
}

/** Throws 404 for an unknown thread. Lock the viewer's profile first. */
export async function lockThread(tx: Transaction, threadId: string): Promise<ThreadRow> {
  const [thread] = await tx
    .select()
    .from(supportThreads)
    .where(eq(supportThreads.id, threadId))
    .for("update");
  return requireFound(thread);
}

/** True for a retry: the same author already wrote a message with this id in the thread. */
export async function isMessageStored(
  tx: Transaction,
  threadId: string,
  { id, staffId }: NewMessage,
): Promise<boolean> {
  const messageCount = await tx.$count(
    supportMessages,
    and(
      eq(supportMessages.id, id),
      eq(supportMessages.threadId, threadId),
      staffId ? eq(supportMessages.staffId, staffId) : isNull(supportMessages.staffId),
    ),
  );
  return messageCount > 0;
}

/** Adds a reply to a locked thread. A staff reply answers the thread; a viewer's reopens it. */
export async function appendMessage(
  tx: Transaction,
  { thread, message, now }: { thread: ThreadRow; message: NewMessage; now: Date },
): Promise<void> {
  // Messages are ordered by time, which must increase even when two instances' clocks differ.
  const createdAt = max([now, addMilliseconds(thread.updatedAt, 1)]);
  await tx
    .insert(supportMessages)
    .values({ ...message, threadId: thread.id, createdAt })
    .catch(rethrowIdConflict);
  const changes = message.staffId
    ? { status: "answered" as const, hasUnreadReply: true }
    : { status: "open" as const };
  await tx
    .update(supportThreads)
    .set({ ...changes, updatedAt: createdAt })
    .where(eq(supportThreads.id, thread.id));
}
