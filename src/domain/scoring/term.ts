import type { FactorKey, FactorRawValues } from '../../types/score';

/** A factor before a species' curve or weight scales its points and before they are rounded. */
export interface Term<Key extends FactorKey> {
  points: number;
  raw: FactorRawValues[Key];
}
