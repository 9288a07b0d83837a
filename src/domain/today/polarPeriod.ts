import type { AstroDay } from '../../types/astro';

export type PolarPeriod = 'polarDay' | 'polarNight';

/** Returns null for a date that has both a sunrise and a sunset. */
export function getPolarPeriod({
  missingSunEventReasons,
}: AstroDay): PolarPeriod | null {
  if (missingSunEventReasons.horizon === null) {
    return null;
  }
  return missingSunEventReasons.horizon === 'staysAbove'
    ? 'polarDay'
    : 'polarNight';
}
