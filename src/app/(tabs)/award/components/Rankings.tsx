import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Medallion from "@/components/Medallion";
import Poster from "@/components/Poster";
import SegmentedControl from "@/components/SegmentedControl";
import Text from "@/components/Text";
import type { City, Show } from "@/lib/api/generated/types.gen";
import type { Ranked } from "@/lib/computeRankings";
import RankingRow from "./RankingRow";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;
const THUMBNAIL_SIZE = 44;

type Props = { shows: Ranked<Show>[]; cities: Ranked<City>[]; chosenCityId: string | undefined };

export default function Rankings({ shows, cities, chosenCityId }: Props): ReactElement {
  const { t } = useTranslation("award");
  const navigation = useNavigation();
  const [tab, setTab] = useState<"shows" | "cities">("shows");
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const ranking = tab === "shows" ? shows : cities;
  const maxScore = ranking[0]?.score ?? 0;

  return (
    <Card>
      <SegmentedControl
        options={[
          { value: "shows", label: t("rankings.shows") },
          { value: "cities", label: t("rankings.cities") },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === "shows" &&
        shows
          .slice(0, rowCount)
          .map(({ item: show, score }, index) => (
            <RankingRow
              key={show.id}
              rank={index + 1}
              name={show.title}
              score={score}
              maxScore={maxScore}
              thumbnail={<Poster url={show.posterThumbnailUrl} size={THUMBNAIL_SIZE} />}
              onPress={() => navigation.navigate("Show", { showId: show.id })}
            />
          ))}
      {tab === "cities" &&
        cities
          .slice(0, rowCount)
          .map(({ item: city, score }, index) => (
            <RankingRow
              key={city.id}
              rank={index + 1}
              name={
                city.id === chosenCityId ? t("rankings.yourCity", { city: city.name }) : city.name
              }
              score={score}
              maxScore={maxScore}
              thumbnail={
                <Medallion
                  icon="map-pin"
                  size={THUMBNAIL_SIZE}
                  isMuted={city.id !== chosenCityId}
                />
              }
            />
          ))}
      {ranking.length === 0 && (
        <Text color="textSecondary" align="center">
          {t("rankings.empty")}
        </Text>
      )}
      {ranking.length > rowCount && (
        <Button
          variant="secondary"
          size="compact"
          label={t("rankings.showMore")}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}
