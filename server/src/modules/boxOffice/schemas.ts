import { z } from "zod";
import { orderKinds, orderStatuses, refundCauses } from "../../db/schema/orders.ts";
import { checkInResults } from "../../db/schema/checkIns.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { emailSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { locales } from "../../lib/locale.ts";
import { MAX_SEAT_COUNT } from "../halls/plan/plannedSeat.ts";
import {
  failureReasonSchema,
  orderKindSchema,
  orderPerformanceSchema,
  orderSeatSchema,
  orderStatusSchema,
  ticketStatusSchema,
} from "../orders/schemas.ts";
import { MAX_INVITATION_SEAT_COUNT, MAX_REASON_LENGTH } from "./limits.ts";

function createSeatIdsSchema(maxSeatCount: number) {
  return z
    .array(idSchema)
    .min(1)
    .max(maxSeatCount)
    .overwrite((seatIds) => [...new Set(seatIds)]);
}

export const seatSelectionSchema = z.object({ seatIds: createSeatIdsSchema(MAX_SEAT_COUNT) });

export const invitationSchema = z.object({
  seatIds: createSeatIdsSchema(MAX_INVITATION_SEAT_COUNT),
  email: emailSchema,
  locale: z.enum(locales).default("ru").describe("The e-mail's language for a new account."),
});

export const staffRefundSchema = z.object({
  reason: z.string().trim().min(1).max(MAX_REASON_LENGTH),
});

export const boxOfficeSeatSchema = z
  .object({
    seatId: z.string(),
    state: z.enum(["held", "sold", "invited", "blocked"]),
    orderId: z.string().nullable(),
  })
  .meta({ id: "BoxOfficeSeat" });

export const orderQuerySchema = pageQuerySchema.extend({
  performanceId: idSchema.optional(),
  kind: z.enum(orderKinds).optional(),
  status: z
    .enum([...orderStatuses, "refund_overdue"])
    .optional()
    .describe("`refund_overdue` selects refunds that have been pending for over a day."),
});

export const staffOrderSummarySchema = z
  .object({
    id: z.string(),
    number: z.string(),
    email: z.string().nullable().describe("Null after the account is deleted."),
    kind: orderKindSchema,
    status: orderStatusSchema,
    failureReason: failureReasonSchema.nullable(),
    isRefundOverdue: z.boolean(),
    seats: z.array(orderSeatSchema),
    totalKzt: z.int(),
    performance: orderPerformanceSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: "StaffOrderSummary" });

const orderEventSchema = z
  .object({
    type: z.enum([
      "created",
      "invited",
      "payment_captured",
      "failed",
      "expired",
      "tickets_resent",
      "codes_replaced",
      "scanned",
      "check_in_undone",
      "refund_requested",
      "refunded",
    ]),
    at: timestampSchema,
    staffName: z.string().optional(),
    ticketId: z.string().optional(),
    entrance: z.string().optional(),
    scanResult: z.enum(checkInResults).optional(),
  })
  .meta({ id: "OrderEvent" });

export const staffOrderSchema = z
  .object({
    ...staffOrderSummarySchema.shape,
    tickets: z.array(
      z.object({
        id: z.string(),
        ...orderSeatSchema.shape,
        code: z.string(),
        status: ticketStatusSchema,
      }),
    ),
    payment: z
      .object({
        providerPaymentId: z.string(),
        amountKzt: z.int(),
        capturedAt: timestampSchema.nullable(),
      })
      .nullable(),
    refund: z
      .object({
        providerRefundId: z.string().nullable(),
        amountKzt: z.int(),
        cause: z.enum(refundCauses),
        reason: z.string().nullable(),
        lastErrorCode: z.string().nullable(),
        requestedAt: timestampSchema,
        completedAt: timestampSchema.nullable(),
      })
      .nullable(),
    history: z.array(orderEventSchema),
  })
  .meta({ id: "StaffOrder" });

export type BoxOfficeSeat = z.infer<typeof boxOfficeSeatSchema>;
export type OrderQuery = z.output<typeof orderQuerySchema>;
export type OrderEvent = z.infer<typeof orderEventSchema>;
export type StaffOrderSummary = z.infer<typeof staffOrderSummarySchema>;
export type StaffOrder = z.infer<typeof staffOrderSchema>;
