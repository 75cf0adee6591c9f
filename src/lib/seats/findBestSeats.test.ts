import * as fc from "fast-check";
import { findBestSeats, getSeatCost } from "./findBestSeats";
import { getDistance } from "./geometry";
import { createHallLayout } from "./hallLayout";
import { createSeatOffer } from "./seatOffer";

const priceByZone = { A: 9000, B: 5000 };

/** One string per row: "a" and "b" are free seats of a zone, "w" a wheelchair space, "x" sold, " " an aisle. */
function createSale(rows) {
  const cells = rows
    .flatMap((row, rowIndex) => [...row].map((symbol, column) => ({ symbol, column, rowIndex })))
    .filter(({ symbol }) => symbol !== " ");
  const seats = cells.map(({ symbol, column, rowIndex }) => ({
    seatId: `${rowIndex}:${column}`,
    section: "Stalls",
    row: String(rowIndex + 1),
    // Numbers are unrelated to positions.
    number: (column * 7) % 11,
    label: String((column * 7) % 11),
    zone: symbol === "b" ? "B" : "A",
    x: column * 30,
    y: rowIndex * 36,
    isWheelchairSpace: symbol === "w",
  }));
  const seatStates = seats
    .filter((_, index) => cells[index].symbol === "x")
    .map(({ seatId }) => ({ seatId, state: "sold" }));
  const layout = createHallLayout(seats.sort((first, second) => first.number - second.number));
  return { layout, offer: createSeatOffer({ seats, priceByZone, seatStates }) };
}

function findSeatIds(rows, request) {
  const { layout, offer } = createSale(rows);
  const suggestion = findBestSeats(layout, offer, {
    priceKzt: null,
    needsWheelchairSpace: false,
    ...request,
  });
  return (
    suggestion && {
      isSplit: suggestion.isSplit,
      seatIds: suggestion.seats.map(({ seatId }) => seatId).sort(),
    }
  );
}

it("prefers the centre of the front row", () => {
  expect(findSeatIds(["aaaaaa", "aaaaaa"], { count: 2 }).seatIds).toEqual(["0:2", "0:3"]);
});

it("never joins seats across an aisle", () => {
  expect(findSeatIds(["xxa axx", "aax xxx"], { count: 2 }).seatIds).toEqual(["1:0", "1:1"]);
});

it("avoids leaving a single seat when there is another choice", () => {
  expect(findSeatIds(["xaaax", "xaaxx"], { count: 2 }).seatIds).toEqual(["1:1", "1:2"]);
});

it("keeps to the requested price", () => {
  expect(findSeatIds(["aa", "bb"], { count: 2, priceKzt: 5000 }).seatIds).toEqual(["1:0", "1:1"]);
});

it("seats companions beside a wheelchair space", () => {
  expect(findSeatIds(["aaaa", "wwaa"], { count: 2, needsWheelchairSpace: true }).seatIds).toEqual([
    "1:1",
    "1:2",
  ]);
});

it("offers the closest split when no block is long enough", () => {
  expect(findSeatIds(["aaxxxxx", "xxxxxxx", "xxxxxaa", "xxxxxaa"], { count: 4 })).toEqual({
    isSplit: true,
    seatIds: ["2:5", "2:6", "3:5", "3:6"],
  });
});

it("returns null when too few seats are free", () => {
  expect(findSeatIds(["axw"], { count: 2 })).toBeNull();
});

describe("against a brute-force search", () => {
  const rowArbitrary = fc.string({
    unit: fc.constantFrom(..."aaaabbwxx "),
    minLength: 1,
    maxLength: 7,
  });
  const saleArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 3 }).map(createSale);
  const requestArbitrary = fc.record({
    count: fc.integer({ min: 1, max: 4 }),
    priceKzt: fc.constantFrom(null, null, 9000, 5000),
    needsWheelchairSpace: fc.boolean(),
  });

  function listSubsets(items, size) {
    if (size === 0) return [[]];
    return items.flatMap((item, index) =>
      listSubsets(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
    );
  }

  function listValidGroups({ layout, offer }, request) {
    const seats = layout.seats.filter(
      (seat) =>
        offer.getStatus(seat) === "free" && [null, offer.getPrice(seat)].includes(request.priceKzt),
    );
    return listSubsets(seats, request.count).filter(
      (group) => group.some((seat) => seat.isWheelchairSpace) === request.needsWheelchairSpace,
    );
  }

  const sumValues = (values) => values.reduce((total, value) => total + value, 0);
  const areNeighbours = (first, second) =>
    first.y === second.y && Math.abs(first.x - second.x) === 30;

  function isSideBySide(group) {
    const sortedSeats = [...group].sort((first, second) => first.x - second.x);
    return sortedSeats.slice(1).every((seat, index) => areNeighbours(seat, sortedSeats[index]));
  }

  function rankBlock({ layout, offer }, group) {
    const remainingSeats = layout.seats.filter(
      (seat) => offer.getStatus(seat) === "free" && !group.includes(seat),
    );
    const leavesSingle = remainingSeats.some(
      (seat) =>
        group.some((taken) => areNeighbours(seat, taken)) &&
        !remainingSeats.some((other) => areNeighbours(seat, other)),
    );
    const wheelchairCount = group.filter((seat) => seat.isWheelchairSpace).length;
    return (
      wheelchairCount * 1e7 +
      (leavesSingle ? 1e6 : 0) +
      sumValues(group.map((seat) => getSeatCost(layout, seat)))
    );
  }

  function rankSplit(request, group) {
    const anchors = group.filter((seat) => seat.isWheelchairSpace || !request.needsWheelchairSpace);
    return Math.min(
      ...anchors.map((anchor) => sumValues(group.map((seat) => getDistance(seat, anchor)))),
    );
  }

  it("finds a valid group of the best rank, or null when there is none", () => {
    fc.assert(
      fc.property(saleArbitrary, requestArbitrary, (sale, request) => {
        const groups = listValidGroups(sale, request);
        const blocks = groups.filter(isSideBySide);
        const suggestion = findBestSeats(sale.layout, sale.offer, request);
        if (groups.length === 0) return expect(suggestion).toBeNull();

        const isSplit = blocks.length === 0;
        const candidates = isSplit ? groups : blocks;
        const getRank = (group) => (isSplit ? rankSplit(request, group) : rankBlock(sale, group));
        expect(suggestion.isSplit).toBe(isSplit);
        expect(
          candidates.some((group) => group.every((seat) => suggestion.seats.includes(seat))),
        ).toBe(true);
        expect(suggestion.seats).toHaveLength(request.count);
        expect(getRank(suggestion.seats)).toBeCloseTo(Math.min(...candidates.map(getRank)));
      }),
      { seed: 2027, numRuns: 1000 },
    );
  });
});
