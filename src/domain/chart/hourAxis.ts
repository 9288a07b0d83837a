import type { TimeRange } from '../../types/time';
import { MS_PER_HOUR } from '../../utils/calendar';
import { interpolateClamped } from '../../utils/math';
import { formatClockTime } from '../format/formatTime';

/** At a font scale of 1. It separates the labels 00 and 03 of a 23-hour date, which are 2 h apart. */
const MIN_WIDTH_FOR_3_HOUR_TICKS = 210;

/** A horizontal axis from 0 to `width` that spans `range`. */
export interface TimeAxis {
  range: TimeRange;
  width: number;
}

interface HourTick {
  time: number;
  label: string;
}

/** Clamps a `timestamp` outside `range` to the ends of the axis. */
export function convertTimeToX(
  timestamp: number,
  { range, width }: TimeAxis,
): number {
  return interpolateClamped(timestamp, [range.start, range.end], [0, width]);
}

/** Returns the two digits of the local hour, such as "06". */
export function formatHourLabel(timeZone: string, timestamp: number): string {
  return formatClockTime(timeZone, timestamp).slice(0, 'HH'.length);
}

/** Returns the hours between two labels, so that they do not overlap on an axis of `axisWidth`. */
export function getTickStepHours(axisWidth: number, fontScale: number): number {
  return axisWidth >= MIN_WIDTH_FOR_3_HOUR_TICKS * fontScale ? 3 : 6;
}

/** Returns the hours of a date's `range` whose local hour is a multiple of `stepHours`. */
export function listHourTicks(
  timeZone: string,
  range: TimeRange,
  stepHours: number,
): HourTick[] {
  const hourCount = Math.ceil((range.end - range.start) / MS_PER_HOUR);
  return Array.from({ length: hourCount }, (_, index) => {
    const time = range.start + index * MS_PER_HOUR;
    return { time, label: formatHourLabel(timeZone, time) };
  }).filter(tick => Number(tick.label) % stepHours === 0);
}
