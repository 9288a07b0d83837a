import type { TimeRange } from '../../types/time';
import type { Translate } from '../../types/translate';
import { MS_PER_DAY } from '../../utils/calendar';
import { formatCountdown } from './formatCountdown';

/** Returns "Over", "Now · 58 min left" or "Starts in 3 h 2 min", and null from 24 h ahead. */
export function describeWindowTiming(
  t: Translate,
  { start, end }: TimeRange,
  now: number,
): string | null {
  if (now >= end) {
    return t('today.window.over');
  }
  if (now >= start) {
    return t('today.window.running', {
      duration: formatCountdown(t, now, end),
    });
  }
  if (start - now < MS_PER_DAY) {
    return t('today.window.upcoming', {
      duration: formatCountdown(t, now, start),
    });
  }
  return null;
}
