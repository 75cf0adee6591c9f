import { z } from "zod";
import { timestampSchema } from "../../http/schemas.ts";

export const seatAlertSchema = z
  .object({ performanceId: z.string(), createdAt: timestampSchema })
  .meta({ id: "SeatAlert" });

export type SeatAlert = z.infer<typeof seatAlertSchema>;
