import { z } from "zod";
import {
  failureReasons,
  orderKinds,
  orderStatuses,
  ticketStatuses,
} from "../../db/schema/orders.ts";
import { timestampSchema } from "../../http/schemas.ts";
import { ageRatingSchema, performanceSchema } from "../catalog/schemas.ts";

export const orderStatusSchema = z.enum(orderStatuses).meta({ id: "OrderStatus" });
export const orderKindSchema = z.enum(orderKinds).meta({ id: "OrderKind" });
export const ticketStatusSchema = z.enum(ticketStatuses).meta({ id: "TicketStatus" });
export const failureReasonSchema = z.enum(failureReasons).meta({
  id: "FailureReason",
  description:
    "Every reason but `declined` means that the payment was taken and goes back in full.",
});

export const orderSeatSchema = z
  .object({
    seatId: z.string(),
    section: z.string(),
    row: z.string(),
    label: z.string(),
    priceKzt: z.int(),
  })
  .meta({ id: "OrderSeat" });

export const orderPerformanceSchema = z
  .object({
    ...performanceSchema.omit({ salesOpenAt: true, priceByZone: true, isSoldOut: true }).shape,
    showTitle: z.string(),
    posterThumbnailUrl: z.string(),
    durationMin: z.int(),
    ageRating: ageRatingSchema,
    cityName: z.string(),
  })
  .meta({
    id: "OrderPerformance",
    description: "All that a ticket shows offline. Times carry the venue's offset.",
  });

export const orderSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    userId: z.string(),
    performanceId: z.string(),
    performance: orderPerformanceSchema,
    kind: orderKindSchema,
    seatIds: z.array(z.string()),
    seats: z.array(orderSeatSchema),
    totalKzt: z.int(),
    status: orderStatusSchema,
    failureReason: failureReasonSchema.nullable(),
    refundStatus: z.enum(["pending", "completed"]).nullable(),
    paymentUrl: z.string().meta({ description: "Empty when the order has no payment page." }),
    paymentReturnUrls: z.array(z.string()).meta({
      description:
        "The payment page has finished when it opens a URL that starts with one of these.",
    }),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: "Order" });

export const ticketSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    ...orderSeatSchema.shape,
    qrPayload: z.string(),
    code: z.string(),
    status: ticketStatusSchema,
    scannedAt: timestampSchema.nullable().meta({ description: "With the venue's offset." }),
    order: z.object({
      number: z.string(),
      kind: orderKindSchema,
      status: orderStatusSchema,
      totalKzt: z.int(),
    }),
    performance: orderPerformanceSchema,
  })
  .meta({ id: "Ticket" });

export type OrderPerformance = z.infer<typeof orderPerformanceSchema>;
export type Order = z.infer<typeof orderSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
