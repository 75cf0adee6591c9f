import { z } from "zod";
import { devicePlatforms } from "../../db/schema/notifications.ts";
import { notificationTopics } from "../../db/schema/profiles.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";

const targetSchema = z
  .union([
    z.object({
      screen: z.enum(["show", "discussion", "tickets", "order", "support_thread"]),
      id: z.string(),
    }),
    z.object({ screen: z.literal("award") }),
  ])
  .meta({
    id: "NotificationTarget",
    description: "The screen that a tap opens. `tickets` and `order` take an order's id.",
  });

const notificationSchema = z
  .object({
    id: z.string(),
    topic: z
      .enum(notificationTopics)
      .nullable()
      .meta({ description: "Null for a notice that no toggle turns off." }),
    title: z.string(),
    body: z.string(),
    target: targetSchema,
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "InboxNotification" });

export const notificationPageSchema = z
  .object({
    items: z.array(notificationSchema),
    unreadCount: z.int(),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: "NotificationPage" });

export const readInputSchema = z.object({
  ids: z.array(idSchema).min(1).max(100).optional().meta({ description: "Omit to mark all." }),
});

export const deviceInputSchema = z.object({ platform: z.enum(devicePlatforms) });

export type NotificationPage = z.infer<typeof notificationPageSchema>;
export type DeviceInput = z.infer<typeof deviceInputSchema>;
