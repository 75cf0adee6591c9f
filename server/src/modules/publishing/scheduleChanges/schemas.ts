import { z } from "zod";

export const cancellationInputSchema = z.object({ refundAllOrders: z.boolean().default(true) });

export const performanceImpactSchema = z
  .object({ viewerCount: z.int(), ticketCount: z.int(), amountKzt: z.int() })
  .meta({ id: "PerformanceImpact" });

export type PerformanceImpact = z.input<typeof performanceImpactSchema>;

export const refundProgressSchema = z
  .object({
    orderCount: z.int(),
    refundedOrderCount: z.int(),
    amountKzt: z.int(),
    refundedKzt: z.int(),
    failures: z.array(
      z.object({
        orderId: z.string(),
        orderNumber: z.string(),
        amountKzt: z.int(),
        errorCode: z.string(),
      }),
    ),
  })
  .meta({ id: "RefundProgress" });

export type RefundProgress = z.input<typeof refundProgressSchema>;
