import { deepmerge } from "@mui/utils";
import polyglotI18nProvider from "ra-i18n-polyglot";
import englishMessages from "ra-language-english";
import russianMessages from "ra-language-russian";
import type { TranslationMessages } from "react-admin";
import { features } from "../features/features.ts";
import { type AdminLocale, getLocale } from "../lib/locale.ts";
import { messages as shellMessages } from "./messages.ts";

const libraryMessages = { ru: russianMessages, en: englishMessages };

function getMessages(locale: AdminLocale): TranslationMessages {
  return [shellMessages, ...features.map((feature) => feature.messages)].reduce(
    (mergedMessages, messages) => deepmerge(mergedMessages, messages[locale]),
    libraryMessages[locale],
  );
}

export const i18nProvider = polyglotI18nProvider(
  (locale) => getMessages(locale as AdminLocale),
  getLocale(),
  [],
  // Server errors arrive translated and pass through as their own key.
  { allowMissing: true },
);
