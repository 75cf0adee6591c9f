import { createHall } from "@dev/apiServer/fixtures/catalog";
import { createHallLayout, findSeatAt } from "./hallLayout";

const layout = createHallLayout(createHall().seats);

it("splits a row at its aisle", () => {
  expect(layout.sections[0].rows[0].blocks.map((block) => block.length)).toEqual([7, 7]);
});

it("orders a row that runs along a wall by depth", () => {
  const [seat] = layout.seats;
  const { sections } = createHallLayout(
    [60, 0, 30].map((y) => ({ ...seat, seatId: `at-${y}`, y })),
  );

  expect(sections[0].rows[0].blocks).toMatchObject([
    [{ seatId: "at-0" }, { seatId: "at-30" }, { seatId: "at-60" }],
  ]);
});

it("finds the nearest seat to a point between two seats", () => {
  const seat = layout.seatsById.get("stalls-4-3");

  expect(findSeatAt(layout, { x: seat.x + 14, y: seat.y - 5 })).toBe(seat);
});

it("finds no seat in the middle of an aisle", () => {
  const seat = layout.seatsById.get("stalls-4-7");

  expect(findSeatAt(layout, { x: seat.x + 30, y: seat.y })).toBeUndefined();
});
