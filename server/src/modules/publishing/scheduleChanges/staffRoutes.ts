import { defineRoute } from "../../../http/defineRoute.ts";
import { idParamsSchema } from "../../../http/schemas.ts";
import { startInputSchema } from "../performances/schemas.ts";
import { runStaffTransaction } from "../staffTransaction.ts";
import { getPerformanceImpact, getRefundProgress } from "./affectedOrders.ts";
import { cancelPerformance, requestRefundAll, reschedulePerformance } from "./changeSchedule.ts";
import {
  cancellationInputSchema,
  performanceImpactSchema,
  refundProgressSchema,
} from "./schemas.ts";

export const scheduleChangeRoutes = [
  defineRoute({
    operationId: "getPerformanceImpact",
    summary: "The viewers, tickets and money that a schedule change would affect",
    method: "get",
    path: "/staff/performances/:id/impact",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: performanceImpactSchema },
    handle: ({ context, params }) => getPerformanceImpact(context.db, params.id),
  }),
  defineRoute({
    operationId: "reschedulePerformance",
    summary: "Move a performance to another time and notify its ticket holders",
    method: "post",
    path: "/staff/performances/:id/reschedule",
    access: ["admin"],
    params: idParamsSchema,
    body: startInputSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) =>
        reschedulePerformance(tx, author, request.params.id, request.body.localStartsAt),
      ),
  }),
  defineRoute({
    operationId: "cancelPerformance",
    summary: "Cancel a performance, notify its ticket holders and, by default, refund them",
    method: "post",
    path: "/staff/performances/:id/cancel",
    access: ["admin"],
    params: idParamsSchema,
    body: cancellationInputSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) =>
        cancelPerformance(tx, author, request.params.id, request.body),
      ),
  }),
  defineRoute({
    operationId: "requestRefundAll",
    summary: "Start refunding every paid order of a cancelled performance",
    method: "post",
    path: "/staff/performances/:id/refund-all",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 202 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) => requestRefundAll(tx, author, request.params.id)),
  }),
  defineRoute({
    operationId: "getRefundProgress",
    summary: "How many of a performance's orders are refunded, and which refunds failed",
    method: "get",
    path: "/staff/performances/:id/refund-progress",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: refundProgressSchema },
    handle: ({ context, params }) => getRefundProgress(context.db, params.id),
  }),
];
