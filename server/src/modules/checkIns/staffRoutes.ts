import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { checkInTicket } from "./checkInTicket.ts";
import { getManifest, listDoorPerformances } from "./door.ts";
import { getDoorActivity, serializeCheckIn } from "./readCheckIns.ts";
import {
  checkInSchema,
  doorActivitySchema,
  doorPerformanceSchema,
  manifestSchema,
  scanSchema,
  syncSchema,
} from "./schemas.ts";
import { syncScans } from "./syncScans.ts";
import { undoCheckIn } from "./undoCheckIn.ts";

const access = ["admin", "box_office", "scanner"] as const;
// Without this, each scan would empty the whole read cache while the doors are open.
const invalidates: string[] = [];

export const checkInRoutes = [
  defineRoute({
    operationId: "listDoorPerformances",
    summary: "The performances that a scanner can choose",
    method: "get",
    path: "/staff/door/performances",
    access,
    response: { status: 200, schema: createListSchema(doorPerformanceSchema) },
    handle: async ({ context, locale }) => ({ items: await listDoorPerformances(context, locale) }),
  }),
  defineRoute({
    operationId: "getDoorManifest",
    summary: "The hashed tickets of a performance, for checking offline",
    method: "get",
    path: "/staff/door/performances/:id/manifest",
    access,
    params: idParamsSchema,
    response: { status: 200, schema: manifestSchema },
    handle: ({ context, params, locale }) => getManifest(context, params.id, locale),
  }),
  defineRoute({
    operationId: "getDoorActivity",
    summary: "The admitted count and the recent scans of a performance",
    method: "get",
    path: "/staff/door/performances/:id/activity",
    access,
    params: idParamsSchema,
    response: { status: 200, schema: doorActivitySchema },
    handle: ({ context, params, locale }) => getDoorActivity(context, params.id, locale),
  }),
  defineRoute({
    operationId: "checkInTicket",
    summary: "Check a ticket in. A refusal is a 200 response with its result",
    method: "post",
    path: "/staff/check-ins",
    access,
    invalidates,
    body: scanSchema,
    response: { status: 200, schema: checkInSchema },
    async handle({ context, staff, body, locale }) {
      const result = await checkInTicket(context, { ...body, staffId: staff.id });
      return serializeCheckIn(result, locale, context.config.PUBLIC_URL);
    },
  }),
  defineRoute({
    operationId: "syncCheckIns",
    summary: "Send scans made offline, oldest first, and get the result of each",
    method: "post",
    path: "/staff/check-ins/sync",
    access,
    invalidates,
    body: syncSchema,
    response: { status: 200, schema: createListSchema(checkInSchema) },
    async handle({ context, staff, body, locale }) {
      const results = await syncScans(context, staff.id, body.scans);
      return {
        items: results.map((result) => serializeCheckIn(result, locale, context.config.PUBLIC_URL)),
      };
    },
  }),
  defineRoute({
    operationId: "undoCheckIn",
    summary: "Undo an accepted check-in",
    method: "post",
    path: "/staff/check-ins/:id/undo",
    access,
    invalidates,
    params: idParamsSchema,
    response: { status: 200, schema: checkInSchema },
    async handle({ context, staff, params, locale }) {
      const result = await undoCheckIn(context, { checkInId: params.id, staffId: staff.id });
      return serializeCheckIn(result, locale, context.config.PUBLIC_URL);
    },
  }),
];
