/** Returns the middle value, the mean of the two middle values, or NaN if `values` is empty. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lowerValue = sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
  const upperValue = sortedValues[Math.floor(values.length / 2)] ?? NaN;
  return (lowerValue + upperValue) / 2;
}
