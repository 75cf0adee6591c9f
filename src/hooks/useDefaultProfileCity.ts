import { useEffect } from "react";
import { useSession } from "@/hooks/useSession";
import { useProfile, useUpdateProfile } from "@/lib/api/profile";
import { useAppSelector } from "@/store/hooks";
import { ALL_CITIES } from "@/store/settingsSlice";

/** Gives a profile without a city the one chosen on this phone, which "new shows in my city" needs. */
export function useDefaultProfileCity(): void {
  const { isSignedIn } = useSession();
  const { data: profile } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const cityId = useAppSelector((state) => state.settings.cityId);
  const isCityMissing = isSignedIn && profile?.cityId === null;

  useEffect(() => {
    if (isCityMissing && cityId !== null && cityId !== ALL_CITIES) updateProfile({ cityId });
  }, [isCityMissing, cityId, updateProfile]);
}
