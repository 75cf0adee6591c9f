import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";
import { requireFound } from "../../http/errors.ts";
import { createListSchema, idParamsSchema, idSchema } from "../../http/schemas.ts";
import { refreshOrder } from "./checkPayments.ts";
import { createOrder } from "./createOrder.ts";
import { getOwnOrderDetails, listOrderDetails, serializeOrder } from "./readOrders.ts";
import { requestRefund } from "./requestRefund.ts";
import { orderSchema, ticketSchema } from "./schemas.ts";
import { listTickets, replaceTicketCodes } from "./tickets.ts";

export const orderRoutes = [
  defineRoute({
    operationId: "createOrder",
    summary: "Create the order of a hold, or return its pending one; 409 hold_ended",
    method: "post",
    path: "/orders",
    access: "viewer",
    body: z.object({ holdId: idSchema }),
    response: { status: 201, schema: orderSchema },
    async handle({ context, viewer, body, locale }) {
      const details = await createOrder(
        context,
        { userId: viewer.userId, holdId: body.holdId },
        locale,
      );
      return serializeOrder(details, locale, context.config.PUBLIC_URL);
    },
  }),
  defineRoute({
    operationId: "getOrder",
    summary: "An order; while its payment is unresolved, this also asks the provider",
    method: "get",
    path: "/orders/:id",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 200, schema: orderSchema },
    async handle({ context, viewer, params, locale }) {
      let details = await getOwnOrderDetails(context.db, viewer.userId, params.id);
      if (await refreshOrder(context, details))
        details = await getOwnOrderDetails(context.db, viewer.userId, params.id);
      return serializeOrder(details, locale, context.config.PUBLIC_URL);
    },
  }),
  defineRoute({
    operationId: "requestRefund",
    summary: "Request a full refund; 409 when it is not allowed",
    method: "post",
    path: "/orders/:id/refund",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 200, schema: orderSchema },
    async handle({ context, viewer, params, locale }) {
      return serializeOrder(
        await requestRefund(context, viewer.userId, params.id),
        locale,
        context.config.PUBLIC_URL,
      );
    },
  }),
  defineRoute({
    operationId: "listOrders",
    summary: "The viewer's orders, newest first",
    method: "get",
    path: "/me/orders",
    access: "viewer",
    response: { status: 200, schema: createListSchema(orderSchema) },
    async handle({ context: { db, config }, viewer, locale }) {
      const orders = await listOrderDetails(db, viewer.userId);
      return { items: orders.map((details) => serializeOrder(details, locale, config.PUBLIC_URL)) };
    },
  }),
  defineRoute({
    operationId: "listTickets",
    summary: "The viewer's tickets, past and refunded ones included",
    method: "get",
    path: "/me/tickets",
    access: "viewer",
    response: { status: 200, schema: createListSchema(ticketSchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await listTickets(context, viewer.userId, locale),
    }),
  }),
  defineRoute({
    operationId: "replaceTicketCodes",
    summary: "Replace a valid ticket's QR payload and short code",
    method: "post",
    path: "/tickets/:id/replace-codes",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 200, schema: ticketSchema },
    async handle({ context, viewer, params, locale }) {
      await replaceTicketCodes(context, viewer.userId, params.id);
      const tickets = await listTickets(context, viewer.userId, locale);
      return requireFound(tickets.find((ticket) => ticket.id === params.id));
    },
  }),
];
