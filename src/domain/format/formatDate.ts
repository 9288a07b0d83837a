import type { Translate } from '../../types/translate';
import { addDays } from '../../utils/calendar';

type NameList = 'weekdays' | 'shortWeekdays' | 'shortMonths';

export type DateStyle =
  | 'weekday'
  | 'shortWeekday'
  | 'weekdayDay'
  | 'dayMonth'
  | 'weekdayDayMonth'
  | 'dayMonthYear';

function getName(t: Translate, list: NameList, index: number): string {
  return t(`format.${list}`).split(' ')[index] ?? '';
}

/** Formats an ISO date from translated names, so that every JavaScript engine gives the same text. */
export function formatDate(
  t: Translate,
  date: string,
  style: DateStyle,
): string {
  const utcMidnight = new Date(date);
  return t(`format.date.${style}`, {
    weekday: getName(t, 'weekdays', utcMidnight.getUTCDay()),
    shortWeekday: getName(t, 'shortWeekdays', utcMidnight.getUTCDay()),
    day: utcMidnight.getUTCDate(),
    month: getName(t, 'shortMonths', utcMidnight.getUTCMonth()),
    year: utcMidnight.getUTCFullYear(),
  });
}

/** Returns "Today · Sat 9 Oct", "Tomorrow · Sun 10 Oct" or "Monday · 11 Oct". */
export function formatRelativeDate(
  t: Translate,
  date: string,
  today: string,
): string {
  if (date === today) {
    return `${t('common.today')} · ${formatDate(t, date, 'weekdayDayMonth')}`;
  }
  if (date === addDays(today, 1)) {
    return `${t('common.tomorrow')} · ${formatDate(t, date, 'weekdayDayMonth')}`;
  }
  return `${formatDate(t, date, 'weekday')} · ${formatDate(t, date, 'dayMonth')}`;
}
