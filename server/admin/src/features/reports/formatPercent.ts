/** Rounds down, so that only a full hall reads as 100%. */
export function formatPercent(part: number, whole: number): string {
  return `${whole > 0 ? Math.floor((100 * part) / whole) : 0}%`;
}
