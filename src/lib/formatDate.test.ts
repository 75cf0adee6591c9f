import { formatCountdown, formatVenueDate } from "./formatDate";

it.each([
  ["en", "Sat 6 March, 19:00"],
  ["ru", "сб, 6 марта, 19:00"],
  ["kk", "6 наурыз, сб, 19:00"],
])("formats a performance date in %s", (language, expectedText) => {
  expect(formatVenueDate("2027-03-06T19:00:00+05:00", language)).toBe(expectedText);
});

it("joins the day and the month of a date-time with a no-break space", () => {
  expect(formatVenueDate("2027-03-06T19:00:00+05:00", "en", "dateTime")).toBe(
    "6\u00A0March, 19:00",
  );
});

it.each(["+03:00", "+06:00", "-08:00", "Z"])("keeps the wall time of offset %s", (offset) => {
  expect(formatVenueDate(`2027-03-06T00:30:00${offset}`, "en")).toBe("Sat 6 March, 00:30");
});

it.each([
  [0, "0:00"],
  [42, "0:42"],
  [600, "10:00"],
  [3900, "1:05:00"],
])("formats a countdown of %d seconds as %s", (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
