/** Takes the lower of two neighbours rather than interpolating, because values may be Infinity. NaN if empty. */
export function getQuantile(values: number[], fraction: number): number {
  const index = Math.floor(fraction * (values.length - 1));
  return Float64Array.from(values).sort()[index] ?? NaN;
}

export function getLowerMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}
