import { and, eq, inArray, or } from "drizzle-orm";
import type { z } from "zod";
import { type StaffMemberRow, staffMembers } from "../../db/schema/staff.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { requireFound } from "../../http/errors.ts";
import {
  containsText,
  createPageSchema,
  getPageOffset,
  getPageOrder,
  pageQuerySchema,
} from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { staffMemberInputSchema, staffMemberSchema } from "./schemas.ts";
import { createStaffMember, updateStaffMember } from "./staffMembers.ts";

function serializeStaffMember(member: StaffMemberRow): z.input<typeof staffMemberSchema> {
  return { ...member, createdAt: member.createdAt.toISOString() };
}

export const staffMemberRoutes = [
  defineRoute({
    operationId: "listStaffMembers",
    summary: "Staff members, searched by name or e-mail address",
    method: "get",
    path: "/staff/members",
    access: ["admin"],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(staffMemberSchema) },
    async handle({ context: { db }, query }) {
      const { id, name, email, role, isActive, createdAt } = staffMembers;
      const condition = and(
        query.ids && inArray(id, query.ids),
        query.q
          ? or(containsText(name, query.q), containsText(email, query.q.toLowerCase()))
          : undefined,
      );
      const members = await db
        .select()
        .from(staffMembers)
        .where(condition)
        .orderBy(getPageOrder(query, { name, email, role, isActive, createdAt }), id)
        .limit(query.perPage)
        .offset(getPageOffset(query));
      return {
        items: members.map(serializeStaffMember),
        total: await db.$count(staffMembers, condition),
      };
    },
  }),
  defineRoute({
    operationId: "getStaffMember",
    summary: "One staff member",
    method: "get",
    path: "/staff/members/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: staffMemberSchema },
    async handle({ context, params }) {
      const [member] = await context.db
        .select()
        .from(staffMembers)
        .where(eq(staffMembers.id, params.id));
      return serializeStaffMember(requireFound(member));
    },
  }),
  defineRoute({
    operationId: "createStaffMember",
    summary: "Add a staff member",
    method: "post",
    path: "/staff/members",
    access: ["admin"],
    body: staffMemberInputSchema,
    response: { status: 201, schema: staffMemberSchema },
    handle: async ({ context, staff, body }) =>
      serializeStaffMember(await createStaffMember(context, { staffId: staff.id, input: body })),
  }),
  defineRoute({
    operationId: "updateStaffMember",
    summary: "Change a staff member's details, role or access",
    method: "put",
    path: "/staff/members/:id",
    access: ["admin"],
    params: idParamsSchema,
    body: staffMemberInputSchema.extend({ isActive: staffMemberSchema.shape.isActive }),
    response: { status: 200, schema: staffMemberSchema },
    handle: async ({ context, staff, params, body }) =>
      serializeStaffMember(
        await updateStaffMember(context, { staffId: staff.id, memberId: params.id, input: body }),
      ),
  }),
];
