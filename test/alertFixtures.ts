import type { WeatherSample } from '../dev/fakes/generateWeatherSample';
import type { DeviceSetup } from '../dev/sampleData';
import type { SentAlert } from '../src/types/alert';

/** With the constant weather below, each km/h above 10 lowers Saturday's general score of 89 by 1. */
function getWindKmhForScore(score: number): number {
  return 10 + (89 - score);
}

/** Returns constant weather whose general score at Solling North on 9 October 2027 is `score` (59 to 89). */
export function buildWeatherForScore(score: number): WeatherSample {
  return {
    temperature_2m: 10,
    precipitation: 0,
    wind_speed_10m: getWindKmhForScore(score),
    wind_direction_10m: 270,
    wind_gusts_10m: 40,
    pressure_msl: 1017,
    cloud_cover: 0,
    weather_code: 0,
  };
}

/** Returns a device with alerts on, the permission granted and a general score of 80. */
export function buildAlertSetup(overrides: DeviceSetup = {}): DeviceSetup {
  return {
    notificationPermission: 'granted',
    weatherOverrides: buildWeatherForScore(80),
    ...overrides,
    settings: { notifyEnabled: true, ...overrides.settings },
  };
}

/** Returns the record of a same-day alert, sent at 06:00 UTC on `date`. */
export function buildSentAlert(
  date: string,
  overrides: Partial<SentAlert> = {},
): SentAlert {
  return {
    locationId: 'solling',
    date,
    speciesId: 'general',
    score: 80,
    sentAt: `${date}T06:00:00.000Z`,
    ...overrides,
  };
}
