import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { supportThreads } from "../../db/schema/support.ts";
import { runTransaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { lockProfile } from "../profiles/profiles.ts";
import { appendMessage, isMessageStored, lockThread } from "./messages.ts";
import { notifyOfReply } from "./notifyOfReply.ts";
import type { MessageInput } from "./schemas.ts";

export function replyAsStaff(
  { db, clock }: AppContext,
  { staffId, threadId, input }: { staffId: string; threadId: string; input: MessageInput },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const [owner] = await tx
      .select({ userId: supportThreads.userId })
      .from(supportThreads)
      .where(eq(supportThreads.id, threadId));
    const profile = requireFound(await lockProfile(tx, requireFound(owner).userId));
    const thread = await lockThread(tx, threadId);
    const message = { ...input, staffId };
    if (await isMessageStored(tx, threadId, message)) return;

    const now = clock.now();
    await appendMessage(tx, { thread, message, now });
    await notifyOfReply(tx, { profile, threadId, message, now });
    await recordAudit(tx, { staffId, action: "thread.reply", entityId: threadId, now });
  });
}

export function closeThread(
  { db, clock }: AppContext,
  { staffId, threadId }: { staffId: string; threadId: string },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const thread = await lockThread(tx, threadId);
    if (thread.status === "closed") return;
    await tx
      .update(supportThreads)
      .set({ status: "closed" })
      .where(eq(supportThreads.id, threadId));
    await recordAudit(tx, {
      staffId,
      action: "thread.close",
      entityId: threadId,
      now: clock.now(),
    });
  });
}
