import { z } from "zod";
import { MAX_SEAT_COUNT } from "../plan/plannedSeat.ts";
import { ImportError } from "./importIssue.ts";
import {
  DEFAULT_SECTION_NAME,
  DEFAULT_ZONE_NAME,
  normalizeText,
  type SourceSeat,
} from "./sourceSeat.ts";

const nameSchema = z.union([z.string(), z.number()]).transform((name) => normalizeText(`${name}`));
const coordinateSchema = z.union([z.number(), z.string().trim().min(1)]).pipe(z.coerce.number());
const positionSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

const seatSchema = z.object({
  seat_number: nameSchema.refine(Boolean),
  category: nameSchema.nullish(),
  position: positionSchema,
});
const rowSchema = z.object({
  row_number: nameSchema.refine(Boolean),
  position: positionSchema.nullish(),
  seats: z.array(z.unknown()),
});
const zoneSchema = z.object({
  name: nameSchema.nullish(),
  position: positionSchema.nullish(),
  rows: z.array(z.unknown()),
});
const planSchema = z.object({ zones: z.array(z.unknown()) });

/** A pretix zone is a section here, and a pretix category is a price zone. */
export function parsePretixPlan(text: string): SourceSeat[] {
  const seats: SourceSeat[] = [];
  // Validated element by element, so that a large invalid plan stops at its first error.
  for (const [zoneIndex, zoneJson] of parseElement(
    planSchema,
    parseJson(text),
    [],
  ).zones.entries()) {
    const zone = parseElement(zoneSchema, zoneJson, ["zones", zoneIndex]);
    for (const [rowIndex, rowJson] of zone.rows.entries()) {
      const rowPath = ["zones", zoneIndex, "rows", rowIndex];
      const row = parseElement(rowSchema, rowJson, rowPath);
      if (seats.length + row.seats.length > MAX_SEAT_COUNT) {
        throw new ImportError([{ code: "too_many_seats" }]);
      }
      for (const [seatIndex, seatJson] of row.seats.entries()) {
        const seat = parseElement(seatSchema, seatJson, [...rowPath, "seats", seatIndex]);
        seats.push({
          section: zone.name || DEFAULT_SECTION_NAME,
          row: row.row_number,
          label: seat.seat_number,
          zone: seat.category || DEFAULT_ZONE_NAME,
          isWheelchairSpace: false,
          position: {
            x: (zone.position?.x ?? 0) + (row.position?.x ?? 0) + seat.position.x,
            y: (zone.position?.y ?? 0) + (row.position?.y ?? 0) + seat.position.y,
          },
        });
      }
    }
  }
  return seats;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError([{ code: "unreadable_file" }]);
  }
}

function parseElement<T>(schema: z.ZodType<T>, json: unknown, path: PropertyKey[]): T {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const fullPath = [...path, ...(result.error.issues[0]?.path ?? [])];
  throw new ImportError([{ code: "invalid_plan", value: z.core.toDotPath(fullPath) || "zones" }]);
}
