import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import EmptyState from "@/components/EmptyState";
import PullToRefresh from "@/components/PullToRefresh";
import ScreenBody from "@/components/ScreenBody";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useNow } from "@/hooks/useNow";
import type { City, Performance, Show } from "@/lib/api/generated/types.gen";
import { ALL_DATES, matchesDateFilter } from "@/lib/dateFilter";
import { groupShows, type ShowGroup } from "@/lib/groupShows";
import { matchesSearch } from "@/lib/matchesSearch";
import { isUpcoming } from "@/lib/performances";
import { useAppDispatch } from "@/store/hooks";
import { ALL_CITIES, setCityId } from "@/store/settingsSlice";
import DateChips from "./DateChips";
import EmptyPlaybill from "./EmptyPlaybill";
import ShowCard from "./ShowCard";

const CLOCK_INTERVAL_MS = 60_000;

type Props = {
  shows: Show[];
  performances: Performance[];
  cities: City[];
  cityId: string;
  searchText: string;
  banner: ReactNode;
  onClearSearch: () => void;
  onRefresh: () => Promise<unknown>;
};

export default function ShowList({
  shows,
  performances,
  cities,
  cityId,
  searchText,
  banner,
  onClearSearch,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation("playbill");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [dateFilter, setDateFilter] = useState(ALL_DATES);
  const listRef = useRef<FlashListRef<ShowGroup>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [dateFilter, searchText]);

  const isInCity = (performance: Performance): boolean =>
    cityId === ALL_CITIES || performance.cityId === cityId;
  const cityPerformances = performances.filter(
    (performance) => isInCity(performance) && isUpcoming(performance, now),
  );
  const groups = groupShows(
    shows,
    performances,
    now,
    (performance, show) =>
      isInCity(performance) &&
      matchesDateFilter(performance.startsAt, dateFilter, now) &&
      matchesSearch(`${show.title} ${show.castLine} ${performance.venueName}`, searchText),
  );

  function clearFilters(): void {
    setDateFilter(ALL_DATES);
    onClearSearch();
  }

  if (cityPerformances.length === 0) {
    return (
      <ScreenBody onRefresh={onRefresh}>
        {banner}
        <EmptyPlaybill isCityChosen={cityId !== ALL_CITIES} />
      </ScreenBody>
    );
  }

  return (
    <>
      <View style={styles.header}>
        {banner}
        <DateChips performances={cityPerformances} value={dateFilter} onChange={setDateFilter} />
      </View>
      <FlashList
        ref={listRef}
        data={groups}
        keyExtractor={({ show }) => show.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        renderItem={({ item }) => (
          <ShowCard
            group={item}
            cityName={cities.find(({ id }) => id === item.nearestPerformance.cityId)?.name}
            onPress={() => navigation.navigate("Show", { showId: item.show.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t("noResults.title")}
            message={t("noResults.message")}
            action={{ label: t("noResults.clear"), onPress: clearFilters }}
            secondaryAction={
              cityId === ALL_CITIES
                ? undefined
                : {
                    label: t("noResults.searchAllCities"),
                    onPress: () => dispatch(setCityId(ALL_CITIES)),
                  }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
  list: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
