import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { selectionAsync } from "expo-haptics";
import { getErrorMessage } from "@/lib/api/errors";
import { getProfileOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { PERSIST_PRIVATE } from "@/lib/api/queryClient";
import { useCastVote, useWithdrawVote } from "@/lib/api/votes";
import { useAppSelector } from "@/store/hooks";
import { ALL_CITIES } from "@/store/settingsSlice";
import { useRequireSignIn } from "./useRequireSignIn";
import { useRunOnReturn } from "./useRunOnReturn";
import { useToast } from "./useToast";

type Voting = {
  /** Signs a guest in first. Under "All cities" it uses the profile's city, or asks for one. */
  castVote: () => void;
  withdrawVote: () => void;
  isBusy: boolean;
};

/** The viewer's actions on their vote for one show. A failure is shown as a toast. */
export function useVoting(showId: string): Voting {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const runOnReturn = useRunOnReturn();
  const showToast = useToast();
  const chosenCityId = useAppSelector((state) => state.settings.cityId);
  const casting = useCastVote();
  const withdrawal = useWithdrawVote();

  function showError(error: unknown): void {
    showToast(getErrorMessage(error), "error");
  }

  async function findVoteCityId(): Promise<string | null> {
    if (chosenCityId !== null && chosenCityId !== ALL_CITIES) return chosenCityId;
    const profile = await queryClient.ensureQueryData({
      ...getProfileOptions(),
      ...PERSIST_PRIVATE,
    });
    return profile.cityId;
  }

  function sendVote(onCityMissing?: () => void): void {
    findVoteCityId().then((cityId) => {
      if (cityId === null) return onCityMissing?.();
      casting.mutate(
        { showId, cityId },
        { onSuccess: () => void selectionAsync(), onError: showError },
      );
    }, showError);
  }

  function askForCity(): void {
    runOnReturn(sendVote);
    navigation.navigate("CityPicker", { purpose: "vote" });
  }

  return {
    castVote: () => requireSignIn(() => sendVote(askForCity)),
    withdrawVote: () => withdrawal.mutate({ showId }, { onError: showError }),
    isBusy: casting.isPending || withdrawal.isPending,
  };
}
