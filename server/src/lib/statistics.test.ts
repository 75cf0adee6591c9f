import { describe, expect, it } from "vitest";
import { getMedian } from "./statistics.ts";

describe("getMedian", () => {
  it("returns the middle value in numeric order", () => {
    expect(getMedian([100, 9, 20])).toBe(20);
  });

  it("returns the lower middle value of an even count", () => {
    expect(getMedian([30, 90])).toBe(30);
  });

  it("returns undefined for an empty array", () => {
    expect(getMedian([])).toBeUndefined();
  });
});
