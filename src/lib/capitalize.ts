/** Russian and Kazakh month and weekday names are lower-case, also where they start a label. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
