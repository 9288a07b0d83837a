import { HARZ } from '../../../../dev/sampleData';
import { buildForecast, buildLocation } from '../../../../test/builders';
import { DEFAULT_SETTINGS } from '../../../data/defaults';
import type { Location } from '../../../types/location';
import type { Settings } from '../../../types/settings';
import type { WeatherHour } from '../../../types/weather';
import { computeAccess } from '../../access';
import { computeDayScores } from '../../scoring/computeDayForecast';
import type { AlertHistory } from '../alertHistory';
import {
  chooseAlertCandidate,
  type AlertCandidate,
} from '../chooseAlertCandidate';

// Each name gives the general score from 9 to 11 October 2027.
export const SCORE_80 = { windKmh: 18 };
export const SCORE_84 = { windKmh: 14 };
export const SCORE_63 = { windKmh: 35 };

interface InputOverrides extends Partial<AlertHistory> {
  premium?: boolean;
  locations?: Location[];
  settings?: Partial<Settings>;
  getWeather?: (location: Location, date: string) => Partial<WeatherHour>;
}

/** The default is a free user with alerts on, on Saturday at 05:00, with a general score of 80. */
export function chooseCandidate({
  premium = false,
  locations = [buildLocation(), HARZ],
  settings,
  getWeather = () => SCORE_80,
  ...history
}: InputOverrides = {}): AlertCandidate | null {
  return chooseAlertCandidate({
    access: computeAccess({ premium }, locations),
    settings: { ...DEFAULT_SETTINGS, notifyEnabled: true, ...settings },
    sentAlerts: [],
    now: Date.parse('2027-10-09T05:00+02:00'),
    deviceTimeZone: 'Europe/Berlin',
    getScores(location, date, scoreIds) {
      const getHourOverrides = () => getWeather(location, date);
      const forecast = buildForecast({ location, date, getHourOverrides });
      return computeDayScores(
        { location, date, forecast, nightOffsetMin: 90 },
        scoreIds,
      );
    },
    ...history,
  });
}
