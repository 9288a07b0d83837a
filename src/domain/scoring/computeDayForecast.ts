import type { Location } from '../../types/location';
import type { DayForecast, DayScore } from '../../types/score';
import { SCORE_IDS, type ScoreId } from '../../types/species';
import type { ForecastCache } from '../../types/weather';
import { computeMean } from '../../utils/math';
import { isDateCovered } from '../weather/forecastCache';
import { getActivityModel } from './activityModel';
import {
  createScoringContext,
  listHourConditions,
  listSlotConditions,
} from './conditions';
import { computeScoreHour } from './hourlyScore';
import { getLegalNights, listLegalNights } from './legalNight';
import { getSitRanges } from './sitRanges';
import { findSitWindow } from './sitWindow';

const TOP_HOUR_COUNT = 3;

interface DayForecastInput {
  location: Location;
  /** ISO date in the zone of `location`. */
  date: string;
  forecast: ForecastCache;
  nightOffsetMin: number;
}

/** Returns the nine scores of a date, or null when `forecast` does not cover it. */
export function computeDayForecast({
  location,
  date,
  forecast,
  nightOffsetMin,
}: DayForecastInput): DayForecast | null {
  if (!isDateCovered(forecast, location.timeZone, date)) {
    return null;
  }

  const context = createScoringContext(location, date, forecast);
  const hourConditions = listHourConditions(context);
  const legalNights = getLegalNights(context.days, nightOffsetMin);
  const nightRanges = listLegalNights(legalNights);
  const sitRanges = getSitRanges(context.days);
  const morningSlots = sitRanges
    ? listSlotConditions(context, sitRanges.morning)
    : [];
  const eveningSlots = sitRanges
    ? listSlotConditions(context, sitRanges.evening)
    : [];

  function computeDayScore(speciesId: ScoreId): DayScore {
    const model = getActivityModel(speciesId, date, location.lat);
    const nights = model.hasLegalNight ? nightRanges : [];
    const hours = hourConditions.map(conditions =>
      computeScoreHour(conditions, model, nights),
    );
    const topHours = [...hours]
      .sort((first, second) => second.unclampedScore - first.unclampedScore)
      .slice(0, TOP_HOUR_COUNT);
    return {
      locationId: location.id,
      date,
      speciesId,
      score: Math.round(computeMean(topHours.map(hour => hour.score))),
      unclampedScore: computeMean(topHours.map(hour => hour.unclampedScore)),
      morningWindow: findSitWindow('morning', morningSlots, model, legalNights),
      eveningWindow: findSitWindow('evening', eveningSlots, model, legalNights),
      hours,
    };
  }

  return {
    locationId: location.id,
    date,
    range: context.days.current.range,
    astro: context.days.current,
    legalNights,
    weatherHours: hourConditions.map(({ weather }) => weather.hour),
    allWeatherHours: context.weatherHours,
    scores: Object.fromEntries(
      SCORE_IDS.map(id => [id, computeDayScore(id)]),
    ) as Record<ScoreId, DayScore>,
  };
}
