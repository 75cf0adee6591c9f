import { z } from "zod";
import { countryCodes } from "../../../db/schema/catalog.ts";
import { createRequiredLocalizedTextSchema, localizedTextSchema } from "../../../http/schemas.ts";

const timeZones = new Set(Intl.supportedValuesOf("timeZone"));

export const cityInputSchema = z.object({
  name: createRequiredLocalizedTextSchema(80),
  countryCode: z.enum(countryCodes),
  timeZone: z
    .string()
    .refine((timeZone) => timeZones.has(timeZone))
    .describe("An IANA name, such as Asia/Almaty."),
});

export type CityInput = z.output<typeof cityInputSchema>;

export const staffCitySchema = z
  .object({
    id: z.string(),
    name: localizedTextSchema,
    countryCode: z.enum(countryCodes),
    timeZone: z.string(),
    upcomingPerformanceCount: z.int(),
  })
  .meta({ id: "StaffCity" });

export type StaffCity = z.input<typeof staffCitySchema>;
