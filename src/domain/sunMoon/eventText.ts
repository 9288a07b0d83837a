import type { TimeRange } from '../../types/time';
import type { Translate } from '../../types/translate';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { getUtcOffsetMinutes } from '../../utils/timeZone';
import { formatClockTime } from '../format/formatTime';

/** A time, a time with a note on its date, or only a note that says why the event is missing. */
export interface EventText {
  time?: string;
  note?: string;
}

/** Applies the rounding of `formatClockTime`, which shows 23:59:30 as 00:00 of the next day. */
function getAdjacentDay(
  timestamp: number,
  dateRange: TimeRange,
): 'previousDay' | 'nextDay' | undefined {
  const shiftedTime = timestamp + MS_PER_MINUTE / 2;
  if (shiftedTime < dateRange.start) {
    return 'previousDay';
  }
  return shiftedTime >= dateRange.end ? 'nextDay' : undefined;
}

export function formatEventTime(
  t: Translate,
  timeZone: string,
  timestamp: number,
  dateRange: TimeRange,
): EventText {
  const adjacentDay = getAdjacentDay(timestamp, dateRange);
  return {
    time: formatClockTime(timeZone, timestamp),
    note: adjacentDay && t(`sunMoon.${adjacentDay}`),
  };
}

/** Returns the screen-reader text of an event, such as "Nautical dusk: 00:22 next day". */
export function formatEventLabel(
  name: string,
  { time, note }: EventText,
): string {
  return `${name}: ${[time, note].filter(Boolean).join(' ')}`;
}

/** Returns a note for a solunar `period` that spans a clock change or reaches outside `dateRange`. */
export function formatPeriodNote(
  t: Translate,
  timeZone: string,
  period: TimeRange,
  dateRange: TimeRange,
): string | undefined {
  if (
    getUtcOffsetMinutes(timeZone, period.start) !==
    getUtcOffsetMinutes(timeZone, period.end)
  ) {
    return t('sunMoon.solunar.clockChange');
  }
  const adjacentDay =
    getAdjacentDay(period.start, dateRange) ??
    getAdjacentDay(period.end, dateRange);
  return adjacentDay && t(`sunMoon.solunar.${adjacentDay}`);
}
