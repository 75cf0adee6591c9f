import { describe, expect, it } from "vitest";
import { parseAisles, parseRowNames } from "./builderValues.ts";

describe("parseRowNames", () => {
  it.each([
    ["5", ["5"]],
    [" 9 – 11 ", ["9", "10", "11"]],
    ["a-c", ["A", "B", "C"]],
    ["Д-Ж", ["Д", "Е", "Ж"]],
  ])("expands %j", (text, expectedNames) => {
    expect(parseRowNames(text)).toEqual(expectedNames);
  });

  it.each(["", "5-", "5-1", "1-C", "1-2-3", "1, 2", "1-99999999"])("rejects %j", (text) => {
    expect(parseRowNames(text)).toBeUndefined();
  });
});

describe("parseAisles", () => {
  it("reads positions separated by commas or spaces", () => {
    expect(parseAisles({ aislesAfter: "4, 10 16", seatCount: "20" })).toEqual([4, 10, 16]);
  });

  it.each(["0", "20", "left"])("rejects %j in a row of 20 seats", (aislesAfter) => {
    expect(parseAisles({ aislesAfter, seatCount: "20" })).toBeUndefined();
  });
});
