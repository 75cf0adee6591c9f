import { describe, expect, it } from "vitest";
import { moveSection } from "./moveSection.ts";

const seats = [
  { section: "Stalls", x: 0, y: 0 },
  { section: "Balcony", x: 0, y: 90 },
];

describe("moveSection", () => {
  it("moves only the seats of the section", () => {
    expect(moveSection(seats, "Balcony", { x: 15, y: 30 })).toEqual([
      seats[0],
      { section: "Balcony", x: 15, y: 120 },
    ]);
  });

  it("rejects a move onto another section", () => {
    expect(moveSection(seats, "Balcony", { x: 0, y: -75 })).toBeUndefined();
  });
});
