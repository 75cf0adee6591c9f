import { describe, expect, it } from "vitest";
import { buildHall } from "./buildHall.ts";
import { getBounds } from "./geometry.ts";

function createSection(overrides = {}) {
  return { name: "Stalls", rows: [{ name: "1", seatCount: 5, zone: "A" }], ...overrides };
}

function getSectionBounds(seats, name) {
  return getBounds(seats.filter((seat) => seat.section === name));
}

describe("buildHall", () => {
  it.each([
    ["left_to_right", [1, 2, 3, 4, 5]],
    ["right_to_left", [5, 4, 3, 2, 1]],
    ["odd_even", [5, 3, 1, 2, 4]],
  ])("numbers a row %s", (numbering, expectedNumbers) => {
    const seats = buildHall({ sections: [createSection({ numbering })] });

    expect(seats.toSorted((a, b) => a.x - b.x).map((seat) => seat.number)).toEqual(expectedNumbers);
  });

  it("places seats 30 units apart and 60 across an aisle", () => {
    const rows = [{ name: "1", seatCount: 4, zone: "A", aislesAfter: [2] }];

    const seats = buildHall({ sections: [createSection({ rows })] });

    expect(seats.map((seat) => seat.x)).toEqual([0, 30, 90, 120]);
  });

  it("centres a shorter row behind a longer one", () => {
    const rows = [
      { name: "1", seatCount: 3, zone: "A" },
      { name: "2", seatCount: 1, zone: "B" },
    ];

    const seats = buildHall({ sections: [createSection({ rows })] });

    expect(seats.at(-1)).toMatchObject({ row: "2", label: "1", zone: "B", x: 30, y: 36 });
  });

  it("curves the ends of a row towards the stage", () => {
    const seats = buildHall({ sections: [createSection({ curve: 1 })] });

    expect(seats.map((seat) => seat.y)).toEqual([0, 9, 12, 9, 0]);
  });

  it("places a centre section behind the previous one", () => {
    const seats = buildHall({ sections: [createSection(), createSection({ name: "Balcony" })] });

    expect(getSectionBounds(seats, "Balcony")).toEqual({ minX: 0, maxX: 120, minY: 90, maxY: 90 });
  });

  it("places side sections beside the centre section", () => {
    const seats = buildHall({
      sections: [
        createSection(),
        createSection({ name: "Left", placement: "left" }),
        createSection({ name: "Right", placement: "right" }),
      ],
    });

    expect(["Left", "Stalls", "Right"].map((name) => getSectionBounds(seats, name))).toEqual([
      { minX: 0, maxX: 120, minY: 0, maxY: 0 },
      { minX: 240, maxX: 360, minY: 0, maxY: 0 },
      { minX: 480, maxX: 600, minY: 0, maxY: 0 },
    ]);
  });
});
