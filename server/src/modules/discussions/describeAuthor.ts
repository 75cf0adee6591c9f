import { type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import type { Locale, Translations } from "../../lib/locale.ts";
import { containsLink } from "./containsLink.ts";
import { containsProfanity } from "./containsProfanity.ts";
import type { Author } from "./schemas.ts";

export type AuthorProfile = Pick<ProfileRow, "displayName" | "showNameInPosts">;

export const authorColumns = {
  displayName: profiles.displayName,
  showNameInPosts: profiles.showNameInPosts,
};

const anonymousLabels: Translations = { kk: "Көрермен", ru: "Зритель", en: "Viewer" };
const deletedLabels: Translations = {
  kk: "жойылған көрермен",
  ru: "удалённый зритель",
  en: "deleted viewer",
};

/** A name is published with every post, so it must pass the same filters. */
function isPublishableName(displayName: string): boolean {
  return displayName !== "" && !containsLink(displayName) && !containsProfanity(displayName);
}

/** All that other viewers learn about an author. `profile` is null for a deleted account. */
export function describeAuthor(profile: AuthorProfile | null, locale: Locale): Author {
  if (!profile) return { authorKind: "deleted", authorLabel: deletedLabels[locale] };
  const { displayName, showNameInPosts } = profile;
  return showNameInPosts && isPublishableName(displayName)
    ? { authorKind: "named", authorLabel: displayName }
    : { authorKind: "anonymous", authorLabel: anonymousLabels[locale] };
}
