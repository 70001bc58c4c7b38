/** Returns the item at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.round(fraction * (values.length - 1))] ?? 0;
}
