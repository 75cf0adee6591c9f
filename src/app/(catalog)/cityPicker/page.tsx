import type { ReactElement } from "react";
import type { StackPageProps } from "@/app/navigation";
import Screen from "@/components/Screen";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import { useProfile, useUpdateProfile } from "@/lib/api/profile";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { setCityId } from "@/store/settingsSlice";
import CityList from "./components/CityList";

export default function CityPickerPage({
  navigation,
  route,
}: StackPageProps<"CityPicker">): ReactElement {
  const { purpose } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deviceCityId = useAppSelector((state) => state.settings.cityId);
  const { data: profile } = useProfile();
  const profileUpdate = useUpdateProfile();

  function finishChoice(cityId: string): void {
    if (purpose !== "vote") dispatch(setCityId(cityId));
    navigation.goBack();
  }

  function selectCity(cityId: string): void {
    if (purpose === "playbill") return finishChoice(cityId);
    profileUpdate.mutate(
      { cityId },
      {
        onSuccess: () => finishChoice(cityId),
        onError: (error) => showToast(getErrorMessage(error), "error"),
      },
    );
  }

  return (
    <Screen>
      <CityList
        purpose={purpose}
        selectedCityId={purpose === "playbill" ? deviceCityId : profile?.cityId}
        savingCityId={profileUpdate.isPending ? profileUpdate.variables.cityId : null}
        onSelect={selectCity}
      />
    </Screen>
  );
}
