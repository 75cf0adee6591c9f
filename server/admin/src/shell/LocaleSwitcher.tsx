import { ToggleButton, ToggleButtonGroup } from "@mui/material";
import { type ReactElement, useEffect } from "react";
import { useLocaleState, useRefresh, useTranslate } from "react-admin";
import { type AdminLocale, adminLocales, saveLocale } from "../lib/locale.ts";

const localeNames = { ru: "Русский", en: "English" };

export function LocaleSwitcher({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const translate = useTranslate();
  const refresh = useRefresh();
  const [locale, setLocale] = useLocaleState();

  useEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);

  function changeLocale(nextLocale: AdminLocale | null): void {
    if (!nextLocale) return;
    saveLocale(nextLocale);
    setLocale(nextLocale);
    // Cached responses hold titles and names in the previous language.
    refresh();
  }

  return (
    <ToggleButtonGroup
      exclusive
      fullWidth={!isCompact}
      size="small"
      value={locale}
      onChange={(_event, nextLocale) => changeLocale(nextLocale)}
      aria-label={translate("shell.language")}
    >
      {adminLocales.map((option) => (
        <ToggleButton key={option} value={option} lang={option} aria-label={localeNames[option]}>
          {isCompact ? option.toUpperCase() : localeNames[option]}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
