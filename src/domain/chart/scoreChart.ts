import { getSpecies } from '../../data/species';
import type { DayForecast, HourlyWeather } from '../../types/score';
import type { ScoreId } from '../../types/species';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { interpolateClamped } from '../../utils/math';
import { isInRange } from '../../utils/timeRange';
import { listLegalNights } from '../scoring/legalNight';
import { listSitWindows } from '../scoring/listSitWindows';
import {
  convertToPoint,
  convertToSpan,
  convertToSpans,
  type PlotArea,
  type PlotBar,
  type PlotPoint,
  type PlotSpan,
} from './plotArea';
import { buildScoreCurve, type ScoreCurvePaths } from './scoreCurve';
import { listTimeGaps } from './timeGaps';

/** A bar is centred on its hour's point of the curve. */
const BAR_HALF_WIDTH_MS = 15 * MS_PER_MINUTE;
const BAR_HEIGHT_RANGE = [3, 32] as const;
const BAR_PRECIPITATION_RANGE_MM = [0, 4] as const;

/** All coordinates are relative to the top left corner of `area`. */
export interface ScoreChartGeometry {
  area: PlotArea;
  curve: ScoreCurvePaths;
  /** Where `curve` is visible: everywhere but in legal night. */
  curveSpans: PlotSpan[];
  /** One per entry of `DayScore.hours`. */
  hourPoints: PlotPoint[];
  /** Sunrise and sunset on the time axis, where they fall on this date. */
  sunEventPoints: PlotPoint[];
  windowSpans: PlotSpan[];
  legalNightSpans: PlotSpan[];
  precipitationBars: PlotBar[];
}

function buildPrecipitationBar(
  { time, precipMm }: HourlyWeather,
  area: PlotArea,
): PlotBar {
  const barRange = {
    start: time - BAR_HALF_WIDTH_MS,
    end: time + BAR_HALF_WIDTH_MS,
  };
  const height = interpolateClamped(
    precipMm,
    BAR_PRECIPITATION_RANGE_MM,
    BAR_HEIGHT_RANGE,
  );
  return { ...convertToSpan(barRange, area), y: area.height - height, height };
}

export function buildScoreChart(
  { range, astro, scores, legalNights, weatherHours }: DayForecast,
  scoreId: ScoreId,
  size: Pick<PlotArea, 'width' | 'height'>,
): ScoreChartGeometry {
  const area = { range, ...size };
  const { hours } = scores[scoreId];
  const hasLegalNight =
    scoreId !== 'general' && getSpecies(scoreId).hasLegalNight;
  const nights = hasLegalNight ? listLegalNights(legalNights) : [];
  return {
    area,
    curve: buildScoreCurve(hours, area),
    curveSpans: convertToSpans(listTimeGaps(nights, range), area),
    hourPoints: hours.map(hour => convertToPoint(hour.time, hour.score, area)),
    sunEventPoints: [astro.sunrise, astro.sunset]
      .filter(time => time !== null)
      .filter(time => isInRange(time, range))
      .map(time => convertToPoint(time, 0, area)),
    windowSpans: convertToSpans(listSitWindows(scores[scoreId]), area),
    legalNightSpans: convertToSpans(nights, area),
    precipitationBars: weatherHours
      .filter(hour => hour.precipMm > 0)
      .map(hour => buildPrecipitationBar(hour, area)),
  };
}
