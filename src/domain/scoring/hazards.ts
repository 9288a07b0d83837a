import type { Hazard, SitWindow } from '../../types/score';
import type { WeatherValues } from '../../types/weather';
import { getWeatherCondition } from '../weather/weatherCondition';

const MIN_HAZARDOUS_GUST_KMH = 60;

const HAZARDS_BY_SEVERITY: readonly Hazard[] = ['thunderstorm', 'gusts', 'fog'];

function hasHazard(hour: WeatherValues, hazard: Hazard): boolean {
  if (hazard === 'gusts') {
    // The mean wind speed is a lower bound of a missing gust speed.
    return (hour.gustKmh ?? hour.windKmh) >= MIN_HAZARDOUS_GUST_KMH;
  }
  return getWeatherCondition(hour) === hazard;
}

/** Returns the hazards that occur in any of `hours`, the most severe first. */
export function listHazards(hours: readonly WeatherValues[]): Hazard[] {
  return HAZARDS_BY_SEVERITY.filter(hazard =>
    hours.some(hour => hasHazard(hour, hazard)),
  );
}

/** Fog limits the view but does not endanger a hunter in a high seat. */
export function isWindowSafe(window: SitWindow): boolean {
  return window.hazards.every(hazard => hazard === 'fog');
}
