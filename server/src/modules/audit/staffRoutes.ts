import { defineRoute } from "../../http/defineRoute.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { cappedTotalShape } from "../../lib/cappedTotal.ts";
import { listAuditEntries } from "./listAuditEntries.ts";
import { auditEntrySchema, auditQuerySchema } from "./schemas.ts";

export const auditRoutes = [
  defineRoute({
    operationId: "listAuditEntries",
    summary: "The audit log, searched by staff member or by the name or id of a record",
    method: "get",
    path: "/staff/audit-entries",
    access: ["admin"],
    query: auditQuerySchema,
    response: { status: 200, schema: createPageSchema(auditEntrySchema).extend(cappedTotalShape) },
    handle: ({ context, query, locale }) => listAuditEntries(context.db, query, locale),
  }),
];
