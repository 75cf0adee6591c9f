import { defineRoute } from "../../http/defineRoute.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { createHall } from "./createHall.ts";
import { deleteHall } from "./deleteHall.ts";
import { getHall, listHalls } from "./hallQueries.ts";
import { importHall } from "./import/importHall.ts";
import { buildHall } from "./plan/buildHall.ts";
import { MAX_FILE_BYTES } from "./plan/plannedSeat.ts";
import {
  hallInputSchema,
  hallLayoutSchema,
  hallPageSchema,
  importQuerySchema,
  importResultSchema,
  layoutPreviewSchema,
  staffHallSchema,
} from "./schemas.ts";
import { updateHall } from "./updateHall.ts";

// 10,000 seats whose four names are each 64 two-byte characters take about 6.3 MB.
const planBodyFormat = { type: "json", maxBytes: 8 * 1024 * 1024 } as const;

export const hallRoutes = [
  defineRoute({
    operationId: "listStaffHalls",
    summary: "Halls with their seat counts and zones",
    method: "get",
    path: "/staff/halls",
    access: ["admin"],
    query: pageQuerySchema,
    response: { status: 200, schema: hallPageSchema },
    handle: ({ context, query }) => listHalls(context.db, query),
  }),
  defineRoute({
    operationId: "getStaffHall",
    summary: "A hall with its seats and translations",
    method: "get",
    path: "/staff/halls/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: staffHallSchema },
    handle: ({ context, params }) => getHall(context.db, params.id),
  }),
  defineRoute({
    operationId: "previewHallLayout",
    summary: "The seats of a hall described by sections and rows; stores nothing",
    method: "post",
    path: "/staff/hall-previews/layout",
    access: ["admin"],
    body: hallLayoutSchema,
    bodyFormat: planBodyFormat,
    response: { status: 200, schema: layoutPreviewSchema },
    handle: async ({ body }) => ({ seats: buildHall(body) }),
  }),
  defineRoute({
    operationId: "previewHallFile",
    summary: "The seats of a CSV, XLSX or pretix plan, or its issues; stores nothing",
    method: "post",
    path: "/staff/hall-previews/file",
    access: ["admin"],
    query: importQuerySchema,
    bodyFormat: { type: "upload", maxBytes: MAX_FILE_BYTES },
    response: { status: 200, schema: importResultSchema },
    handle: ({ file, query: { encoding, ...mapping } }) =>
      importHall(file.content, {
        encoding,
        mapping: Object.keys(mapping).length > 0 ? mapping : undefined,
      }),
  }),
  defineRoute({
    operationId: "createHall",
    summary: "Store a hall",
    method: "post",
    path: "/staff/halls",
    access: ["admin"],
    body: hallInputSchema,
    bodyFormat: planBodyFormat,
    response: { status: 201, schema: staffHallSchema },
    handle: async ({ context, staff, body }) =>
      getHall(context.db, await createHall(context, staff.id, body)),
  }),
  defineRoute({
    operationId: "updateHall",
    summary: "Replace a hall's plan, unless that affects a sold or held seat",
    method: "put",
    path: "/staff/halls/:id",
    access: ["admin"],
    params: idParamsSchema,
    body: hallInputSchema,
    bodyFormat: planBodyFormat,
    response: { status: 200, schema: staffHallSchema },
    async handle({ context, staff, params, body }) {
      await updateHall(context, staff.id, params.id, body);
      return getHall(context.db, params.id);
    },
  }),
  defineRoute({
    operationId: "deleteHall",
    summary: "Delete a hall that has no performances",
    method: "delete",
    path: "/staff/halls/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) => deleteHall(context, staff.id, params.id),
  }),
];
