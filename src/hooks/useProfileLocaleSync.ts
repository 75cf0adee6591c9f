import { useEffect } from "react";
import { useProfile, useUpdateProfile } from "@/lib/api/profile";
import { useAppSelector } from "@/store/hooks";
import { useIsOnline } from "./useIsOnline";
import { useLanguage } from "./useLanguage";
import { useSession } from "./useSession";

/** Keeps the language of e-mails equal to the language on screen. */
export function useProfileLocaleSync(): void {
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const profileLocale = useProfile().data?.locale;
  const { mutate: updateProfile } = useUpdateProfile();
  // False after a local reset, which must write nothing to the server.
  const hasChosenCity = useAppSelector((state) => state.settings.cityId !== null);
  const canSync = isSignedIn && isOnline && hasChosenCity;

  useEffect(() => {
    if (canSync && profileLocale && profileLocale !== language) updateProfile({ locale: language });
  }, [canSync, profileLocale, language, updateProfile]);
}
