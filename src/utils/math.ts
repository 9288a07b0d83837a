export const RADIANS_PER_DEGREE = Math.PI / 180;

type Interval = readonly [start: number, end: number];

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps `value` linearly from `domain` to `range`, and is constant outside `domain`. */
export function interpolateClamped(
  value: number,
  domain: Interval,
  range: Interval,
): number {
  const ratio = (value - domain[0]) / (domain[1] - domain[0]);
  return range[0] + clampValue(ratio, 0, 1) * (range[1] - range[0]);
}

/** Returns the parabola through three values at the positions -1, 0 and 1 (Meeus 3.3). */
export function createParabola(
  first: number,
  middle: number,
  last: number,
): (position: number) => number {
  const slope = (last - first) / 2;
  const curvature = (first + last) / 2 - middle;
  return position => middle + position * (slope + position * curvature);
}

/** Returns the remainder in [0, divisor), also for a negative `value`. */
export function computeModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}
