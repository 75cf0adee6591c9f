import { z } from "zod";
import {
  ageRatings,
  countryCodes,
  performanceStatuses,
  showLanguages,
} from "../../db/schema/catalog.ts";
import { timestampSchema } from "../../http/schemas.ts";

export const priceKztSchema = z.int().min(1).max(10_000_000);

const countryCodeSchema = z.enum(countryCodes).meta({ id: "CountryCode" });
export const ageRatingSchema = z.enum(ageRatings).meta({ id: "AgeRating" });
const showLanguageSchema = z.enum(showLanguages).meta({ id: "ShowLanguage" });
const performanceStatusSchema = z.enum(performanceStatuses).meta({ id: "PerformanceStatus" });

export const countrySchema = z
  .object({ code: countryCodeSchema, name: z.string(), isPrimary: z.boolean() })
  .meta({ id: "Country" });

export const citySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    countryCode: countryCodeSchema,
    timeZone: z.string(),
  })
  .meta({ id: "City" });

export const showSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    description: z.string(),
    posterUrl: z.string(),
    posterThumbnailUrl: z.string(),
    castLine: z.string(),
    durationMin: z.int(),
    ageRating: ageRatingSchema,
    language: showLanguageSchema,
    published: z.boolean(),
  })
  .meta({ id: "Show" });

export const performanceSchema = z
  .object({
    id: z.string(),
    showId: z.string(),
    cityId: z.string(),
    venueName: z.string(),
    venueAddress: z.string(),
    hallId: z.string(),
    hallName: z.string(),
    startsAt: timestampSchema,
    previousStartsAt: timestampSchema.nullable(),
    salesOpenAt: timestampSchema,
    refundDeadline: timestampSchema,
    status: performanceStatusSchema,
    priceByZone: z.record(z.string(), z.int()),
    isSoldOut: z.boolean(),
  })
  .meta({ id: "Performance", description: "Every time carries the venue's offset." });

const hallSeatSchema = z
  .object({
    seatId: z.string(),
    section: z.string(),
    row: z.string(),
    number: z.int(),
    label: z.string(),
    zone: z.string(),
    x: z.int(),
    y: z.int(),
    isWheelchairSpace: z.boolean(),
  })
  .meta({ id: "HallSeat" });

export const hallSchema = z
  .object({ id: z.string(), name: z.string(), seats: z.array(hallSeatSchema) })
  .meta({
    id: "Hall",
    description: "The stage is at the top, and neighbouring seats are about 30 units apart.",
  });

export type Country = z.infer<typeof countrySchema>;
export type City = z.infer<typeof citySchema>;
export type Show = z.infer<typeof showSchema>;
export type Performance = z.infer<typeof performanceSchema>;
export type Hall = z.infer<typeof hallSchema>;
