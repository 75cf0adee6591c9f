import { z } from "zod";
import { pointsReasons } from "../../db/schema/rewards.ts";
import { timestampSchema } from "../../http/schemas.ts";
import { badgeIds } from "./badges.ts";

export const pointsEntrySchema = z
  .object({
    id: z.string(),
    reason: z.enum(pointsReasons).meta({ id: "PointsReason" }),
    points: z.int(),
    showId: z.string(),
    showTitle: z.string().nullable().meta({ description: "Null after the show is deleted." }),
    createdAt: timestampSchema,
  })
  .meta({ id: "PointsEntry" });

export const badgeProgressSchema = z
  .object({ id: z.enum(badgeIds), progress: z.int(), goal: z.int(), isEarned: z.boolean() })
  .meta({ id: "BadgeProgress" });

export type PointsEntry = z.infer<typeof pointsEntrySchema>;
