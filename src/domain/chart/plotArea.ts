import type { TimeRange } from '../../types/time';
import { interpolateClamped } from '../../utils/math';
import { doRangesOverlap } from '../../utils/timeRange';
import { convertTimeToX, type TimeAxis } from './hourAxis';

/** The rectangle that shows `range` from left to right and the scores 100 to 0 from top to bottom. */
export interface PlotArea extends TimeAxis {
  height: number;
}

export interface PlotPoint {
  x: number;
  y: number;
}

export interface PlotSpan {
  x: number;
  width: number;
}

export interface PlotBar extends PlotSpan {
  y: number;
  height: number;
}

export function convertScoreToY(score: number, height: number): number {
  return interpolateClamped(score, [0, 100], [height, 0]);
}

export function convertToPoint(
  time: number,
  score: number,
  area: PlotArea,
): PlotPoint {
  return {
    x: convertTimeToX(time, area),
    y: convertScoreToY(score, area.height),
  };
}

export function convertToSpan(
  { start, end }: TimeRange,
  axis: TimeAxis,
): PlotSpan {
  const x = convertTimeToX(start, axis);
  return { x, width: convertTimeToX(end, axis) - x };
}

/** Returns the visible part of each of `ranges` that overlaps `axis.range`. */
export function convertToSpans(
  ranges: readonly TimeRange[],
  axis: TimeAxis,
): PlotSpan[] {
  return ranges
    .filter(range => doRangesOverlap(range, axis.range))
    .map(range => convertToSpan(range, axis));
}
