/** Returns the lower median, which is always one of `values`, or undefined for an empty array. */
export function getMedian(values: number[]): number | undefined {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}
