import { createPerformance, createShow } from "@dev/apiServer/fixtures/catalog";
import { groupShows } from "./groupShows";

const now = Date.parse("2027-03-01T12:00:00+05:00");
const show = createShow();

function createMarchPerformance(day, overrides = {}) {
  return createPerformance({ id: day, startsAt: `2027-03-${day}T19:00:00+05:00`, ...overrides });
}

it("returns one group for a show that plays in three cities", () => {
  const performances = [
    createMarchPerformance("06"),
    createMarchPerformance("07"),
    createMarchPerformance("10", { cityId: "astana" }),
    createMarchPerformance("12", { cityId: "shymkent" }),
  ];

  expect(groupShows([show], performances, now)).toMatchObject([{ show, cityCount: 3 }]);
});

it("ignores past and cancelled performances", () => {
  const performances = [
    createPerformance({ cityId: "omsk", startsAt: "2027-03-01T11:59:59+05:00" }),
    createMarchPerformance("06", { cityId: "astana", status: "cancelled" }),
    createMarchPerformance("10", { status: "rescheduled" }),
  ];

  expect(groupShows([show], performances, now)).toMatchObject([
    { cityCount: 1, nearestPerformance: { id: "10" } },
  ]);
});

it("omits a show with no upcoming performance", () => {
  expect(groupShows([show], [], now)).toEqual([]);
});

it("takes the nearest performance from the filter and the city count from the whole tour", () => {
  const performances = [
    createMarchPerformance("06"),
    createMarchPerformance("10", { cityId: "astana" }),
  ];

  const groups = groupShows([show], performances, now, ({ cityId }) => cityId === "astana");

  expect(groups).toMatchObject([{ cityCount: 2, nearestPerformance: { id: "10" } }]);
});

it("sorts by instant, not by wall time", () => {
  const performances = [
    createPerformance({ startsAt: "2027-03-06T19:00:00+05:00" }),
    createPerformance({ showId: "hamlet", startsAt: "2027-03-06T19:30:00+06:00" }),
  ];

  const groups = groupShows([show, createShow({ id: "hamlet" })], performances, now);

  expect(groups.map((group) => group.show.id)).toEqual(["hamlet", "kyz-zhibek"]);
});

it("excludes sold-out performances from the lowest price", () => {
  const performances = [
    createMarchPerformance("06", { isSoldOut: true, priceByZone: { A: 1000 } }),
    createMarchPerformance("07", { priceByZone: { A: 9000, B: 6000 } }),
  ];

  expect(groupShows([show], performances, now)).toMatchObject([{ lowestPriceKzt: 6000 }]);
});
