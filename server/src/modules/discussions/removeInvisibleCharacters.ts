/** Removes zero-width characters, which split a word for a filter but not for a reader. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, "");
}
