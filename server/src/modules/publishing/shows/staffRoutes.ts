import { defineRoute } from "../../../http/defineRoute.ts";
import { createPageSchema } from "../../../http/pagination.ts";
import { idParamsSchema } from "../../../http/schemas.ts";
import { runStaffTransaction } from "../staffTransaction.ts";
import { publishShow, unpublishShow } from "./publication.ts";
import { getShow, listShows } from "./readShows.ts";
import { showInputSchema, showQuerySchema, staffShowSchema } from "./schemas.ts";
import { createShow, deleteShow, updateShow } from "./writeShows.ts";

export const staffShowRoutes = [
  defineRoute({
    operationId: "listStaffShows",
    summary: "Shows and drafts, searched by title",
    method: "get",
    path: "/staff/shows",
    access: ["admin", "box_office", "support"],
    query: showQuerySchema,
    response: { status: 200, schema: createPageSchema(staffShowSchema) },
    handle: ({ context, query, locale }) => listShows(context, query, locale),
  }),
  defineRoute({
    operationId: "getStaffShow",
    summary: "One show with its translations",
    method: "get",
    path: "/staff/shows/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: staffShowSchema },
    handle: ({ context, params }) => getShow(context, params.id),
  }),
  defineRoute({
    operationId: "createShow",
    summary: "Add a show as a draft",
    method: "post",
    path: "/staff/shows",
    access: ["admin"],
    body: showInputSchema,
    response: { status: 201, schema: staffShowSchema },
    async handle(request) {
      const showId = await runStaffTransaction(request, (tx, author) =>
        createShow(tx, author, request.body),
      );
      return getShow(request.context, showId);
    },
  }),
  defineRoute({
    operationId: "updateShow",
    summary: "Change a show's text, poster and details",
    method: "put",
    path: "/staff/shows/:id",
    access: ["admin"],
    params: idParamsSchema,
    body: showInputSchema,
    response: { status: 200, schema: staffShowSchema },
    async handle(request) {
      const { context, params, body } = request;
      await runStaffTransaction(request, (tx, author) => updateShow(tx, author, params.id, body));
      return getShow(context, params.id);
    },
  }),
  defineRoute({
    operationId: "deleteShow",
    summary: "Delete a draft that nothing refers to",
    method: "delete",
    path: "/staff/shows/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) => deleteShow(tx, author, request.params.id)),
  }),
  defineRoute({
    operationId: "publishShow",
    summary: "Publish a show and notify the viewers of its cities",
    method: "post",
    path: "/staff/shows/:id/publish",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) => publishShow(tx, author, request.params.id)),
  }),
  defineRoute({
    operationId: "unpublishShow",
    summary: "Make a show a draft again, unless viewers hold future tickets",
    method: "post",
    path: "/staff/shows/:id/unpublish",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) => unpublishShow(tx, author, request.params.id)),
  }),
];
