import { z } from "zod";
import { ageRatings, showLanguages } from "../../../db/schema/catalog.ts";
import { pageQuerySchema } from "../../../http/pagination.ts";
import {
  createLocalizedTextSchema,
  createRequiredLocalizedTextSchema,
  idSchema,
  localizedTextSchema,
} from "../../../http/schemas.ts";

export const MAX_DURATION_MIN = 720;

export const showInputSchema = z.object({
  title: createRequiredLocalizedTextSchema(160),
  description: createLocalizedTextSchema(5000),
  castLine: createLocalizedTextSchema(500),
  posterId: idSchema.nullable().default(null),
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  ageRating: z.enum(ageRatings),
  language: z.enum(showLanguages),
});

export type ShowInput = z.output<typeof showInputSchema>;

export const showQuerySchema = pageQuerySchema.extend({
  status: z.enum(["published", "draft"]).optional(),
});

export type ShowQuery = z.output<typeof showQuerySchema>;

export const staffShowSchema = z
  .object({
    id: z.string(),
    title: localizedTextSchema,
    description: localizedTextSchema,
    castLine: localizedTextSchema,
    posterId: z.string().nullable(),
    posterUrl: z.string().nullable(),
    durationMin: z.int(),
    ageRating: z.enum(ageRatings),
    language: z.enum(showLanguages),
    published: z.boolean(),
    upcomingPerformanceCount: z.int(),
  })
  .meta({ id: "StaffShow" });

export type StaffShow = z.input<typeof staffShowSchema>;
