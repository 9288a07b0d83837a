import type { Location } from '../../types/location';
import { listDates } from '../../utils/calendar';
import { isInRange } from '../../utils/timeRange';
import { getLocalDate } from '../../utils/timeZone';
import { computeAstroDay } from './computeAstroDay';

interface MoonVisibility {
  isUp: boolean;
  /** The next moonrise or moonset; null when there is none before the end of the next date. */
  until: number | null;
}

export function getMoonVisibility(
  location: Location,
  timestamp: number,
): MoonVisibility {
  const dates = listDates(getLocalDate(location.timeZone, timestamp), 2);
  const days = dates.map(date => computeAstroDay(location, date));
  const eventTimes = days.flatMap(({ moonUpRanges, range }) =>
    moonUpRanges
      .flatMap(({ start, end }) => [start, end])
      .filter(time => time > range.start && time < range.end),
  );
  return {
    isUp: days
      .flatMap(day => day.moonUpRanges)
      .some(range => isInRange(timestamp, range)),
    until: eventTimes.find(time => time > timestamp) ?? null,
  };
}
