import { z } from "zod";
import { voteLevels } from "../../db/schema/votes.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";

export const voteSchema = z
  .object({
    userId: z.string(),
    showId: z.string(),
    cityId: z.string(),
    level: z.enum(voteLevels).meta({ id: "VoteLevel" }),
    weight: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: "Vote" });

export const voteInputSchema = z.object({ showId: idSchema, cityId: idSchema });

export const voteTotalSchema = z
  .object({
    showId: z.string(),
    cityId: z.string(),
    score: z.int().meta({ description: "The sum of the votes' weights." }),
    wishCount: z.int().meta({
      description:
        "The number of `want` votes, or 0 while the show has an upcoming performance here.",
    }),
    lastVotedAt: timestampSchema,
  })
  .meta({ id: "VoteTotal" });

export type Vote = z.infer<typeof voteSchema>;
export type VoteInput = z.infer<typeof voteInputSchema>;
export type VoteTotal = z.infer<typeof voteTotalSchema>;
