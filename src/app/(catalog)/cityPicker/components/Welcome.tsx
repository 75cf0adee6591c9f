import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import TabScreen from "@/components/TabScreen";
import { SCREEN_PADDING } from "@/constants/layout";
import { useAppDispatch } from "@/store/hooks";
import { setCityId } from "@/store/settingsSlice";
import CityList from "./CityList";

/** The city picker of the first launch. */
export default function Welcome(): ReactElement {
  const { t } = useTranslation(["cityPicker", "common"]);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  return (
    <TabScreen
      eyebrow={t("welcome")}
      title={t("common:screens.CityPicker")}
      contentStyle={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
    >
      <CityList purpose="playbill" onSelect={(cityId) => dispatch(setCityId(cityId))} />
    </TabScreen>
  );
}
