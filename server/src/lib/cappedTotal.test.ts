import { expect, it } from "vitest";
import { createTestApp } from "../../test/createTestApp.ts";
import { createHall } from "../../test/factories.ts";
import { hallSeats } from "../db/schema/catalog.ts";
import { countCappedTotal, deriveTotal } from "./cappedTotal.ts";

async function countSeats(seatCount, page) {
  const app = await createTestApp();
  await createHall(app, { seatCount });
  const source = { table: hallSeats, condition: undefined };
  return countCappedTotal(app.db, { page, perPage: 25 }, source);
}

it("counts exactly up to 1,000 rows", async () => {
  expect(await countSeats(1000, 1)).toEqual({ total: 1000, isTotalCapped: false });
});

it("caps the total of 1,001 rows", async () => {
  expect(await countSeats(1001, 1)).toEqual({ total: 1000, isTotalCapped: true });
});

it("raises the cap on the last page below it", async () => {
  expect(await countSeats(1001, 40)).toEqual({ total: 1001, isTotalCapped: false });
});

it.each([
  { page: 1, rowCount: 0, expectedTotal: 0 },
  { page: 3, rowCount: 24, expectedTotal: 74 },
  { page: 1, rowCount: 25, expectedTotal: undefined },
  { page: 2, rowCount: 0, expectedTotal: undefined },
])(
  "derives $expectedTotal from $rowCount rows on page $page",
  ({ page, rowCount, expectedTotal }) => {
    expect(deriveTotal({ page, perPage: 25 }, rowCount)?.total).toBe(expectedTotal);
  },
);
