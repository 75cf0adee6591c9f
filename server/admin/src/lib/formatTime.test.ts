import { expect, it } from "vitest";
import { formatUtcOffset, formatVenueTime } from "./formatTime.ts";

it("formats a venue time in the offset that the string carries", () => {
  expect(formatVenueTime("2027-03-06T00:30:00+06:00", undefined, "en")).toBe("6 Mar 2027, 00:30");
});

it.each([
  ["2027-03-06T19:00:00+05:00", "UTC+5"],
  ["2027-03-06T19:00:00+10:00", "UTC+10"],
  ["2027-03-06T19:00:00+05:30", "UTC+5:30"],
])("formats the offset of %s as %s", (isoTime, expectedOffset) => {
  expect(formatUtcOffset(isoTime)).toBe(expectedOffset);
});
