import { expect, it } from "vitest";
import { formatCompactNumber } from "./formatCompactNumber.ts";

it.each([
  [-250_000, "-250K"],
  [1_000_000, "1M"],
  [1_250_000, "1.25M"],
])("formats %i as %s", (value, expectedText) => {
  expect(formatCompactNumber(value, "en")).toBe(expectedText);
});
