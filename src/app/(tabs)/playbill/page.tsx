import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TabPageProps } from "@/app/navigation";
import IconButton from "@/components/IconButton";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import TabScreen from "@/components/TabScreen";
import TextField from "@/components/TextField";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useCities, usePerformances, useShows } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import { useAppSelector } from "@/store/hooks";
import { ALL_CITIES } from "@/store/settingsSlice";
import PlaybillSkeleton from "./components/PlaybillSkeleton";
import ShowList from "./components/ShowList";
import { useAndroidBack } from "./useAndroidBack";
import { usePosterPrefetch } from "./usePosterPrefetch";

export default function PlaybillPage({ navigation }: TabPageProps<"Playbill">): ReactElement {
  const { t } = useTranslation(["playbill", "common"]);
  const cityId = useAppSelector((state) => state.settings.cityId) ?? ALL_CITIES;
  const shows = useShows();
  const cities = useCities();
  const query = combineQueries({ shows, cities, performances: usePerformances() });
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  usePosterPrefetch(shows.data);
  useAndroidBack(isSearching, () => setSearchText(null));

  const cityName =
    cityId === ALL_CITIES
      ? t("common:allCities")
      : cities.data?.find(({ id }) => id === cityId)?.name;
  const title = cityName ?? t("yourCity");

  return (
    <TabScreen
      eyebrow={t("common:screens.Playbill")}
      title={title}
      titleAction={{
        accessibilityLabel: t("changeCity", { city: title }),
        onPress: () => navigation.navigate("CityPicker", { purpose: "playbill" }),
      }}
      rightAction={
        query.data && (
          <IconButton
            variant="surface"
            icon={isSearching ? "x" : "search"}
            accessibilityLabel={t(isSearching ? "closeSearch" : "search")}
            onPress={() => setSearchText(isSearching ? null : "")}
          />
        )
      }
      isScrollable={query.data === undefined}
    >
      {isSearching && (
        <View style={styles.search}>
          <TextField
            label={t("search")}
            isLabelHidden
            icon="search"
            placeholder={t("searchPlaceholder")}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            clearButtonMode="while-editing"
          />
        </View>
      )}
      <QueryContent query={query} skeleton={<PlaybillSkeleton />}>
        {(catalog) => (
          <ShowList
            // Another city has other months, so its date filter and scroll position start anew.
            key={cityId}
            {...catalog}
            cityId={cityId}
            searchText={searchText ?? ""}
            banner={<OfflineBanner query={query} />}
            onClearSearch={() => setSearchText(null)}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
});
