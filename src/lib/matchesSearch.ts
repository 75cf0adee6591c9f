/** Viewers often type Kazakh names on a Russian keyboard. */
const LETTER_SUBSTITUTES: Record<string, string> = {
  ә: "а",
  ғ: "г",
  қ: "к",
  ң: "н",
  ө: "о",
  ұ: "у",
  ү: "у",
  һ: "х",
  і: "и",
  ё: "е",
};

/** Whether `text` contains every word of `searchText`, ignoring case and Kazakh-only letters. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

function normalizeText(text: string): string {
  return Array.from(text.toLowerCase(), (letter) => LETTER_SUBSTITUTES[letter] ?? letter).join("");
}
