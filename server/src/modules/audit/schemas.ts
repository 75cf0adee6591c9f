import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { auditActions } from "./recordAudit.ts";

const auditActionSchema = z.enum(auditActions).meta({ id: "AuditAction" });

export const auditQuerySchema = pageQuerySchema.extend({
  staffId: idSchema.optional(),
  action: auditActionSchema.optional(),
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
});

export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditEntrySchema = z
  .object({
    id: z.string(),
    staffName: z.string().nullable().describe("Null for a server command."),
    action: auditActionSchema,
    entityId: z.string(),
    entityName: z.string().nullable().describe("Null when the record is deleted or has no name."),
    performanceStartsAt: timestampSchema.nullable().describe("With the venue's offset."),
    details: z.record(
      z.string(),
      z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]),
    ),
    createdAt: timestampSchema,
  })
  .meta({ id: "AuditEntry" });

export type AuditEntry = z.input<typeof auditEntrySchema>;
