import { z } from "zod";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { withMessages } from "../../http/validation.ts";

const MAX_SEATS_PER_ORDER = 6;

export const seatStateSchema = z
  .object({
    performanceId: z.string(),
    seatId: z.string(),
    state: z.enum(["held", "sold"]),
    holdExpiresAt: timestampSchema.optional(),
  })
  .meta({ id: "SeatState" });

export const holdRequestSchema = z.object({
  performanceId: idSchema,
  seatIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_SEATS_PER_ORDER)
    .refine(
      (seatIds) => new Set(seatIds).size === seatIds.length,
      withMessages({
        kk: "Бір орын екі рет таңдалған.",
        ru: "Одно место выбрано дважды.",
        en: "A seat is listed twice.",
      }),
    ),
});

export const holdSchema = z
  .object({
    id: z.string(),
    seatIds: z.array(z.string()),
    totalKzt: z.int(),
    expiresAt: timestampSchema,
  })
  .meta({ id: "Hold" });

export type SeatState = z.infer<typeof seatStateSchema>;
