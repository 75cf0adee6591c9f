import { z } from "zod";
import { performanceStatuses } from "../../db/schema/catalog.ts";
import { refundCauses } from "../../db/schema/orders.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { withMessages } from "../../http/validation.ts";
import { MAX_PERIOD_DAYS } from "./limits.ts";
import { countDays, type Period } from "./period.ts";

const entryTypes = ["payment", "refund"] as const;
export type EntryType = (typeof entryTypes)[number];

const dateSchema = z.iso.date().startsWith("20").describe("A day in UTC+5, included.");
const periodFields = { from: dateSchema, to: dateSchema };
const ledgerFilterFields = {
  ...periodFields,
  performanceId: idSchema.optional(),
  type: z.enum(entryTypes).optional(),
};

const periodCheck = z.refine<Period>(
  (period) => countDays(period) >= 1 && countDays(period) <= MAX_PERIOD_DAYS,
  {
    path: ["to"],
    ...withMessages({
      kk: `Кезең 1 күннен ${MAX_PERIOD_DAYS} күнге дейін болуы керек.`,
      ru: `Выберите период от 1 до ${MAX_PERIOD_DAYS} дней.`,
      en: `Choose a period of 1 to ${MAX_PERIOD_DAYS} days.`,
    }),
  },
);

export const periodQuerySchema = z.object(periodFields).check(periodCheck);
export const ledgerFilterSchema = z.object(ledgerFilterFields).check(periodCheck);
export const ledgerQuerySchema = pageQuerySchema.extend(ledgerFilterFields).check(periodCheck);
export const performanceReportQuerySchema = pageQuerySchema.extend({
  period: z.enum(["upcoming", "past"]).default("upcoming"),
});
export const tourPlanningQuerySchema = pageQuerySchema.extend({
  cityId: idSchema.optional(),
  showId: idSchema.optional(),
});

export type LedgerFilter = z.output<typeof ledgerFilterSchema>;
export type LedgerQuery = z.output<typeof ledgerQuerySchema>;
export type PerformanceReportQuery = z.output<typeof performanceReportQuerySchema>;
export type TourPlanningQuery = z.output<typeof tourPlanningQuerySchema>;

export const ledgerTotalsSchema = z
  .object({
    paymentCount: z.int(),
    paymentKzt: z.int(),
    refundCount: z.int(),
    refundKzt: z.int(),
    netKzt: z.int(),
  })
  .meta({ id: "LedgerTotals" });

export const salesReportSchema = z
  .object({
    days: z.array(z.object({ date: z.iso.date(), totals: ledgerTotalsSchema })),
    totals: ledgerTotalsSchema,
    previousTotals: ledgerTotalsSchema.describe("Of the preceding period of the same length."),
  })
  .meta({ id: "SalesReport" });

export const ledgerEntrySchema = z
  .object({
    id: z.string(),
    type: z.enum(entryTypes),
    occurredAt: timestampSchema.describe("In UTC+5."),
    amountKzt: z.int().describe("Negative for a refund."),
    orderId: z.string(),
    orderNumber: z.string(),
    providerPaymentId: z.string(),
    providerRefundId: z.string().nullable(),
    refundCause: z.enum(refundCauses).nullable(),
    showTitle: z.string(),
    cityName: z.string(),
    performanceStartsAt: timestampSchema,
  })
  .meta({ id: "LedgerEntry" });

export const performanceReportSchema = z
  .object({
    id: z.string(),
    showTitle: z.string(),
    cityName: z.string(),
    startsAt: timestampSchema,
    status: z.enum(performanceStatuses),
    seatCount: z.int(),
    ticketCount: z.int().describe("Tickets that are not refunded, invitations included."),
    invitationCount: z.int(),
    attendedCount: z.int(),
    revenueKzt: z.int(),
  })
  .meta({ id: "PerformanceReport" });

export const tourPlanningRowSchema = z
  .object({
    id: z.string(),
    cityName: z.string(),
    showTitle: z.string(),
    wishCount: z.int(),
    score: z.int(),
    ticketCount: z.int(),
    attendedCount: z.int(),
    nextStartsAt: timestampSchema.nullable(),
  })
  .meta({ id: "TourPlanningRow" });

export type LedgerTotals = z.input<typeof ledgerTotalsSchema>;
export type SalesReport = z.input<typeof salesReportSchema>;
export type LedgerEntry = z.input<typeof ledgerEntrySchema>;
export type PerformanceReport = z.input<typeof performanceReportSchema>;
export type TourPlanningRow = z.input<typeof tourPlanningRowSchema>;
