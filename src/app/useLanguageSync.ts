import { useQueryClient } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { i18n } from "@/lib/i18n";
import { resolveLanguage } from "@/lib/language";
import { useAppSelector } from "@/store/hooks";

/** Applies the chosen language, or else the phone's. */
export function useLanguageSync(): void {
  const queryClient = useQueryClient();
  const chosenLanguage = useAppSelector((state) => state.settings.language);
  const deviceLocales = useLocales();
  const language = resolveLanguage([
    chosenLanguage,
    ...deviceLocales.map((locale) => locale.languageCode),
  ]);

  useLayoutEffect(() => {
    if (language === i18n.language) return;
    void i18n.changeLanguage(language);
    // Query keys omit the language, so the cached text stays on screen until the refetch succeeds.
    void queryClient.invalidateQueries();
  }, [language, queryClient]);
}
