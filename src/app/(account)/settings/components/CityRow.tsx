import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "@/components/ListRow";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useCities } from "@/lib/api/catalog";
import type { Profile } from "@/lib/api/generated/types.gen";
import { useAppSelector } from "@/store/hooks";
import { ALL_CITIES } from "@/store/settingsSlice";

type Props = { profile: Profile | undefined };

/** Edits the profile's city; without a profile, only the city on this phone. */
export default function CityRow({ profile }: Props): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: cities } = useCities();
  const deviceCityId = useAppSelector((state) => state.settings.cityId);
  const cityId = profile?.cityId ?? deviceCityId;
  const cityName =
    cityId === ALL_CITIES ? t("common:allCities") : cities?.find(({ id }) => id === cityId)?.name;

  return (
    <ListRow
      icon="map-pin"
      label={t("city")}
      value={cityName}
      isDisabled={profile !== undefined && !isOnline}
      onPress={() =>
        navigation.navigate("CityPicker", { purpose: profile ? "profile" : "playbill" })
      }
    />
  );
}
