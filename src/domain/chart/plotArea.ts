import type { TimeRange } from '../../types/time';
import { interpolateClamped } from '../../utils/math';
import { doRangesOverlap } from '../../utils/timeRange';
import { convertTimeToX } from './hourAxis';

/** The rectangle that shows `range` from left to right and the scores 100 to 0 from top to bottom. */
export interface PlotArea {
  range: TimeRange;
  width: number;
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

export function convertScoreToY(score: number, height: number): number {
  return interpolateClamped(score, [0, 100], [height, 0]);
}

export function convertToPoint(
  time: number,
  score: number,
  area: PlotArea,
): PlotPoint {
  return {
    x: convertTimeToX(time, area.range, area.width),
    y: convertScoreToY(score, area.height),
  };
}

export function convertToSpan(
  { start, end }: TimeRange,
  area: PlotArea,
): PlotSpan {
  const x = convertTimeToX(start, area.range, area.width);
  return { x, width: convertTimeToX(end, area.range, area.width) - x };
}

/** Returns the visible part of each of `ranges` that overlaps `area.range`. */
export function convertToSpans(
  ranges: readonly TimeRange[],
  area: PlotArea,
): PlotSpan[] {
  return ranges
    .filter(range => doRangesOverlap(range, area.range))
    .map(range => convertToSpan(range, area));
}
