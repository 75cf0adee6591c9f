import { addDays, subDays, subYears } from "date-fns";
import { awardSeasons, type StoredVoteTotal } from "../../src/db/schema/awards.ts";
import type { LocalizedText } from "../../src/lib/locale.ts";
import type { CityId } from "./data/cities.ts";
import type { ShowId } from "./data/shows.ts";
import type { SeedContext } from "./seedContext.ts";

const currentFinalists: ShowId[] = ["kyz-zhibek", "the-seagull", "the-cherry-orchard", "hamlet"];

export const pastWinnerShowId: ShowId = "abai";

/** Final scores of the past season's finalists. */
const pastScores: Partial<Record<ShowId, Partial<Record<CityId, number>>>> = {
  abai: { almaty: 412, astana: 296, oskemen: 131 },
  "the-government-inspector": { almaty: 254, astana: 233, karaganda: 148 },
  "aldar-kose": { almaty: 221, shymkent: 164, aktobe: 77 },
};

export async function seedAwards({ db, now }: SeedContext): Promise<void> {
  const endsAt = addDays(now, 18);
  const pastEndsAt = subYears(endsAt, 1);
  await db.insert(awardSeasons).values([
    {
      id: "past-season",
      title: getSeasonTitle(pastEndsAt),
      startsAt: subDays(pastEndsAt, 120),
      endsAt: pastEndsAt,
      state: "closed",
      finalistShowIds: Object.keys(pastScores),
      winnerShowId: pastWinnerShowId,
      finalTotals: buildPastTotals(pastEndsAt),
      closedAt: pastEndsAt,
    },
    {
      id: "current-season",
      title: getSeasonTitle(endsAt),
      startsAt: subDays(endsAt, 120),
      endsAt,
      state: "finalists",
      finalistShowIds: currentFinalists,
    },
  ]);
}

function getSeasonTitle(endsAt: Date): LocalizedText {
  const year = endsAt.getUTCFullYear();
  return { kk: `${year} жылғы маусым`, ru: `Сезон ${year}`, en: `Season ${year}` };
}

function buildPastTotals(endsAt: Date): StoredVoteTotal[] {
  const lastVotedAt = subDays(endsAt, 1).toISOString();
  return Object.entries(pastScores).flatMap(([showId, scoreByCity]) =>
    Object.entries(scoreByCity).map(([cityId, score]) => ({
      showId,
      cityId,
      score,
      wishCount: 0,
      lastVotedAt,
    })),
  );
}
