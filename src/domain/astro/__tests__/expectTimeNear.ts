/** Asserts that `actualTime` exists and is within `toleranceS` seconds of `expectedTime`. */
export function expectTimeNear(
  actualTime: number | null | undefined,
  expectedTime: string | Date | undefined,
  toleranceS = 15,
): void {
  const errorMs = (actualTime ?? NaN) - new Date(expectedTime ?? NaN).getTime();
  expect(Math.abs(errorMs) / 1000).toBeLessThanOrEqual(toleranceS);
}
