import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema } from "../../http/schemas.ts";
import { deleteAccount } from "./deleteAccount.ts";
import { requestExport } from "./exportDataJob.ts";
import { getDeletionPreview } from "./openOrders.ts";
import { deletionQuerySchema, openOrderSchema } from "./schemas.ts";

export const accountRoutes = [
  defineRoute({
    operationId: "requestExport",
    summary: "E-mail the viewer a JSON file of their data",
    method: "post",
    path: "/me/export",
    access: "viewer",
    response: { status: 202 },
    handle: ({ context, viewer }) => requestExport(context, viewer.userId),
  }),
  defineRoute({
    operationId: "getDeletionPreview",
    summary: "The orders that the viewer should know about before deleting the account",
    method: "get",
    path: "/me/deletion-preview",
    access: "viewer",
    response: { status: 200, schema: createListSchema(openOrderSchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await getDeletionPreview(context, viewer.userId, locale),
    }),
  }),
  defineRoute({
    operationId: "deleteAccount",
    summary: "Erase the viewer's account and e-mail the tickets that stay valid",
    method: "delete",
    path: "/me",
    access: "viewer",
    query: deletionQuerySchema,
    response: { status: 204 },
    invalidates: ["/votes/totals"],
    handle: ({ context, viewer, query }) =>
      deleteAccount(context, {
        userId: viewer.userId,
        shouldRefundOrders: query.refundOrders === "true",
      }),
  }),
];
