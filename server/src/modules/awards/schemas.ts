import { z } from "zod";
import { seasonStates } from "../../db/schema/awards.ts";
import {
  createRequiredLocalizedTextSchema,
  idSchema,
  localizedTextSchema,
  timestampSchema,
} from "../../http/schemas.ts";
import { withMessages } from "../../http/validation.ts";
import { voteTotalSchema } from "../votes/schemas.ts";
import { seasonFieldMessages } from "./errors.ts";

const MAX_TITLE_LENGTH = 80;
const MAX_FINALIST_COUNT = 20;

const seasonFields = {
  id: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  state: z.enum(seasonStates).meta({ id: "SeasonState" }),
  finalistShowIds: z.array(z.string()),
  winnerShowId: z.string().nullable(),
  winnerTitle: z.string().nullable(),
  closedAt: timestampSchema.nullable(),
};

const awardSeasonSchema = z
  .object({
    ...seasonFields,
    title: z.string(),
    finalTotals: z
      .array(voteTotalSchema)
      .nullable()
      .meta({ description: "The totals at closing; null until then." }),
  })
  .meta({ id: "AwardSeason" });

export const awardSchema = z
  .object({ season: z.union([awardSeasonSchema, z.null()]) })
  .meta({ id: "Award" });

export const viewerAwardSchema = z
  .object({
    seasonId: z.string(),
    seasonTitle: z.string(),
    showId: z.string(),
    showTitle: z.string(),
    closedAt: timestampSchema,
  })
  .meta({ id: "ViewerAward" });

export const staffSeasonSchema = z
  .object({
    ...seasonFields,
    title: localizedTextSchema,
    isCurrent: z.boolean().meta({ description: "The app shows this season." }),
    hasStarted: z.boolean(),
    isOverdue: z
      .boolean()
      .meta({ description: "`endsAt` has passed and the season is not closed." }),
  })
  .meta({ id: "StaffSeason" });

export const rankedShowSchema = z
  .object({
    showId: z.string(),
    title: z.string(),
    posterThumbnailUrl: z.string(),
    score: z.int(),
  })
  .meta({ id: "RankedShow" });

const instantSchema = timestampSchema
  .transform((text) => new Date(text))
  .pipe(
    // MySQL's DATETIME ends with the year 9999, which an offset can exceed.
    z.date().refine((date) => date.getUTCFullYear() >= 2000 && date.getUTCFullYear() <= 2999),
  );

export const seasonInputSchema = z
  .object({
    title: createRequiredLocalizedTextSchema(MAX_TITLE_LENGTH),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    ...withMessages(seasonFieldMessages.endBeforeStart),
    path: ["endsAt"],
  });

export const finalistsInputSchema = z.object({
  showIds: z.array(idSchema).max(MAX_FINALIST_COUNT),
});

export type AwardSeason = z.infer<typeof awardSeasonSchema>;
export type ViewerAward = z.infer<typeof viewerAwardSchema>;
export type StaffSeason = z.infer<typeof staffSeasonSchema>;
export type RankedShow = z.infer<typeof rankedShowSchema>;
export type SeasonInput = z.infer<typeof seasonInputSchema>;
