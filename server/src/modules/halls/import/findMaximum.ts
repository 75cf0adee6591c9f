/** Returns the first item with the highest score. */
export function findMaximum<T>(items: readonly T[], getScore: (item: T) => number): T | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
