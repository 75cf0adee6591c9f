/** Keeps three significant digits, since the sales chart's ticks step by 250 000 and the like. */
export function formatCompactNumber(value: number, locale: string): string {
  return value.toLocaleString(locale, { notation: "compact", maximumSignificantDigits: 3 });
}
