import { z } from "zod";
import { notificationTopics } from "../../db/schema/profiles.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { locales } from "../../lib/locale.ts";
import { badgeIds } from "../rewards/badges.ts";

const MAX_DISPLAY_NAME_LENGTH = 40;

const notificationTopicSchema = z.enum(notificationTopics).meta({ id: "NotificationTopic" });

export const profileSchema = z
  .object({
    userId: z.string(),
    email: z.string(),
    displayName: z.string(),
    cityId: z.string().nullable(),
    locale: z.enum(locales),
    showNameInPosts: z.boolean(),
    points: z.int(),
    badges: z.array(z.enum(badgeIds)),
    notifyTopics: z.array(notificationTopicSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: "Profile" });

export const profileChangesSchema = z
  .object({
    displayName: z
      .string()
      .trim()
      .max(MAX_DISPLAY_NAME_LENGTH)
      .regex(/^\P{Cc}*$/u),
    cityId: idSchema.nullable(),
    locale: z.enum(locales),
    showNameInPosts: z.boolean(),
    notifyTopics: z.array(notificationTopicSchema).max(notificationTopics.length),
  })
  .partial()
  .meta({ id: "ProfileChanges" });

export type Profile = z.infer<typeof profileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
