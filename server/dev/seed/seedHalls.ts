import { subDays } from "date-fns";
import { insertInBatches } from "../../src/db/insertInBatches.ts";
import { type HallSeatRow, hallSeats, halls } from "../../src/db/schema/catalog.ts";
import { assignSeatIds } from "../../src/modules/halls/assignSeatIds.ts";
import { buildHall } from "../../src/modules/halls/plan/buildHall.ts";
import type { PlannedSeat } from "../../src/modules/halls/plan/plannedSeat.ts";
import { hallData, sectionNames, stalls } from "./data/halls.ts";
import type { SeedContext } from "./seedContext.ts";

/** Returns the seats of all halls, each row's from left to right. */
export async function seedHalls({ db, now }: SeedContext): Promise<HallSeatRow[]> {
  const allSeats: HallSeatRow[] = [];
  for (const [hallId, { name, sections, wheelchairRow }] of Object.entries(hallData)) {
    const plannedSeats = markWheelchairSpaces(buildHall({ sections }), wheelchairRow);
    const { seats, seatIdCount } = assignSeatIds({ id: hallId, seatIdCount: 0 }, plannedSeats);
    await db.insert(halls).values({
      id: hallId,
      name,
      sectionNames: Object.fromEntries(
        sectionNames
          .filter((text) => sections.some((section) => section.name === text.ru))
          .map((text) => [text.ru, text]),
      ),
      seatIdCount,
      createdAt: subDays(now, 400),
    });
    allSeats.push(...seats);
  }
  await insertInBatches(db, hallSeats, allSeats);
  return allSeats;
}

function markWheelchairSpaces(seats: PlannedSeat[], row: string): PlannedSeat[] {
  const rowSeats = seats.filter((seat) => seat.section === stalls.ru && seat.row === row);
  const spaces = [...rowSeats.slice(0, 2), ...rowSeats.slice(-2)];
  return seats.map((seat) => ({ ...seat, isWheelchairSpace: spaces.includes(seat) }));
}
