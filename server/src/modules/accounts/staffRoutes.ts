import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";
import { ApiError } from "../../http/errors.ts";
import { emailSchema, idParamsSchema } from "../../http/schemas.ts";
import { findProfileByEmail } from "../profiles/profiles.ts";
import { deleteAccountAsStaff } from "./deleteAccount.ts";
import { accountErrors } from "./errors.ts";
import { getDeletionPreview } from "./openOrders.ts";
import { accountPreviewSchema, deletionQuerySchema } from "./schemas.ts";

export const staffAccountRoutes = [
  defineRoute({
    operationId: "getAccountPreview",
    summary: "The viewer account with an address, and the orders that its deletion affects",
    method: "get",
    path: "/staff/account-preview",
    access: ["admin"],
    query: z.object({ email: emailSchema }),
    response: { status: 200, schema: accountPreviewSchema },
    async handle({ context, query, locale }) {
      const profile = await findProfileByEmail(context.db, query.email);
      if (!profile) throw new ApiError(accountErrors.notFound);
      return {
        ...profile,
        createdAt: profile.createdAt.toISOString(),
        openOrders: await getDeletionPreview(context, profile.userId, locale),
      };
    },
  }),
  defineRoute({
    operationId: "deleteViewerAccount",
    summary: "Erase a viewer's account at their request, as DELETE /me does",
    method: "delete",
    path: "/staff/accounts/:id",
    access: ["admin"],
    params: idParamsSchema,
    query: deletionQuerySchema,
    response: { status: 204 },
    handle: ({ context, staff, params, query }) =>
      deleteAccountAsStaff(context, staff.id, {
        userId: params.id,
        shouldRefundOrders: query.refundOrders === "true",
      }),
  }),
];
