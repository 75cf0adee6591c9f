import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { getThread, listOwnThreads } from "./readThreads.ts";
import { messageInputSchema, threadInputSchema, threadSchema } from "./schemas.ts";
import { createThread, markThreadRead, replyAsViewer } from "./viewerThreads.ts";

export const supportRoutes = [
  defineRoute({
    operationId: "listSupportThreads",
    summary: "The viewer's support threads, the most recently active first",
    method: "get",
    path: "/support/threads",
    access: "viewer",
    response: { status: 200, schema: createListSchema(threadSchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await listOwnThreads(context.db, viewer.userId, locale),
    }),
  }),
  defineRoute({
    operationId: "createSupportThread",
    summary: "Write to the festival team",
    method: "post",
    path: "/support/threads",
    access: "viewer",
    body: threadInputSchema,
    response: { status: 201, schema: threadSchema },
    async handle({ context, viewer: { userId }, body, locale }) {
      await createThread(context, userId, body);
      return getThread(context.db, { threadId: body.id, userId, locale });
    },
  }),
  defineRoute({
    operationId: "getSupportThread",
    summary: "One of the viewer's support threads",
    method: "get",
    path: "/support/threads/:id",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 200, schema: threadSchema },
    handle: ({ context, viewer: { userId }, params, locale }) =>
      getThread(context.db, { threadId: params.id, userId, locale }),
  }),
  defineRoute({
    operationId: "replyToSupportThread",
    summary: "Add a message to a thread, which reopens it",
    method: "post",
    path: "/support/threads/:id/messages",
    access: "viewer",
    params: idParamsSchema,
    body: messageInputSchema,
    response: { status: 201, schema: threadSchema },
    async handle({ context, viewer: { userId }, params, body, locale }) {
      await replyAsViewer(context, { userId, threadId: params.id, input: body });
      return getThread(context.db, { threadId: params.id, userId, locale });
    },
  }),
  defineRoute({
    operationId: "markSupportThreadRead",
    summary: "Clear a thread's unread mark",
    method: "post",
    path: "/support/threads/:id/read",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 200, schema: threadSchema },
    async handle({ context, viewer: { userId }, params, locale }) {
      await markThreadRead(context.db, userId, params.id);
      return getThread(context.db, { threadId: params.id, userId, locale });
    },
  }),
];
