import type { TimeRange } from '../types/time';
import { formatIsoDate, MS_PER_DAY, MS_PER_MINUTE } from './calendar';

const MAX_CACHED_OFFSET_COUNT = 256;

const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const offsetsByZoneAndDay = new Map<string, number>();

/** Constructing a formatter is slow on Hermes, so each zone has one. Throws for an unknown zone. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Parses the formatted digits, because `formatToParts` mislabels its parts on iOS. */
function readUtcOffsetMinutes(timeZone: string, timestamp: number): number {
  const digits = getFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour, minute] = digits.map(Number);
  const wallClock = Date.UTC(year, month - 1, day, hour, minute);
  return wallClock / MS_PER_MINUTE - Math.floor(timestamp / MS_PER_MINUTE);
}

/** Returns the offset at the start of a UTC day, which `dayIndex` counts from the epoch. */
function getOffsetAtDayStart(timeZone: string, dayIndex: number): number {
  const key = `${timeZone} ${dayIndex}`;
  let offset = offsetsByZoneAndDay.get(key);
  if (offset === undefined) {
    if (offsetsByZoneAndDay.size >= MAX_CACHED_OFFSET_COUNT) {
      offsetsByZoneAndDay.clear();
    }
    offset = readUtcOffsetMinutes(timeZone, dayIndex * MS_PER_DAY);
    offsetsByZoneAndDay.set(key, offset);
  }
  return offset;
}

/** `Intl` is slow, so it formats `timestamp` itself only on a UTC day in which the offset changes. */
export function getUtcOffsetMinutes(
  timeZone: string,
  timestamp: number,
): number {
  const dayIndex = Math.floor(timestamp / MS_PER_DAY);
  const offset = getOffsetAtDayStart(timeZone, dayIndex);
  return offset === getOffsetAtDayStart(timeZone, dayIndex + 1)
    ? offset
    : readUtcOffsetMinutes(timeZone, timestamp);
}

/** Returns the timestamp whose UTC fields equal the wall clock of `timeZone` at `timestamp`. */
export function convertToWallClock(
  timeZone: string,
  timestamp: number,
): number {
  return timestamp + getUtcOffsetMinutes(timeZone, timestamp) * MS_PER_MINUTE;
}

export function getLocalDate(timeZone: string, timestamp: number): string {
  return formatIsoDate(convertToWallClock(timeZone, timestamp));
}

/** Returns the first instant at which the wall clock of `timeZone` is `wallClock` or later. */
function convertFromWallClock(timeZone: string, wallClock: number): number {
  const applyOffsetAt = (timestamp: number): number =>
    wallClock - getUtcOffsetMinutes(timeZone, timestamp) * MS_PER_MINUTE;
  const withPreviousOffset = applyOffsetAt(wallClock - MS_PER_DAY);
  const withNextOffset = applyOffsetAt(wallClock + MS_PER_DAY);
  const earlier = Math.min(withPreviousOffset, withNextOffset);
  const later = Math.max(withPreviousOffset, withNextOffset);
  return convertToWallClock(timeZone, earlier) >= wallClock ? earlier : later;
}

/** Returns the 23, 24 or 25 hours of the ISO `date` in `timeZone`. */
export function getDateRange(timeZone: string, date: string): TimeRange {
  const midnight = Date.parse(date);
  const dayIndex = midnight / MS_PER_DAY;
  const offset = getOffsetAtDayStart(timeZone, dayIndex - 1);
  // A date far from a clock change needs two `Intl` calls instead of five.
  if (offset === getOffsetAtDayStart(timeZone, dayIndex + 2)) {
    const start = midnight - offset * MS_PER_MINUTE;
    return { start, end: start + MS_PER_DAY };
  }
  return {
    start: convertFromWallClock(timeZone, midnight),
    end: convertFromWallClock(timeZone, midnight + MS_PER_DAY),
  };
}
