import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@/components/BottomSheet";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { useLanguage } from "@/hooks/useLanguage";
import { LANGUAGES, type Language } from "@/lib/language";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { setLanguage } from "@/store/settingsSlice";

/** Each in its own language, so that a viewer can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { kk: "Қазақша", ru: "Русский", en: "English" };

export default function LanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const chosenLanguage = useAppSelector((state) => state.settings.language);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(language: Language | null): void {
    dispatch(setLanguage(language));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="globe"
        label={t("language.label")}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("language.label")}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListCard>
          {[...LANGUAGES, null].map((language) => (
            <ListRow
              key={language ?? "system"}
              label={language ? LANGUAGE_NAMES[language] : t("language.system")}
              isSelected={language === chosenLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}
