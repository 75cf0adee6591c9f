import { defineRoute } from "../../http/defineRoute.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { cappedTotalShape } from "../../lib/cappedTotal.ts";
import { getHall } from "../catalog/halls.ts";
import { getPerformanceDetails } from "../catalog/performanceDetails.ts";
import { hallSchema } from "../catalog/schemas.ts";
import { listBoxOfficeSeats } from "./listBoxOfficeSeats.ts";
import { refundOrder, resendTickets } from "./orderActions.ts";
import { getStaffOrder } from "./readOrders.ts";
import {
  boxOfficeSeatSchema,
  invitationSchema,
  orderQuerySchema,
  seatSelectionSchema,
  staffOrderSchema,
  staffOrderSummarySchema,
  staffRefundSchema,
} from "./schemas.ts";
import { searchOrders } from "./searchOrders.ts";
import { blockPerformanceSeats, inviteGuest, releasePerformanceSeats } from "./seatActions.ts";

const boxOfficeRoles = ["admin", "box_office"] as const;
const orderReaderRoles = [...boxOfficeRoles, "support"] as const;
// Enough for the seat ids of the largest hall.
const seatSelectionFormat = { type: "json", maxBytes: 512 * 1024 } as const;

export const boxOfficeRoutes = [
  defineRoute({
    operationId: "getBoxOfficeHall",
    summary: "The seating plan of a performance",
    method: "get",
    path: "/staff/performances/:id/hall",
    access: boxOfficeRoles,
    params: idParamsSchema,
    response: { status: 200, schema: hallSchema },
    async handle({ context, params, locale }) {
      const { performance } = await getPerformanceDetails(context.db, params.id);
      return getHall(context.db, performance.hallId, locale);
    },
  }),
  defineRoute({
    operationId: "listBoxOfficeSeats",
    summary: "The seats of a performance that are not free, with their orders",
    method: "get",
    path: "/staff/performances/:id/seats",
    access: boxOfficeRoles,
    params: idParamsSchema,
    response: { status: 200, schema: createListSchema(boxOfficeSeatSchema) },
    handle: async ({ context, params }) => ({
      items: await listBoxOfficeSeats(context, params.id),
    }),
  }),
  defineRoute({
    operationId: "blockSeats",
    summary: "Take seats off sale, all or none",
    method: "post",
    path: "/staff/performances/:id/seats/block",
    access: boxOfficeRoles,
    params: idParamsSchema,
    body: seatSelectionSchema,
    bodyFormat: seatSelectionFormat,
    response: { status: 204 },
    handle: ({ context, staff, params, body }) =>
      blockPerformanceSeats(context, staff.id, { ...body, performanceId: params.id }),
  }),
  defineRoute({
    operationId: "releaseSeats",
    summary: "Put blocked seats back on sale",
    method: "post",
    path: "/staff/performances/:id/seats/release",
    access: boxOfficeRoles,
    params: idParamsSchema,
    body: seatSelectionSchema,
    bodyFormat: seatSelectionFormat,
    response: { status: 204 },
    handle: ({ context, staff, params, body }) =>
      releasePerformanceSeats(context, staff.id, { ...body, performanceId: params.id }),
  }),
  defineRoute({
    operationId: "createInvitation",
    summary: "E-mail free tickets for free or blocked seats",
    method: "post",
    path: "/staff/performances/:id/invitations",
    access: boxOfficeRoles,
    params: idParamsSchema,
    body: invitationSchema,
    response: { status: 201, schema: staffOrderSchema },
    async handle({ context, staff, params, body, locale }) {
      const orderId = await inviteGuest(context, staff.id, { ...body, performanceId: params.id });
      return getStaffOrder(context, orderId, locale);
    },
  }),
  defineRoute({
    operationId: "listStaffOrders",
    summary: "Orders, searched by ticket code or by the start of a number or e-mail address",
    method: "get",
    path: "/staff/orders",
    access: orderReaderRoles,
    query: orderQuerySchema,
    response: {
      status: 200,
      schema: createPageSchema(staffOrderSummarySchema).extend(cappedTotalShape),
    },
    handle: ({ context, query, locale }) => searchOrders(context, query, locale),
  }),
  defineRoute({
    operationId: "getStaffOrder",
    summary: "An order with its tickets, payment, refund and history",
    method: "get",
    path: "/staff/orders/:id",
    access: orderReaderRoles,
    params: idParamsSchema,
    response: { status: 200, schema: staffOrderSchema },
    handle: ({ context, params, locale }) => getStaffOrder(context, params.id, locale),
  }),
  defineRoute({
    operationId: "resendTickets",
    summary: "E-mail an order's valid tickets again",
    method: "post",
    path: "/staff/orders/:id/resend-tickets",
    access: boxOfficeRoles,
    params: idParamsSchema,
    response: { status: 202 },
    handle: ({ context, staff, params }) =>
      resendTickets(context, { staffId: staff.id, orderId: params.id }),
  }),
  defineRoute({
    operationId: "refundStaffOrder",
    summary: "Refund any paid order, or withdraw an invitation",
    method: "post",
    path: "/staff/orders/:id/refund",
    access: boxOfficeRoles,
    params: idParamsSchema,
    body: staffRefundSchema,
    response: { status: 200, schema: staffOrderSchema },
    async handle({ context, staff, params, body, locale }) {
      await refundOrder(context, { ...body, staffId: staff.id, orderId: params.id });
      return getStaffOrder(context, params.id, locale);
    },
  }),
];
