import { z } from "zod";
import { orderKinds, orderStatuses } from "../../db/schema/orders.ts";
import { supportTopics, threadStatuses } from "../../db/schema/support.ts";
import { createMessageTextSchema } from "../../http/messageText.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { locales } from "../../lib/locale.ts";
import { MAX_MESSAGE_LENGTH } from "./limits.ts";

const topicSchema = z.enum(supportTopics).meta({ id: "SupportTopic" });
const statusSchema = z.enum(threadStatuses).meta({ id: "SupportThreadStatus" });

const messageSchema = z
  .object({
    id: z.string(),
    from: z.enum(["user", "staff"]),
    text: z.string(),
    at: timestampSchema,
  })
  .meta({ id: "SupportMessage" });

const linkedOrderSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    kind: z.enum(orderKinds),
    status: z.enum(orderStatuses),
    totalKzt: z.int(),
    seatCount: z.int(),
    showTitle: z.string(),
    cityName: z.string(),
    startsAt: timestampSchema.meta({ description: "With the venue's offset." }),
  })
  .meta({ id: "SupportOrder" });

export const threadSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    topic: topicSchema,
    orderId: z.string().nullable(),
    order: linkedOrderSchema.nullable(),
    status: statusSchema,
    hasUnreadReply: z.boolean(),
    messages: z.array(messageSchema).meta({ description: "Oldest first." }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "SupportThread" });

export const staffThreadSchema = z
  .object({
    ...threadSchema.shape,
    viewer: z.object({ email: z.string(), displayName: z.string(), locale: z.enum(locales) }),
    messages: z.array(z.object({ ...messageSchema.shape, staffName: z.string().nullable() })),
  })
  .meta({ id: "StaffSupportThread" });

export const messageInputSchema = z
  .object({ id: z.guid(), text: createMessageTextSchema(MAX_MESSAGE_LENGTH) })
  .meta({ id: "SupportMessageInput" });

export const threadInputSchema = z
  .object({ ...messageInputSchema.shape, topic: topicSchema, orderId: idSchema.nullish() })
  .meta({ id: "SupportThreadInput" });

export const inboxQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  topic: topicSchema.optional(),
});

export type StaffThread = z.infer<typeof staffThreadSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type ThreadInput = z.infer<typeof threadInputSchema>;
export type InboxQuery = z.infer<typeof inboxQuerySchema>;
