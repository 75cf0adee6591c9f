import type { HallRow } from "../../db/schema/catalog.ts";
import type { HallInput } from "./schemas.ts";

/** Drops the translations that are empty or belong to no section of the plan. */
export function selectSectionNames({ sectionNames, seats }: HallInput): HallRow["sectionNames"] {
  const sections = new Set(seats.map((seat) => seat.section));
  return Object.fromEntries(
    Object.entries(sectionNames).filter(
      ([section, text]) => sections.has(section) && Object.values(text).some(Boolean),
    ),
  );
}
