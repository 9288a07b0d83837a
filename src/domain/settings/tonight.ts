import type { AdjacentAstroDays } from '../../types/astro';
import type { TimeRange } from '../../types/time';
import { getLegalNights } from '../scoring/legalNight';

export type Tonight = TimeRange | 'noSunTime' | 'tooShort';

/** Returns the first legal night of the date that has not ended at `now`, or why there is none. */
export function getLegalNightTonight(
  days: AdjacentAstroDays,
  nightOffsetMin: number,
  now: number,
): Tonight {
  const { morning, evening } = getLegalNights(days, nightOffsetMin);
  if (morning && now < morning.end) {
    return morning;
  }
  if (days.current.sunset === null || days.next.sunrise === null) {
    return 'noSunTime';
  }
  return evening ?? 'tooShort';
}
