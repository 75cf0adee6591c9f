import { fontFamilies } from "./tokens.ts";

/** One letter of each `unicode-range` subset that English, Russian and Kazakh use. */
const SUBSET_SAMPLE_TEXT = "AЯӘ";

/**
 * The browser loads a subset on first use, and MUI does not measure a multiline input again after
 * that, so its height would be the fallback font's.
 */
export function preloadBodyFont(): void {
  document.fonts.load(`1em ${fontFamilies.body}`, SUBSET_SAMPLE_TEXT).catch(console.warn);
}
