import { defineRoute } from "../../../http/defineRoute.ts";
import { createPageSchema } from "../../../http/pagination.ts";
import { idParamsSchema } from "../../../http/schemas.ts";
import { runStaffTransaction } from "../staffTransaction.ts";
import { getPerformance, listPerformances } from "./readPerformances.ts";
import {
  performanceInputSchema,
  performanceQuerySchema,
  staffPerformanceSchema,
  startInputSchema,
} from "./schemas.ts";
import {
  createPerformance,
  deletePerformance,
  duplicatePerformance,
  updatePerformance,
} from "./writePerformances.ts";

export const staffPerformanceRoutes = [
  defineRoute({
    operationId: "listStaffPerformances",
    summary: "Performances, searched by show, city or venue",
    method: "get",
    path: "/staff/performances",
    access: ["admin", "box_office", "support"],
    query: performanceQuerySchema,
    response: { status: 200, schema: createPageSchema(staffPerformanceSchema) },
    handle: ({ context, query, locale }) => listPerformances(context, query, locale),
  }),
  defineRoute({
    operationId: "getStaffPerformance",
    summary: "One performance",
    method: "get",
    path: "/staff/performances/:id",
    access: ["admin", "box_office", "support"],
    params: idParamsSchema,
    response: { status: 200, schema: staffPerformanceSchema },
    handle: ({ context, params, locale }) => getPerformance(context, params.id, locale),
  }),
  defineRoute({
    operationId: "createPerformance",
    summary: "Add a performance",
    method: "post",
    path: "/staff/performances",
    access: ["admin"],
    body: performanceInputSchema,
    response: { status: 201, schema: staffPerformanceSchema },
    async handle(request) {
      const { context, body, locale } = request;
      const id = await runStaffTransaction(request, (tx, author) =>
        createPerformance(tx, author, body),
      );
      return getPerformance(context, id, locale);
    },
  }),
  defineRoute({
    operationId: "duplicatePerformance",
    summary: "Copy a performance to another date",
    method: "post",
    path: "/staff/performances/:id/duplicate",
    access: ["admin"],
    params: idParamsSchema,
    body: startInputSchema,
    response: { status: 201, schema: staffPerformanceSchema },
    async handle(request) {
      const { context, params, body, locale } = request;
      const copyId = await runStaffTransaction(request, (tx, author) =>
        duplicatePerformance(tx, author, params.id, body.localStartsAt),
      );
      return getPerformance(context, copyId, locale);
    },
  }),
  defineRoute({
    operationId: "updatePerformance",
    summary: "Change a performance; its show, city, hall and start only until the first sale",
    method: "put",
    path: "/staff/performances/:id",
    access: ["admin"],
    params: idParamsSchema,
    body: performanceInputSchema,
    response: { status: 200, schema: staffPerformanceSchema },
    async handle(request) {
      const { context, params, body, locale } = request;
      await runStaffTransaction(request, (tx, author) =>
        updatePerformance(tx, author, params.id, body),
      );
      return getPerformance(context, params.id, locale);
    },
  }),
  defineRoute({
    operationId: "deletePerformance",
    summary: "Delete a performance that has no orders or holds",
    method: "delete",
    path: "/staff/performances/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) =>
        deletePerformance(tx, author, request.params.id),
      ),
  }),
];
