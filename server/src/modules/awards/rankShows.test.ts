import { expect, it } from "vitest";
import { rankShows } from "./rankShows.ts";

function createTotal(showId: string, score: number, lastVotedAt = "2027-03-01T10:00:00Z") {
  return { showId, cityId: "almaty", score, wishCount: 0, lastVotedAt };
}

function getOrder(showIds: string[], totals: ReturnType<typeof createTotal>[]) {
  return rankShows(showIds, totals).map(({ showId }) => showId);
}

it("sorts by the sum of a show's totals", () => {
  const totals = [createTotal("a", 3), createTotal("b", 2), createTotal("b", 2)];

  expect(getOrder(["a", "b"], totals)).toEqual(["b", "a"]);
});

it("breaks a tie by the more recent vote", () => {
  const totals = [createTotal("a", 3), createTotal("b", 3, "2027-03-01T10:00:01Z")];

  expect(getOrder(["a", "b"], totals)).toEqual(["b", "a"]);
});

it("breaks a remaining tie by id", () => {
  expect(getOrder(["b", "a"], [])).toEqual(["a", "b"]);
});
