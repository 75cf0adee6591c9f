import { type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import type { Locale, Translations } from "../../lib/locale.ts";
import { containsLink } from "./containsLink.ts";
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

/** All that other viewers learn about an author. `profile` is null for a deleted account. */
export function describeAuthor(profile: AuthorProfile | null, locale: Locale): Author {
  if (!profile) return { authorKind: "deleted", authorLabel: deletedLabels[locale] };
  const { displayName, showNameInPosts } = profile;
  // A name that is an address would publish a link or an e-mail address with every post.
  return showNameInPosts && displayName !== "" && !containsLink(displayName)
    ? { authorKind: "named", authorLabel: displayName }
    : { authorKind: "anonymous", authorLabel: anonymousLabels[locale] };
}
