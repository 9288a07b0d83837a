import type { AstroDay } from '../../types/astro';
import type { Translate } from '../../types/translate';
import { getLocalDate } from '../../utils/timeZone';
import { findNextFullOrNewMoon } from '../astro/moonPhase';
import { formatDate } from '../format/formatDate';
import { formatPercent } from '../format/formatNumber';
import { formatEventTime, type EventText } from './eventText';

const MOON_EVENTS = ['moonrise', 'moonset'] as const;

interface MoonEventText extends EventText {
  name: string;
}

/** Returns "68 % lit · full on Fri 15 Oct". A date with a full or new moon names the following one. */
export function formatMoonSummary(
  t: Translate,
  timeZone: string,
  day: AstroDay,
): string {
  const { name, time } = findNextFullOrNewMoon(day.range.end);
  return t(`sunMoon.moon.summary.${name}`, {
    percent: formatPercent(t, day.illumination),
    date: formatDate(t, getLocalDate(timeZone, time), 'weekdayDayMonth'),
  });
}

/** Returns the moonrise and moonset that occur on `day`, in chronological order. */
export function listMoonEventTexts(
  t: Translate,
  timeZone: string,
  day: AstroDay,
): MoonEventText[] {
  return MOON_EVENTS.flatMap(event => {
    const timestamp = day[event];
    return timestamp === null ? [] : [{ event, timestamp }];
  })
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ event, timestamp }) => ({
      name: t(`sunMoon.moon.${event}`),
      ...formatEventTime(t, timeZone, timestamp, day.range),
    }));
}

/** Returns null for a date that has both a moonrise and a moonset. */
export function formatMissingMoonEvents(
  t: Translate,
  { moonrise, moonset, moonUpRanges }: AstroDay,
): string | null {
  if (moonrise === null && moonset === null) {
    return moonUpRanges.length > 0
      ? t('sunMoon.moon.upAllDay')
      : t('sunMoon.moon.downAllDay');
  }
  if (moonrise === null) {
    return t('sunMoon.moon.noMoonrise');
  }
  return moonset === null ? t('sunMoon.moon.noMoonset') : null;
}
