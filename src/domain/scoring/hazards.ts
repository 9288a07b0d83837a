import type { Hazard, SitWindow } from '../../types/score';
import type { WeatherValues } from '../../types/weather';

const MIN_HAZARDOUS_GUST_KMH = 60;

// WMO weather interpretation codes
const MIN_THUNDERSTORM_CODE = 95;
const FOG_CODES = [45, 48];

const HAZARDS_BY_SEVERITY: readonly Hazard[] = ['thunderstorm', 'gusts', 'fog'];

function hasHazard(
  { weatherCode, gustKmh, windKmh }: WeatherValues,
  hazard: Hazard,
): boolean {
  switch (hazard) {
    case 'thunderstorm':
      return weatherCode !== null && weatherCode >= MIN_THUNDERSTORM_CODE;
    case 'gusts':
      // The mean wind speed is a lower bound of a missing gust speed.
      return (gustKmh ?? windKmh) >= MIN_HAZARDOUS_GUST_KMH;
    case 'fog':
      return weatherCode !== null && FOG_CODES.includes(weatherCode);
  }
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
