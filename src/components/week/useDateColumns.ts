import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/format/formatDate';

export interface DateColumn {
  date: string;
  weekday: string;
  shortWeekday: string;
}

/** Formats the names of `dates` once for all rows of a grid. */
export function useDateColumns(dates: readonly string[]): DateColumn[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      dates.map(date => ({
        date,
        weekday: formatDate(t, date, 'weekday'),
        shortWeekday: formatDate(t, date, 'shortWeekday'),
      })),
    [dates, t],
  );
}
