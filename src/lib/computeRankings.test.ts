import { createVoteTotal } from "@dev/apiServer/fixtures/votes";
import { rankCities, rankShows } from "./computeRankings";

const items = [{ id: "b" }, { id: "a" }];

function listScores(ranking) {
  return ranking.map(({ item, score }) => [item.id, score]);
}

it("sums a show's score over all cities", () => {
  const totals = [
    createVoteTotal({ showId: "a", score: 5 }),
    createVoteTotal({ showId: "b", score: 3 }),
    createVoteTotal({ showId: "b", cityId: "astana", score: 4 }),
  ];

  expect(listScores(rankShows(items, totals))).toEqual([
    ["b", 7],
    ["a", 5],
  ]);
});

it("counts only one city's votes when given cityId", () => {
  const totals = [
    createVoteTotal({ showId: "a", score: 5 }),
    createVoteTotal({ showId: "b", cityId: "astana", score: 9 }),
  ];

  expect(listScores(rankShows(items, totals, "almaty"))).toEqual([["a", 5]]);
});

it("sums a city's score over all shows", () => {
  const totals = [
    createVoteTotal({ cityId: "a", score: 5 }),
    createVoteTotal({ cityId: "b", score: 3 }),
    createVoteTotal({ cityId: "b", showId: "the-seagull", score: 4 }),
  ];

  expect(listScores(rankCities(items, totals))).toEqual([
    ["b", 7],
    ["a", 5],
  ]);
});

it("breaks a tie by the more recent vote, whatever its offset", () => {
  const totals = [
    createVoteTotal({ showId: "a", lastVotedAt: "2027-03-01T14:00:00+05:00" }),
    createVoteTotal({ showId: "b", lastVotedAt: "2027-03-01T10:00:00Z" }),
  ];

  expect(listScores(rankShows(items, totals))).toEqual([
    ["b", 1],
    ["a", 1],
  ]);
});

it("breaks a remaining tie by id", () => {
  const totals = [createVoteTotal({ showId: "b" }), createVoteTotal({ showId: "a" })];

  expect(listScores(rankShows(items, totals))).toEqual([
    ["a", 1],
    ["b", 1],
  ]);
});

it("ignores the totals of a show that is not listed", () => {
  expect(rankShows(items, [createVoteTotal({ showId: "unpublished" })])).toEqual([]);
});
