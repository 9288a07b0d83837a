import { area as createArea, curveMonotoneX } from 'd3-shape';
import type { ScoreHour } from '../../types/score';
import { MS_PER_HOUR } from '../../utils/calendar';
import { convertToPoint, type PlotArea, type PlotPoint } from './plotArea';

/** SVG path data with one subpath per run of consecutive hours. */
export interface ScoreCurvePaths {
  linePath: string;
  areaPath: string;
}

/** Ends a subpath: the generators skip a point without coordinates. */
const GAP: PlotPoint = { x: NaN, y: NaN };

/** Keeps the curve from sloping to 0 before legal night starts. The chart clips it at that minute. */
function getScoreWithoutLegalNight({ score, factors }: ScoreHour): number {
  const legalNight = factors.find(factor => factor.key === 'legalNight');
  return score - (legalNight?.points ?? 0);
}

/** The last hour of a run keeps its score until the hour ends. */
function listCurvePoints(
  hours: readonly ScoreHour[],
  area: PlotArea,
): PlotPoint[] {
  return hours.flatMap((hour, index) => {
    const score = getScoreWithoutLegalNight(hour);
    const end = hour.time + MS_PER_HOUR;
    const startPoint = convertToPoint(hour.time, score, area);
    return hours[index + 1]?.time === end
      ? [startPoint]
      : [startPoint, convertToPoint(end, score, area), GAP];
  });
}

/** Interpolates monotonically, so the curve stays between the scores of two adjacent hours. */
export function buildScoreCurve(
  hours: readonly ScoreHour[],
  area: PlotArea,
): ScoreCurvePaths {
  const points = listCurvePoints(hours, area);
  const generateArea = createArea<PlotPoint>()
    .x(point => point.x)
    .y0(area.height)
    .y1(point => point.y)
    .defined(point => point !== GAP)
    .curve(curveMonotoneX);
  const generateLine = generateArea.lineY1();
  return {
    linePath: generateLine(points) ?? '',
    areaPath: generateArea(points) ?? '',
  };
}
