import { MAX_LOCATION_COUNT } from '../../../src/domain/locations/limits';
import { MS_PER_HOUR } from '../../../src/utils/calendar';
import { generateLocations } from '../../generateLocations';
import {
  ELBE,
  generateForecastCache,
  HARZ,
  LONGEST_NAME,
  SAMPLE_NOW,
  SOLLING,
  TROMSO,
  type DeviceSetup,
} from '../../sampleData';
import type { Scenario, Scenarios } from './types';

const STALE_FETCH_TIME = SAMPLE_NOW - 2 * MS_PER_HOUR;

function buildScenario(
  view: 'days' | 'compare',
  setup?: DeviceSetup,
): Scenario {
  return {
    setup: { isPremium: true, locations: [SOLLING, HARZ, ELBE], ...setup },
    async runSteps({ pressControl, t }) {
      await pressControl(t('common.screen.week'));
      await pressControl(t(`week.view.${view}`));
    },
  };
}

export const scenarios: Scenarios = {
  'week-locked': {
    async runSteps({ pressControl, t }) {
      await pressControl(t('common.screen.week'));
      await pressControl(t('common.close'));
    },
  },
  'week-days': buildScenario('days'),
  'week-best-on-future-date': buildScenario('days', {
    now: Date.parse('2027-10-27T22:00+02:00'),
  }),
  'week-loading': buildScenario('days', { weatherMode: 'timeout' }),
  'week-offline': buildScenario('days', {
    weatherMode: 'offline',
    forecasts: [generateForecastCache(SOLLING, STALE_FETCH_TIME, 2)],
  }),
  'week-no-weather': buildScenario('days', { weatherMode: 'offline' }),
  'week-no-safe-window': buildScenario('days', {
    weatherOverrides: { wind_speed_10m: 38, wind_gusts_10m: 72 },
  }),
  'week-fog-and-legal-night': buildScenario('days', {
    weatherOverrides: { weather_code: 45 },
    settings: { nightOffsetMin: 0 },
  }),
  'week-polar-night': buildScenario('days', {
    locations: [TROMSO],
    now: Date.parse('2027-12-18T12:00+01:00'),
  }),
  'week-compare': buildScenario('compare'),
  'week-compare-one-location': buildScenario('compare', {
    locations: [{ ...SOLLING, name: LONGEST_NAME }],
  }),
  'week-compare-loading': buildScenario('compare', { weatherMode: 'timeout' }),
  'week-compare-offline': buildScenario('compare', {
    weatherMode: 'offline',
    forecasts: [
      generateForecastCache(SOLLING, STALE_FETCH_TIME),
      generateForecastCache(HARZ, STALE_FETCH_TIME, 4),
    ],
  }),
  'week-compare-20-locations': buildScenario('compare', {
    locations: generateLocations(MAX_LOCATION_COUNT),
  }),
};
