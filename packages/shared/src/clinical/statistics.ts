const TOLERANCE = 1e-9;

/** `>=` for thresholds: in floating point, 1.2 - 0.9 falls just short of 0.3. */
export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - TOLERANCE;
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  const middle = (values.length - 1) / 2;
  const sorted = [...values].sort((one, other) => one - other);
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export function sampleDeviation(values: readonly number[]): number {
  const centre = mean(values);
  const squares = values.reduce((sum, value) => sum + (value - centre) ** 2, 0);
  return Math.sqrt(squares / (values.length - 1));
}
