export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the ISO datetime in UTC, the format of stored records. */
export function formatIsoDateTime(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Returns the ISO date of `timestamp` in UTC. */
export function formatIsoDate(timestamp: number): string {
  return formatIsoDateTime(timestamp).slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns `dayCount` consecutive ISO dates that start at `firstDate`. */
export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Returns the day of the year of the ISO `date`; 1 January is 1. */
export function getOrdinalDay(date: string): number {
  const yearStart = `${date.slice(0, 'YYYY'.length)}-01-01`;
  return (Date.parse(date) - Date.parse(yearStart)) / MS_PER_DAY + 1;
}
