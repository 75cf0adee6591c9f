import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { useChosenCity } from "@/hooks/useChosenCity";
import type { AwardSeason, City, Show, VoteTotal } from "@/lib/api/generated/types.gen";
import { rankCities, rankItems, rankShows } from "@/lib/computeRankings";
import AwardNotice from "./AwardNotice";
import FeaturedShow from "./FeaturedShow";
import Finalists from "./Finalists";
import Rankings from "./Rankings";
import VoteWeights from "./VoteWeights";

type Props = { season: AwardSeason | null; totals: VoteTotal[]; shows: Show[]; cities: City[] };

export default function AwardContent({ season, totals, shows, cities }: Props): ReactElement {
  const { t } = useTranslation(["award", "common"]);
  const navigation = useNavigation();
  const city = useChosenCity();

  const countedTotals = season?.finalTotals ?? totals;
  const leader = rankShows(shows, countedTotals, city?.id)[0]?.item;
  const finalists = rankItems(
    shows.filter(({ id }) => season?.finalistShowIds.includes(id)),
    countedTotals,
    { groupBy: "showId", sumOf: "score" },
  ).map(({ item }) => item);
  const winnerTitle = season?.winnerTitle;

  return (
    <>
      {!season && <AwardNotice kind="noSeason" />}
      {winnerTitle && (
        <FeaturedShow
          label={t("winner")}
          title={winnerTitle}
          show={shows.find(({ id }) => id === season.winnerShowId)}
        />
      )}
      {!winnerTitle && leader && (
        <FeaturedShow
          label={city ? t("leaderInCity", { city: city.name }) : t("leaderOverall")}
          title={leader.title}
          show={leader}
        />
      )}
      {season && !winnerTitle && !leader && <AwardNotice kind="noLeader" cityName={city?.name} />}
      {season && <Finalists shows={finalists} winnerShowId={season.winnerShowId} />}
      <Rankings
        shows={rankShows(shows, countedTotals)}
        cities={rankCities(cities, countedTotals)}
        chosenCityId={city?.id}
      />
      <ListCard>
        {winnerTitle && city && leader && (
          <ListRow
            icon="map-pin"
            label={leader.title}
            description={t("favouriteInCity", { city: city.name })}
            onPress={() => navigation.navigate("Show", { showId: leader.id })}
          />
        )}
        <ListRow
          icon="heart"
          label={t("common:screens.WishList")}
          description={t("wishListHint")}
          onPress={() => navigation.navigate("WishList")}
        />
      </ListCard>
      <VoteWeights />
    </>
  );
}
