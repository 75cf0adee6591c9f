import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { CityPickerPurpose } from "@/app/navigation";
import EmptyState from "@/components/EmptyState";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Section from "@/components/Section";
import Text from "@/components/Text";
import TextField from "@/components/TextField";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import { useCities, useCountries } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import { matchesSearch } from "@/lib/matchesSearch";
import { ALL_CITIES } from "@/store/settingsSlice";
import { groupCities } from "../groupCities";
import CityListSkeleton from "./CityListSkeleton";

type Props = {
  purpose: CityPickerPurpose;
  selectedCityId?: string | null;
  savingCityId?: string | null;
  onSelect: (cityId: string) => void;
};

export default function CityList({
  purpose,
  selectedCityId,
  savingCityId,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation(["cityPicker", "common"]);
  const { colors } = useTheme();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const query = combineQueries({ cities: useCities(), countries: useCountries() });
  const [searchText, setSearchText] = useState("");

  const isSearching = searchText.trim() !== "";
  const isDisabled = Boolean(savingCityId) || (purpose !== "playbill" && !isOnline);

  return (
    <>
      <Text color="textSecondary" style={styles.hint}>
        {t(`hints.${purpose}`)}
      </Text>
      {query.data && <OfflineBanner query={query} />}
      <TextField
        label={t("search")}
        isLabelHidden
        icon="search"
        placeholder={t("search")}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      {purpose === "playbill" && !isSearching && (
        <ListCard>
          <ListRow
            icon="globe"
            label={t("common:allCities")}
            description={t("allCitiesHint")}
            isSelected={selectedCityId === ALL_CITIES}
            onPress={() => onSelect(ALL_CITIES)}
          />
        </ListCard>
      )}
      <QueryContent query={query} skeleton={<CityListSkeleton />}>
        {({ cities, countries }) => {
          if (cities.length === 0)
            return <EmptyState icon="map" title={t("noCities")} message={t("noCitiesHint")} />;

          const matchingCities = cities.filter((city) => matchesSearch(city.name, searchText));
          if (matchingCities.length === 0) {
            return (
              <EmptyState
                icon="search"
                title={t("noMatches")}
                message={t("noMatchesHint")}
                action={{ label: t("clearSearch"), onPress: () => setSearchText("") }}
              />
            );
          }

          return groupCities(matchingCities, countries, language).map((group) => (
            <Section key={group.country.code} title={group.country.name}>
              <ListCard>
                {group.cities.map((city) => (
                  <ListRow
                    key={city.id}
                    icon="map-pin"
                    label={city.name}
                    isSelected={city.id === selectedCityId}
                    isDisabled={isDisabled}
                    accessory={
                      city.id === savingCityId ? (
                        <ActivityIndicator color={colors.link} />
                      ) : undefined
                    }
                    onPress={() => onSelect(city.id)}
                  />
                ))}
              </ListCard>
            </Section>
          ));
        }}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs } });
