import type { Location } from '../../types/location';
import type { DayScore, LegalNights } from '../../types/score';
import type { ScoreId } from '../../types/species';
import type { ForecastCache } from '../../types/weather';
import { computeMean } from '../../utils/math';
import { isDateCovered } from '../weather/forecastCache';
import { getActivityModel } from './activityModel';
import {
  createScoringContext,
  listHourConditions,
  listSlotConditions,
  type Conditions,
  type ScoringContext,
} from './conditions';
import { computeScoreHour } from './hourlyScore';
import { getLegalNights, listLegalNights } from './legalNight';
import { getSitRanges } from './sitRanges';
import { findSitWindow } from './sitWindow';

const TOP_HOUR_COUNT = 3;

export interface ScoringInput {
  location: Location;
  /** ISO date in the zone of `location`. */
  date: string;
  forecast: ForecastCache;
  nightOffsetMin: number;
}

/** The intermediate results that the scores of one location and date share. */
interface ScoringDay {
  location: Location;
  date: string;
  context: ScoringContext;
  legalNights: LegalNights;
  hourConditions: Conditions[];
  morningSlots: Conditions[];
  eveningSlots: Conditions[];
}

/** Returns null when `forecast` does not cover `date`. */
export function prepareScoringDay({
  location,
  date,
  forecast,
  nightOffsetMin,
}: ScoringInput): ScoringDay | null {
  if (!isDateCovered(forecast, location.timeZone, date)) {
    return null;
  }
  const context = createScoringContext(location, date, forecast);
  const sitRanges = getSitRanges(context.days);
  return {
    location,
    date,
    context,
    legalNights: getLegalNights(context.days, nightOffsetMin),
    hourConditions: listHourConditions(context),
    morningSlots: sitRanges
      ? listSlotConditions(context, sitRanges.morning)
      : [],
    eveningSlots: sitRanges
      ? listSlotConditions(context, sitRanges.evening)
      : [],
  };
}

export function computeDayScore(day: ScoringDay, speciesId: ScoreId): DayScore {
  const { location, date, legalNights, morningSlots, eveningSlots } = day;
  const model = getActivityModel(speciesId, date, location.lat);
  const nights = model.hasLegalNight ? listLegalNights(legalNights) : [];
  const hours = day.hourConditions.map(conditions =>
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
