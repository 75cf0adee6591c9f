import { z } from "zod";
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

export const deletionQuerySchema = z.object({
  refundOrders: z
    .enum(["true", "false"])
    .default("false")
    .meta({ description: "Also refund every order whose `refundState` is `available`." }),
});

export type OpenOrder = z.infer<typeof openOrderSchema>;
