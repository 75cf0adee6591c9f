import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { dismissPrompt, listPrompts } from "./prompts.ts";
import { promptSchema } from "./schemas.ts";

export const promptRoutes = [
  defineRoute({
    operationId: "listPrompts",
    summary: "The viewer's undismissed post-show prompts",
    method: "get",
    path: "/me/prompts",
    access: "viewer",
    response: { status: 200, schema: createListSchema(promptSchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await listPrompts(context, viewer.userId, locale),
    }),
  }),
  defineRoute({
    operationId: "dismissPrompt",
    summary: "Dismiss a prompt",
    method: "post",
    path: "/me/prompts/:id/dismiss",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) => dismissPrompt(context.db, viewer.userId, params.id),
  }),
];
