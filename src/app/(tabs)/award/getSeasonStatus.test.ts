import { createSeason } from "@dev/apiServer/fixtures/votes";
import { getSeasonStatus } from "./getSeasonStatus";

const season = createSeason({ endsAt: "2027-03-10T10:00:00Z" });

it.each([
  ["2027-03-07T09:00:00Z", { kind: "daysLeft", dayCount: 3 }],
  ["2027-03-09T10:00:00Z", { kind: "daysLeft", dayCount: 1 }],
  ["2027-03-09T10:00:01Z", { kind: "lastDay" }],
  ["2027-03-10T10:00:00Z", { kind: "awaitingResults" }],
])("at %s returns %j", (now, expectedStatus) => {
  expect(getSeasonStatus(season, Date.parse(now))).toEqual(expectedStatus);
});
