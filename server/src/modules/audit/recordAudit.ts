import { type AuditDetails, auditEntries } from "../../db/schema/audit.ts";
import type { Transaction } from "../../db/transaction.ts";
import { createId } from "../../lib/ids.ts";

/** `<entity>.<verb>`: the entity is the kind of record that `entityId` names. */
export const auditActions = [
  "staff.create",
  "staff.update",
  "city.create",
  "city.update",
  "city.delete",
  "poster.upload",
  "show.create",
  "show.update",
  "show.publish",
  "show.unpublish",
  "show.delete",
  "hall.create",
  "hall.update",
  "hall.delete",
  "performance.create",
  "performance.update",
  "performance.delete",
  "performance.reschedule",
  "performance.cancel",
  "performance.refund_all",
  "performance.block_seats",
  "performance.release_seats",
  "order.invite",
  "order.resend_tickets",
  "order.refund",
  "ticket.check_in",
  "ticket.undo_check_in",
  "season.create",
  "season.update",
  "season.close",
  "season.delete",
  "post.hide",
  "post.restore",
  "post.dismiss_reports",
  "viewer.suspend_posting",
  "viewer.resume_posting",
  "viewer.delete",
  "thread.reply",
  "thread.close",
] as const;

export type AuditAction = (typeof auditActions)[number];

type AuditInput = {
  staffId: string | null;
  action: AuditAction;
  entityId: string;
  /** Ids and numbers only: an entry outlives the account that it concerns. */
  details?: AuditDetails;
  now: Date;
};

export async function recordAudit(tx: Transaction, ...entries: AuditInput[]): Promise<void> {
  await tx.insert(auditEntries).values(
    entries.map(({ details = {}, now, ...entry }) => ({
      ...entry,
      id: createId(),
      details,
      createdAt: now,
    })),
  );
}
