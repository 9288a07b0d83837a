import type { TimeRange } from '../../types/time';
import type { Translate } from '../../types/translate';
import { formatIsoDateTime, MS_PER_MINUTE } from '../../utils/calendar';
import { convertToWallClock, getLocalDate } from '../../utils/timeZone';
import { formatDate } from './formatDate';

/** Returns HH:MM in `timeZone`, rounded to the nearest minute as almanacs do. */
export function formatClockTime(timeZone: string, timestamp: number): string {
  const rounded = Math.round(timestamp / MS_PER_MINUTE) * MS_PER_MINUTE;
  return formatIsoDateTime(convertToWallClock(timeZone, rounded)).slice(11, 16);
}

export function formatTimeRange(timeZone: string, range: TimeRange): string {
  return `${formatClockTime(timeZone, range.start)}–${formatClockTime(timeZone, range.end)}`;
}

/** Returns "58 min", "3 h" or "3 h 2 min". */
export function formatDuration(t: Translate, durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('format.minutes', { minutes });
  }
  return minutes === 0
    ? t('format.hours', { hours })
    : t('format.hoursAndMinutes', { hours, minutes });
}

/** Returns HH:MM of the ISO datetime `fetchedAt`, after its weekday unless its local date is `today`. */
export function formatFetchTime(
  t: Translate,
  timeZone: string,
  fetchedAt: string,
  today: string,
): string {
  const timestamp =
    Math.floor(Date.parse(fetchedAt) / MS_PER_MINUTE) * MS_PER_MINUTE;
  const date = getLocalDate(timeZone, timestamp);
  const time = formatClockTime(timeZone, timestamp);
  return date === today
    ? time
    : `${formatDate(t, date, 'shortWeekday')} ${time}`;
}
