import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { type StaffMemberRow, staffMembers } from "../../db/schema/staff.ts";
import { runTransaction } from "../../db/transaction.ts";
import {
  ApiError,
  type ErrorDefinition,
  requireFound,
  ValidationError,
} from "../../http/errors.ts";
import { createId } from "../../lib/ids.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { deleteSessionsOfStaffMember } from "../auth/sessions.ts";
import type { StaffMemberInput } from "./schemas.ts";

type StaffContext = Pick<AppContext, "db" | "clock">;

const lastAdminError: ErrorDefinition = {
  status: 409,
  code: "last_admin",
  messages: {
    kk: "Бұл — жалғыз белсенді әкімші. Алдымен басқа әкімші тағайындаңыз.",
    ru: "Это единственный действующий администратор. Сначала назначьте другого.",
    en: "This is the only active administrator. Appoint another one first.",
  },
};

const emailTakenMessages = {
  kk: "Бұл мекенжаймен қызметкер бар.",
  ru: "Сотрудник с таким адресом уже есть.",
  en: "A staff member already has this address.",
};

function rethrowDuplicateEmail(error: unknown): never {
  throw isDuplicateKeyError(error) ? new ValidationError({ email: emailTakenMessages }) : error;
}

function isActiveAdmin({ role, isActive }: StaffMemberInput): boolean {
  return role === "admin" && isActive;
}

/** `staffId` is null when a server command creates the member. */
export function createStaffMember(
  { db, clock }: StaffContext,
  { staffId, input }: { staffId: string | null; input: StaffMemberInput },
): Promise<StaffMemberRow> {
  const now = clock.now();
  const member = { ...input, id: createId(), createdAt: now };
  return runTransaction(db, async (tx) => {
    await tx.insert(staffMembers).values(member).catch(rethrowDuplicateEmail);
    await recordAudit(tx, {
      staffId,
      action: "staff.create",
      entityId: member.id,
      details: { role: input.role },
      now,
    });
    return member;
  });
}

export function updateStaffMember(
  { db, clock }: StaffContext,
  { staffId, memberId, input }: { staffId: string; memberId: string; input: StaffMemberInput },
): Promise<StaffMemberRow> {
  return runTransaction(db, async (tx) => {
    // Locks every member, so that two admins cannot demote each other at the same moment.
    const members = await tx.select().from(staffMembers).orderBy(staffMembers.id).for("update");
    const member = requireFound(members.find(({ id }) => id === memberId));
    const otherMembers = members.filter(({ id }) => id !== memberId);
    if (![input, ...otherMembers].some(isActiveAdmin)) throw new ApiError(lastAdminError);

    await tx
      .update(staffMembers)
      .set(input)
      .where(eq(staffMembers.id, memberId))
      .catch(rethrowDuplicateEmail);
    if (!input.isActive || input.email !== member.email)
      await deleteSessionsOfStaffMember(tx, memberId);
    await recordAudit(tx, {
      staffId,
      action: "staff.update",
      entityId: memberId,
      details: { role: input.role, isActive: input.isActive },
      now: clock.now(),
    });
    return { ...member, ...input };
  });
}
