import { z } from "zod";
import { performanceStatuses } from "../../../db/schema/catalog.ts";
import { pageQuerySchema } from "../../../http/pagination.ts";
import {
  createLocalizedTextSchema,
  createRequiredLocalizedTextSchema,
  idSchema,
  localizedTextSchema,
  timestampSchema,
} from "../../../http/schemas.ts";
import { localTimeSchema } from "../localTime.ts";

export const performanceInputSchema = z.object({
  showId: idSchema,
  cityId: idSchema,
  hallId: idSchema,
  venueName: createRequiredLocalizedTextSchema(160),
  venueAddress: createLocalizedTextSchema(240),
  localStartsAt: localTimeSchema,
  localSalesOpenAt: localTimeSchema.nullable().default(null).describe("Null opens sales at once."),
  priceByZone: z
    .record(z.string(), z.number().nullable())
    .describe("Whole tenge for every zone of the hall. Other zones are dropped."),
});

export type PerformanceInput = z.output<typeof performanceInputSchema>;

export const startInputSchema = z.object({ localStartsAt: localTimeSchema });

export const performanceQuerySchema = pageQuerySchema.extend({
  showId: idSchema.optional(),
  cityId: idSchema.optional(),
  hallId: idSchema.optional(),
  period: z
    .enum(["upcoming", "past"])
    .optional()
    .describe("A performance is upcoming until it ends."),
});

export type PerformanceQuery = z.output<typeof performanceQuerySchema>;

export const staffPerformanceSchema = z
  .object({
    id: z.string(),
    showId: z.string(),
    showTitle: z.string(),
    posterUrl: z.string().nullable(),
    cityId: z.string(),
    cityName: z.string(),
    timeZone: z.string(),
    hallId: z.string(),
    hallName: z.string(),
    venueName: localizedTextSchema,
    venueAddress: localizedTextSchema,
    startsAt: timestampSchema,
    previousStartsAt: timestampSchema.nullable(),
    salesOpenAt: timestampSchema,
    localStartsAt: z.string(),
    localSalesOpenAt: z.string(),
    status: z.enum(performanceStatuses),
    salesState: z.enum(["draft", "not_open", "on_sale", "ended", "cancelled"]),
    priceByZone: z.record(z.string(), z.int()),
    seatCount: z.int(),
    soldSeatCount: z.int(),
    hasSales: z.boolean().describe("While true, the show, city, hall and start cannot be edited."),
    refundAllRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: "StaffPerformance" });

export type StaffPerformance = z.input<typeof staffPerformanceSchema>;
