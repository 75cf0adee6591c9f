import { defineRoute } from "../../http/defineRoute.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { cappedTotalShape } from "../../lib/cappedTotal.ts";
import { getThread, listInboxThreads } from "./readThreads.ts";
import { inboxQuerySchema, messageInputSchema, staffThreadSchema } from "./schemas.ts";
import { closeThread, replyAsStaff } from "./staffThreads.ts";

const supportRoles = ["admin", "support"] as const;

export const staffSupportRoutes = [
  defineRoute({
    operationId: "listStaffSupportThreads",
    summary: "The support inbox, searched by viewer, order number or message text",
    method: "get",
    path: "/staff/support-threads",
    access: supportRoles,
    query: inboxQuerySchema,
    response: { status: 200, schema: createPageSchema(staffThreadSchema).extend(cappedTotalShape) },
    handle: ({ context, query, locale }) => listInboxThreads(context.db, query, locale),
  }),
  defineRoute({
    operationId: "getStaffSupportThread",
    summary: "A support thread with its viewer and linked order",
    method: "get",
    path: "/staff/support-threads/:id",
    access: supportRoles,
    params: idParamsSchema,
    response: { status: 200, schema: staffThreadSchema },
    handle: ({ context, params, locale }) => getThread(context.db, { threadId: params.id, locale }),
  }),
  defineRoute({
    operationId: "answerSupportThread",
    summary: "Reply to a thread and notify its viewer",
    method: "post",
    path: "/staff/support-threads/:id/messages",
    access: supportRoles,
    params: idParamsSchema,
    body: messageInputSchema,
    response: { status: 201, schema: staffThreadSchema },
    async handle({ context, staff, params, body, locale }) {
      await replyAsStaff(context, { staffId: staff.id, threadId: params.id, input: body });
      return getThread(context.db, { threadId: params.id, locale });
    },
  }),
  defineRoute({
    operationId: "closeSupportThread",
    summary: "Close a thread until someone writes in it again",
    method: "post",
    path: "/staff/support-threads/:id/close",
    access: supportRoles,
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) =>
      closeThread(context, { staffId: staff.id, threadId: params.id }),
  }),
];
