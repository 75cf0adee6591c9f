import { describe, expect, it } from "vitest";
import { createMapModel, findNeighbour, findSeatsAt, findSeatsWithin } from "./mapModel.ts";
import { updateSelection } from "./updateSelection.ts";
import { toHallPoint, zoomViewport } from "./viewport.ts";

function createSeats() {
  return ["1", "2"].flatMap((row, rowIndex) =>
    [0, 30, 90].map((x, index) => ({
      seatId: `${row}-${index + 1}`,
      section: "Stalls",
      row,
      x,
      y: rowIndex * 36,
    })),
  );
}

function getIds(seats) {
  return seats.map((seat) => seat.seatId);
}

describe("seat map hit testing", () => {
  it.each([
    ["a seat", { x: 33, y: 40 }, ["2-2"]],
    ["a row label", { x: -34, y: 36 }, ["2-1", "2-2", "2-3"]],
    ["a section label", { x: 45, y: -42 }, ["1-1", "1-2", "1-3", "2-1", "2-2", "2-3"]],
    ["an aisle", { x: 60, y: 0 }, []],
  ])("finds the seats of %s", (_name, point, expectedIds) => {
    expect(getIds(findSeatsAt(createMapModel(createSeats()), point))).toEqual(expectedIds);
  });

  it("finds the seats that a rectangle touches", () => {
    const seats = findSeatsWithin(createSeats(), { minX: 20, maxX: 80, minY: -5, maxY: 5 });

    expect(getIds(seats)).toEqual(["1-2", "1-3"]);
  });

  it("finds the neighbour across an aisle", () => {
    expect(findNeighbour(createSeats(), { x: 30, y: 0 }, { x: 1, y: 0 }).seatId).toBe("1-3");
  });
});

describe("updateSelection", () => {
  it.each([
    ["replace", ["c"], ["c"]],
    ["add", ["b", "c"], ["a", "b", "c"]],
    ["toggle", ["b"], ["a"]],
    ["toggle", ["b", "c"], ["a", "b", "c"]],
  ])("applies %s of %j to a and b", (mode, seatIds, expectedIds) => {
    expect([...updateSelection(new Set(["a", "b"]), seatIds, mode)]).toEqual(expectedIds);
  });
});

describe("zoomViewport", () => {
  it("keeps the point under the anchor in position", () => {
    const viewport = { x: 10, y: 20, scale: 0.5 };
    const anchor = { x: 200, y: 100 };

    expect(toHallPoint(zoomViewport(viewport, 2, anchor), anchor)).toEqual(
      toHallPoint(viewport, anchor),
    );
  });
});
