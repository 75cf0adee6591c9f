import { profanityPatterns } from "./profanityPatterns.ts";
import { removeInvisibleCharacters } from "./removeInvisibleCharacters.ts";

const PROFANE_WORD = new RegExp(`^(?:${profanityPatterns.join("|")})$`, "u");

const cyrillicByLatinHomoglyph: Record<string, string> = {
  a: "а",
  c: "с",
  e: "е",
  i: "і",
  k: "к",
  o: "о",
  p: "р",
  x: "х",
  y: "у",
};

function normalizeWord(word: string): string {
  const collapsedWord = word.replace(/(.)\1{2,}/gu, "$1").replaceAll("ё", "е");
  return /\p{Script=Cyrillic}/u.test(word)
    ? collapsedWord.replace(/[a-z]/g, (letter) => cyrillicByLatinHomoglyph[letter] ?? letter)
    : collapsedWord;
}

/** Finds obscenities and slurs in Kazakh, Russian and English. */
export function containsProfanity(text: string): boolean {
  const normalizedText = removeInvisibleCharacters(text).normalize("NFKC").toLowerCase();
  const wordMatches = normalizedText.match(/\p{Letter}+/gu) ?? [];
  return wordMatches.some((word) => PROFANE_WORD.test(normalizeWord(word)));
}
