import { describe, expect, it } from "vitest";
import { importHall } from "./importHall.ts";

function createZone(name, y, seatOverrides = {}) {
  const seats = [1, 2].map((number) => ({
    seat_guid: `7-${number}`,
    seat_number: `7-${number}`,
    category: `${name} front`,
    position: { x: number * 30 + 0.25, y: 1 },
    ...seatOverrides,
  }));
  return {
    name,
    position: { x: 0, y },
    rows: [{ row_number: "7", position: { x: 10, y: 5 }, seats }],
  };
}

function importZones(zones) {
  return importHall(Buffer.from(JSON.stringify({ zones })));
}

describe("importHall with a pretix plan", () => {
  it("reads zones as sections and categories as zones, although seat_guid repeats", async () => {
    const { seats } = await importZones([createZone("Floor", 0), createZone("Balcony", 200)]);

    expect(seats.at(-1)).toEqual({
      section: "Balcony",
      row: "7",
      label: "7-2",
      number: 2,
      zone: "Balcony front",
      x: 30,
      y: 200,
      isWheelchairSpace: false,
    });
  });

  it("names the path of an invalid value", async () => {
    const { issues } = await importZones([createZone("Floor", 0, { position: { x: null, y: 0 } })]);

    expect(issues).toEqual([
      { code: "invalid_plan", value: "zones[0].rows[0].seats[0].position.x" },
    ]);
  });

  it("names a seat that occurs twice in a row", async () => {
    const { issues } = await importZones([createZone("Floor", 0, { seat_number: "1" })]);

    expect(issues).toEqual([{ code: "duplicate_seat", section: "Floor", row: "7", label: "1" }]);
  });

  it("rejects malformed JSON", async () => {
    const { issues } = await importHall(Buffer.from('{"zones": ['));

    expect(issues).toEqual([{ code: "unreadable_file" }]);
  });
});
