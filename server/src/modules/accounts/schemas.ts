import { z } from "zod";
import { timestampSchema } from "../../http/schemas.ts";
import { orderPerformanceSchema } from "../orders/schemas.ts";

export const openOrderSchema = z
  .object({
    id: z.string(),
    performance: orderPerformanceSchema,
    ticketCount: z.int(),
    totalKzt: z.int(),
    refundState: z.enum(["available", "unavailable", "in_progress"]),
  })
  .meta({
    id: "OpenOrder",
    description: "An order that has tickets for a future performance or money to get back.",
  });

export const accountPreviewSchema = z
  .object({
    userId: z.string(),
    email: z.string(),
    displayName: z.string(),
    createdAt: timestampSchema,
    openOrders: z.array(openOrderSchema),
  })
  .meta({ id: "AccountPreview" });

export const deletionQuerySchema = z.object({
  refundOrders: z
    .enum(["true", "false"])
    .default("false")
    .meta({ description: "Also refund every order whose `refundState` is `available`." }),
});

export type OpenOrder = z.infer<typeof openOrderSchema>;
