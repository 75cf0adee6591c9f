import { z } from "zod";
import { createMessageTextSchema } from "../../http/messageText.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { idSchema, localizedTextSchema, timestampSchema } from "../../http/schemas.ts";

const MAX_POST_LENGTH = 500;

const authorSchema = z.object({
  authorLabel: z.string(),
  authorKind: z.enum(["named", "anonymous", "deleted"]),
});

export const postSchema = z
  .object({
    id: z.string(),
    showId: z.string(),
    ...authorSchema.shape,
    text: z.string().meta({ description: "Empty when `authorKind` is `deleted`." }),
    createdAt: timestampSchema,
    isOwn: z.boolean(),
  })
  .meta({ id: "Post" });

export const postPageSchema = z
  .object({ items: z.array(postSchema), total: z.int(), nextCursor: z.string().nullable() })
  .meta({ id: "PostPage" });

export const postInputSchema = z
  .object({ id: z.guid(), text: createMessageTextSchema(MAX_POST_LENGTH) })
  .meta({ id: "PostInput" });

export const postingStatusSchema = z
  .object({ hasAcceptedRules: z.boolean(), isSuspended: z.boolean() })
  .meta({ id: "PostingStatus" });

export const authorBlockSchema = z
  .object({
    id: z.string(),
    ...authorSchema.shape,
    postText: z.string().nullable().meta({ description: "Null once the post is gone or hidden." }),
    createdAt: timestampSchema,
  })
  .meta({ id: "AuthorBlock" });

export const moderatedPostSchema = z
  .object({
    id: z.string(),
    showId: z.string(),
    showTitle: localizedTextSchema,
    author: z
      .object({
        userId: z.string(),
        email: z.string(),
        displayName: z.string(),
        isSuspended: z.boolean(),
      })
      .nullable(),
    text: z.string(),
    hidden: z.boolean(),
    openReportCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: "ModeratedPost" });

export const moderatedPostQuerySchema = pageQuerySchema.extend({
  state: z.enum(["reported", "hidden", "all"]).default("all"),
  showId: idSchema.optional(),
  userId: idSchema.optional(),
});

export const suspensionSchema = z
  .object({
    id: z.string().meta({ description: "The viewer's `userId`." }),
    email: z.string(),
    displayName: z.string(),
    suspendedAt: timestampSchema,
  })
  .meta({ id: "PostingSuspension" });

export type Author = z.infer<typeof authorSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostPage = z.infer<typeof postPageSchema>;
export type PostInput = z.infer<typeof postInputSchema>;
export type PostingStatus = z.infer<typeof postingStatusSchema>;
export type AuthorBlock = z.infer<typeof authorBlockSchema>;
export type ModeratedPost = z.infer<typeof moderatedPostSchema>;
export type ModeratedPostQuery = z.infer<typeof moderatedPostQuerySchema>;
export type Suspension = z.infer<typeof suspensionSchema>;
