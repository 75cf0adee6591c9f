import { z } from "zod";
import { promptKinds } from "../../db/schema/prompts.ts";
import { timestampSchema } from "../../http/schemas.ts";

export const promptSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    showId: z.string(),
    showTitle: z.string(),
    posterThumbnailUrl: z.string(),
    kind: z.enum(promptKinds),
    dismissed: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Prompt" });

export type Prompt = z.infer<typeof promptSchema>;
