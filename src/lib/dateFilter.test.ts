import { matchesDateFilter, THIS_WEEKEND } from "./dateFilter";

// 6 and 7 March 2027 are a Saturday and a Sunday.
const wednesday = Date.parse("2027-03-03T12:00:00+05:00");

it.each([
  ["2027-03-05T23:59:00+05:00", false],
  ["2027-03-06T00:30:00+06:00", true],
  ["2027-03-07T23:59:00+03:00", true],
  ["2027-03-08T00:30:00+05:00", false],
  ["2027-03-13T19:00:00+05:00", false],
])("this weekend on a Wednesday: %s is %s", (startsAt, expected) => {
  expect(matchesDateFilter(startsAt, THIS_WEEKEND, wednesday)).toBe(expected);
});

it("excludes next Saturday while it is still Sunday at the venue", () => {
  const sunday = Date.parse("2027-03-07T23:30:00+05:00");

  expect(matchesDateFilter("2027-03-13T19:00:00+05:00", THIS_WEEKEND, sunday)).toBe(false);
});

it("includes next Saturday once it is Monday at the venue, although UTC is on Sunday", () => {
  const monday = Date.parse("2027-03-08T00:30:00+05:00");

  expect(matchesDateFilter("2027-03-13T19:00:00+05:00", THIS_WEEKEND, monday)).toBe(true);
});

it("keeps a week that spans two years together", () => {
  const thursday = Date.parse("2026-12-31T12:00:00+05:00");

  expect(matchesDateFilter("2027-01-02T19:00:00+05:00", THIS_WEEKEND, thursday)).toBe(true);
});

it("assigns a performance to the month of the venue's date", () => {
  const startsAt = "2027-04-01T00:30:00+05:00";

  expect(matchesDateFilter(startsAt, "2027-04", wednesday)).toBe(true);
  expect(matchesDateFilter(startsAt, "2027-03", wednesday)).toBe(false);
});
