import type { AdjacentAstroDays } from '../../types/astro';
import type { Translate } from '../../types/translate';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { formatDuration } from '../format/formatTime';
import { getSunEventTime } from './sunRows';

const EVENTS_IN_ORDER = [
  { level: 'civil', kind: 'dawn' },
  { level: 'horizon', kind: 'dawn' },
  { level: 'horizon', kind: 'dusk' },
  { level: 'civil', kind: 'dusk' },
] as const;

/** A shorter duration would be shown as "0 min". */
const MIN_COUNTDOWN_MS = MS_PER_MINUTE / 2;

/** Returns a text such as "Sunset in 2 h 54 min", or null when `days` have no event after `now`. */
export function formatSunCountdown(
  t: Translate,
  { previous, current, next }: AdjacentAstroDays,
  now: number,
): string | null {
  for (const day of [previous, current, next]) {
    for (const { level, kind } of EVENTS_IN_ORDER) {
      const timestamp = getSunEventTime(day, level, kind);
      if (timestamp !== null && timestamp - now >= MIN_COUNTDOWN_MS) {
        return t('sunMoon.countdown', {
          event: t(`sunMoon.row.${level}.${kind}`),
          duration: formatDuration(t, timestamp - now),
        });
      }
    }
  }
  return null;
}
