import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { type HallRow, halls, hallSeats } from "../../db/schema/catalog.ts";
import { requireFound } from "../../http/errors.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { Hall } from "./schemas.ts";

export function translateSection(
  sectionNames: HallRow["sectionNames"],
  section: string,
  locale: Locale,
): string {
  return (Object.hasOwn(sectionNames, section) && sectionNames[section]?.[locale]) || section;
}

export async function getHall(db: Queryable, hallId: string, locale: Locale): Promise<Hall> {
  const [row] = await db.select().from(halls).where(eq(halls.id, hallId));
  const hall = requireFound(row);
  const seats = await db.select().from(hallSeats).where(eq(hallSeats.hallId, hallId));
  return {
    id: hall.id,
    name: translateText(hall.name, locale),
    seats: seats
      .map((seat) => ({
        ...seat,
        section: translateSection(hall.sectionNames, seat.section, locale),
      }))
      .sort((left, right) => left.y - right.y || left.x - right.x),
  };
}
