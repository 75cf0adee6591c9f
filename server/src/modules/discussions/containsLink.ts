import { LinkifyIt } from "linkify-it";
import tlds from "tlds" with { type: "json" };
import { removeInvisibleCharacters } from "./removeInvisibleCharacters.ts";

const linkify = new LinkifyIt({ fuzzyLink: true, tlds });

// linkify-it needs a known top-level domain and a word boundary; these prefixes are links without.
const LINK_PREFIX = /https?:\/\/\S|\bwww\.\S/i;

/** Finds web addresses, with or without a scheme, and e-mail addresses. */
export function containsLink(text: string): boolean {
  const visibleText = removeInvisibleCharacters(text);
  return LINK_PREFIX.test(visibleText) || linkify.test(visibleText);
}
