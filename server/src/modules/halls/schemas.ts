import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import {
  createLocalizedTextSchema,
  createRequiredLocalizedTextSchema,
  localizedTextSchema,
} from "../../http/schemas.ts";
import { withMessages } from "../../http/validation.ts";
import { locales, type LocalizedText } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import { priceKztSchema } from "../catalog/schemas.ts";
import { ENCODINGS } from "./import/decodeText.ts";
import { COLUMN_FIELDS } from "./import/detectColumns.ts";
import { IMPORT_ISSUE_CODES } from "./import/importIssue.ts";
import { PLACEMENTS } from "./plan/arrangeTiers.ts";
import { NUMBERINGS } from "./plan/buildHall.ts";
import { MAX_COORDINATE } from "./plan/geometry.ts";
import {
  getSeatKey,
  MAX_NAME_LENGTH,
  MAX_ROW_SEAT_COUNT,
  MAX_SEAT_COUNT,
  MAX_SEAT_NUMBER,
} from "./plan/plannedSeat.ts";

const MAX_HALL_NAME_LENGTH = 120;
const MAX_LAYOUT_SECTION_COUNT = 100;
const MAX_LAYOUT_ROW_COUNT = 500;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const coordinateSchema = z.int().min(-MAX_COORDINATE).max(MAX_COORDINATE);

function hasUniqueNames(items: { name: string }[]): boolean {
  return new Set(items.map((item) => item.name.toLowerCase())).size === items.length;
}

/** Viewers' seat maps group seats by the translated name. */
function hasDistinctSectionNames(hall: {
  sectionNames: Record<string, LocalizedText>;
  seats: { section: string }[];
}): boolean {
  const sections = [...new Set(hall.seats.map((seat) => seat.section))];
  return locales.every((locale) =>
    hasUniqueNames(
      sections.map((section) => ({ name: translateSection(hall.sectionNames, section, locale) })),
    ),
  );
}

const duplicateSectionMessages = {
  kk: "Бөлімдердің атаулары әртүрлі болуы керек.",
  ru: "Названия секторов не должны повторяться.",
  en: "Each section needs a different name.",
};

const plannedSeatSchema = z
  .object({
    section: nameSchema,
    row: nameSchema,
    number: z.int().min(0).max(MAX_SEAT_NUMBER),
    label: nameSchema,
    zone: nameSchema,
    x: coordinateSchema,
    y: coordinateSchema,
    isWheelchairSpace: z.boolean(),
  })
  .meta({ id: "PlannedSeat" });

export const hallInputSchema = z
  .object({
    name: createRequiredLocalizedTextSchema(MAX_HALL_NAME_LENGTH),
    sectionNames: z.record(nameSchema, createLocalizedTextSchema(MAX_NAME_LENGTH)).default({}),
    priceByNewZone: z
      .record(nameSchema, priceKztSchema)
      .optional()
      .describe("Prices for the zones that the hall's upcoming performances have no price for."),
    seats: z
      .array(plannedSeatSchema)
      .min(1)
      .max(MAX_SEAT_COUNT)
      .refine(
        (seats) => new Set(seats.map(getSeatKey)).size === seats.length,
        withMessages({
          kk: "Екі орынның бөлімі, қатары және нөмірі бірдей.",
          ru: "У двух мест совпадают сектор, ряд и номер.",
          en: "Two seats have the same section, row and number.",
        }),
      ),
  })
  .refine(hasDistinctSectionNames, {
    path: ["sectionNames"],
    ...withMessages(duplicateSectionMessages),
  })
  .meta({ id: "HallInput" });

export type HallInput = z.output<typeof hallInputSchema>;

const hallSummarySchema = z
  .object({
    id: z.string(),
    name: localizedTextSchema,
    seatCount: z.int(),
    sectionCount: z.int(),
    /** Ordered from the stage. */
    zones: z.array(z.string()),
    performanceCount: z.int(),
  })
  .meta({ id: "StaffHallSummary" });

export type HallSummary = z.output<typeof hallSummarySchema>;

export const hallPageSchema = createPageSchema(hallSummarySchema);

export const staffHallSchema = z
  .object({
    ...hallSummarySchema.shape,
    sectionNames: z.record(z.string(), localizedTextSchema),
    seats: z.array(z.object({ seatId: z.string(), ...plannedSeatSchema.shape })),
  })
  .meta({ id: "StaffHall" });

export type StaffHall = z.output<typeof staffHallSchema>;

const rowLayoutSchema = z.object({
  name: nameSchema,
  seatCount: z.int().min(1).max(MAX_ROW_SEAT_COUNT),
  zone: nameSchema,
  aislesAfter: z.array(z.int().min(1).max(MAX_ROW_SEAT_COUNT)).max(20).optional(),
});

const sectionLayoutSchema = z.object({
  name: nameSchema,
  rows: z
    .array(rowLayoutSchema)
    .min(1)
    .max(MAX_LAYOUT_ROW_COUNT)
    .refine(
      hasUniqueNames,
      withMessages({
        kk: "Бөлімде қатар қайталанады.",
        ru: "В секторе повторяется ряд.",
        en: "A row occurs twice in this section.",
      }),
    ),
  numbering: z.enum(NUMBERINGS).optional(),
  curve: z.number().min(0).max(1).optional(),
  placement: z.enum(PLACEMENTS).optional(),
});

export const hallLayoutSchema = z
  .object({
    sections: z
      .array(sectionLayoutSchema)
      .min(1)
      .max(MAX_LAYOUT_SECTION_COUNT)
      .refine(hasUniqueNames, withMessages(duplicateSectionMessages))
      .refine(
        (sections) =>
          sections.flatMap(({ rows }) => rows).reduce((sum, row) => sum + row.seatCount, 0) <=
          MAX_SEAT_COUNT,
        withMessages({
          kk: "Залда ең көбі 10 000 орын болады.",
          ru: "В зале может быть не больше 10 000 мест.",
          en: "A hall can have at most 10,000 seats.",
        }),
      ),
  })
  .meta({ id: "HallLayout" });

export const layoutPreviewSchema = z.object({ seats: z.array(plannedSeatSchema) });

const columnIndexSchema = z.coerce.number().int().min(0).optional();

/** Any column index replaces the whole detected mapping. */
export const importQuerySchema = z.object({
  section: columnIndexSchema,
  row: columnIndexSchema,
  seat: columnIndexSchema,
  lastSeat: columnIndexSchema,
  seatCount: columnIndexSchema,
  zone: columnIndexSchema,
  x: columnIndexSchema,
  y: columnIndexSchema,
  wheelchair: columnIndexSchema,
  encoding: z.enum(ENCODINGS).optional(),
});

const importIssueSchema = z
  .object({
    code: z.enum(IMPORT_ISSUE_CODES),
    line: z.int().optional(),
    firstLine: z.int().optional(),
    field: z.enum(COLUMN_FIELDS).optional(),
    value: z.string().optional(),
    section: z.string().optional(),
    row: z.string().optional(),
    label: z.string().optional(),
  })
  .meta({ id: "HallImportIssue" });

export const importResultSchema = z
  .object({
    seats: z.array(plannedSeatSchema),
    issues: z.array(importIssueSchema),
    issueCount: z.int(),
    table: z
      .object({
        columns: z.array(z.object({ header: z.string(), sampleValues: z.array(z.string()) })),
        mapping: z.partialRecord(z.enum(COLUMN_FIELDS), z.int()),
      })
      .optional(),
    encoding: z.enum(ENCODINGS).optional(),
  })
  .meta({ id: "HallImportResult" });
