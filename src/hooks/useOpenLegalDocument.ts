import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useServices } from "@/services/ServicesContext";
import { useLanguage } from "./useLanguage";
import { useToast } from "./useToast";

export type LegalDocument = "terms" | "privacy" | "account-deletion";

/** Returns a function that opens a legal page in the browser, in the app's language. */
export function useOpenLegalDocument(): (document: LegalDocument) => void {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const language = useLanguage();
  const showToast = useToast();

  return (document) => {
    Linking.openURL(`${apiUrl}/legal/${document}?lang=${language}`).catch(() =>
      showToast(t("legal.openFailed"), "error"),
    );
  };
}
