import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "@/components/EmptyState";
import { useAppDispatch } from "@/store/hooks";
import { ALL_CITIES, setCityId } from "@/store/settingsSlice";

type Props = { isCityChosen: boolean };

export default function EmptyPlaybill({ isCityChosen }: Props): ReactElement {
  const { t } = useTranslation(["playbill", "common"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (
    <EmptyState
      icon="map"
      title={t(isCityChosen ? "empty.cityTitle" : "empty.festivalTitle")}
      message={t("empty.message")}
      action={
        isCityChosen
          ? { label: t("common:allCities"), onPress: () => dispatch(setCityId(ALL_CITIES)) }
          : undefined
      }
      secondaryAction={{
        label: t("empty.openWishList"),
        onPress: () => navigation.navigate("WishList"),
      }}
    />
  );
}
