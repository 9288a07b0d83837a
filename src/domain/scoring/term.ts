import type { FactorKey, FactorRawValues } from '../../types/score';

/** A factor before a species' curve or weight scales its points and before they are rounded. */
export interface Term<Key extends FactorKey> {
  points: number;
  raw: FactorRawValues[Key];
}

/** Returns 0 where `Math.round` returns -0, which a number formatter prints with a sign. */
export function roundPoints(points: number): number {
  return Math.round(points) || 0;
}
