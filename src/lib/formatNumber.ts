const NO_BREAK_SPACE = "\u00A0";

/** "12 500" in every language; Intl would print "12,500" in English. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** "12 500 ₸" */
export function formatKzt(amountKzt: number): string {
  return `${formatNumber(amountKzt)}${NO_BREAK_SPACE}₸`;
}
