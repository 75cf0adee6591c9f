import { and, eq, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../../db/client.ts";
import { type StaffMemberRow, staffMembers, staffRoles } from "../../db/schema/staff.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { authErrors } from "./errors.ts";
import { codeRequestSchema, codeVerificationSchema } from "./schemas.ts";
import { createStaffSession, deleteStaffSession } from "./sessions.ts";
import { renderSignInCodeEmail } from "./signInCodeEmail.ts";
import { consumeSignInCode, issueSignInCode } from "./signInCodes.ts";

const staffIdentitySchema = z
  .object({ id: z.string(), email: z.string(), name: z.string(), role: z.enum(staffRoles) })
  .meta({ id: "StaffIdentity" });

async function findActiveStaffMember(
  db: Queryable,
  condition: SQL,
): Promise<StaffMemberRow | undefined> {
  const [staffMember] = await db
    .select()
    .from(staffMembers)
    .where(and(condition, eq(staffMembers.isActive, true)));
  return staffMember;
}

export const staffAuthRoutes = [
  defineRoute({
    operationId: "requestStaffSignInCode",
    summary: "E-mail a sign-in code if the address belongs to active staff",
    method: "post",
    path: "/staff/auth/code",
    access: "public",
    body: codeRequestSchema,
    response: { status: 204 },
    async handle({ context, body: { email }, locale, ip }) {
      const code = await issueSignInCode(context, { audience: "staff", email }, ip);
      if (!(await findActiveStaffMember(context.db, eq(staffMembers.email, email)))) return;
      // Not awaited: the delay or a failure would reveal that the account exists.
      context.mailer
        .sendEmail(renderSignInCodeEmail({ email, code, locale }))
        .catch((error: unknown) => {
          context.logger.error({ error }, "Staff sign-in code not sent");
        });
    },
  }),
  defineRoute({
    operationId: "verifyStaffSignInCode",
    summary: "Exchange a code for a 12-hour staff token",
    method: "post",
    path: "/staff/auth/verify",
    access: "public",
    body: codeVerificationSchema,
    response: {
      status: 200,
      schema: z.object({ token: z.string(), staffMember: staffIdentitySchema }),
    },
    async handle({ context, body: { email, code } }) {
      await consumeSignInCode(context, { audience: "staff", email }, code);
      const staffMember = await findActiveStaffMember(context.db, eq(staffMembers.email, email));
      if (!staffMember) throw new ApiError(authErrors.wrongCode);
      return { token: await createStaffSession(context, staffMember.id), staffMember };
    },
  }),
  defineRoute({
    operationId: "signOutStaff",
    summary: "End the caller's staff session",
    method: "post",
    path: "/staff/auth/sign-out",
    access: staffRoles,
    response: { status: 204 },
    handle: ({ context, staff }) => deleteStaffSession(context.db, staff.sessionId),
  }),
  defineRoute({
    operationId: "getStaffIdentity",
    summary: "The calling staff member",
    method: "get",
    path: "/staff/me",
    access: staffRoles,
    response: { status: 200, schema: staffIdentitySchema },
    handle: async ({ context, staff }) =>
      requireFound(await findActiveStaffMember(context.db, eq(staffMembers.id, staff.id))),
  }),
];
