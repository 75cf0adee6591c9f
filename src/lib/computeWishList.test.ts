import { createPerformance, createShow } from "@dev/apiServer/fixtures/catalog";
import { createVoteTotal } from "@dev/apiServer/fixtures/votes";
import { computeWishList } from "./computeWishList";

const NOW_MS = Date.parse("2027-03-01T10:00:00Z");
const upcoming = { startsAt: "2027-03-06T19:00:00+05:00" };

function listWishes({ shows = [createShow()], performances = [], totals = [] }) {
  return computeWishList({ shows, performances, totals }, "almaty", NOW_MS).map(
    ({ item, score }) => [item.id, score],
  );
}

it("omits a show with an upcoming performance in the city", () => {
  expect(listWishes({ performances: [createPerformance(upcoming)] })).toEqual([]);
});

it.each([
  ["in another city", { ...upcoming, cityId: "astana" }],
  ["cancelled", { ...upcoming, status: "cancelled" }],
  ["in the past", { startsAt: "2027-02-06T19:00:00+05:00" }],
])("lists a show whose only performance is %s", (_description, overrides) => {
  expect(listWishes({ performances: [createPerformance(overrides)] })).toEqual([["kyz-zhibek", 0]]);
});

it("sorts by the city's wishes, not by score", () => {
  const shows = [createShow({ id: "a" }), createShow({ id: "b" })];
  const totals = [
    createVoteTotal({ showId: "a", score: 90, wishCount: 1 }),
    createVoteTotal({ showId: "a", cityId: "astana", score: 50, wishCount: 50 }),
    createVoteTotal({ showId: "b", score: 2, wishCount: 2 }),
  ];

  expect(listWishes({ shows, totals })).toEqual([
    ["b", 2],
    ["a", 1],
  ]);
});
