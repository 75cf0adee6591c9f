import { describe, expect, it } from "vitest";
import { getBounds } from "../plan/geometry.ts";
import { importHall } from "./importHall.ts";

async function importSeats(lines) {
  const { seats } = await importHall(Buffer.from(lines.join("\n")));
  return seats;
}

async function importPoints(lines) {
  return (await importSeats(["row,seat,x,y", ...lines])).map(({ x, y }) => [x, y]);
}

/** Imports one row of ten seats per section, and returns each section's bounds. */
async function importSectionBounds(names) {
  const seats = await importSeats(["section,row,seat", ...names.map((name) => `${name},1,1-10`)]);
  return names.map((name) => getBounds(seats.filter((seat) => seat.section === name)));
}

describe("layout without coordinates", () => {
  it("places seats from left to right in file order", async () => {
    const seats = await importSeats(["row,seat", "1,3", "1,1", "1,2"]);

    expect(seats.map(({ label, x }) => [label, x])).toEqual([
      ["3", 0],
      ["1", 30],
      ["2", 60],
    ]);
  });

  it("places row 2 before row 10", async () => {
    const seats = await importSeats(["row,seat", "10,1", "2,1"]);

    expect(seats.map(({ row, y }) => [row, y])).toEqual([
      ["2", 0],
      ["10", 36],
    ]);
  });

  it("places rows A4 and B4 on one line with a gap between them", async () => {
    const seats = await importSeats(["row,seat", "A4,1", "B4,2"]);

    expect(seats.map(({ x, y }) => [x, y])).toEqual([
      [0, 0],
      [120, 0],
    ]);
  });

  it.each([
    ["Stalls left", "Stalls right"],
    ["Партер левая сторона", "Партер правая сторона"],
    ["Партер сол жақ", "Партер оң жақ"],
    ["Permanto vasen (1. krs)", "Permanto oikea (1. krs)"],
  ])("places %s beside %s", async (leftName, rightName) => {
    const [right, left] = await importSectionBounds([rightName, leftName]);

    expect([right.minX - left.maxX, right.minY - left.minY]).toEqual([120, 0]);
  });

  it("places the balcony behind the stalls whatever the file order", async () => {
    const [balcony, stalls] = await importSectionBounds(["Балкон", "Партер"]);

    expect(balcony.minY).toBeGreaterThan(stalls.maxY);
  });

  it("places boxes along both sides of the stalls", async () => {
    const [stalls, first, second] = await importSectionBounds(["Партер", "Ложа 1", "Ложа 2"]);

    expect([stalls.minX - first.maxX, second.minX - stalls.maxX]).toEqual([120, 120]);
  });

  it("packs many sections into several columns", async () => {
    const bounds = await importSectionBounds([..."ABCDEFGHIJKL"].map((name) => `Sector ${name}`));

    expect(new Set(bounds.map(({ minY }) => minY)).size).toBe(6);
  });
});

describe("scaling of imported coordinates", () => {
  it("converts metres to the seat and row pitch and keeps an aisle", async () => {
    const points = await importPoints(["1,1,1,2", "1,2,1.5,2", "1,3,2.5,2", "2,1,1,2.9"]);

    expect(points).toEqual([
      [0, 0],
      [30, 0],
      [90, 0],
      [0, 36],
    ]);
  });

  it("rotates a plan whose first row is at the bottom", async () => {
    const points = await importPoints(["1,1,0,9", "1,2,1,9", "2,1,0,8"]);

    expect(points).toEqual([
      [30, 0],
      [0, 0],
      [30, 36],
    ]);
  });

  it("keeps the proportions of slanted rows", async () => {
    const points = await importPoints(["1,1,0,0", "1,2,4,3", "2,1,0,10"]);

    expect(points).toEqual([
      [0, 0],
      [24, 18],
      [0, 60],
    ]);
  });

  it("separates sections that each have their own origin", async () => {
    const seats = await importSeats(["section,row,seat,x,y", "Stalls,1,1,0,0", "Balcony,1,1,0,0"]);

    expect(seats.map((seat) => seat.y)).toEqual([0, 90]);
  });
});
