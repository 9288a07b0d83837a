import type { Translate } from '../../types/translate';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { formatDuration } from '../format/formatTime';

/** Formats the duration from `now`, rounded down to the minute, to `time`. The minimum is "1 min". */
export function formatCountdown(
  t: Translate,
  now: number,
  time: number,
): string {
  const minuteStart = now - (now % MS_PER_MINUTE);
  return formatDuration(t, Math.max(time - minuteStart, MS_PER_MINUTE));
}
