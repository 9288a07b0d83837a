import type { ForecastCache } from '../../../src/types/weather';
import type { ScoreId } from '../../../src/types/species';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/utils/calendar';
import type { FakeDeviceState } from '../../fakes/createFakeDevice';
import {
  FLENSBURG,
  generateForecastCache,
  LONGEST_NAME,
  SAMPLE_NOW,
  SOLLING,
  TROMSO,
  type DeviceSetup,
} from '../../sampleData';
import type { Scenario, Scenarios } from './types';

const MISSING_HOUR_TIMES = [
  '2027-10-09T10:00:00.000Z',
  '2027-10-09T11:00:00.000Z',
];

/** Opens Detail from Today, then runs `runSteps`. */
function buildScenario(
  scoreId: ScoreId,
  setup?: DeviceSetup,
  runSteps?: Scenario['runSteps'],
): Scenario {
  return {
    setup,
    async runSteps(context) {
      await context.pressControl(context.t(`species.name.${scoreId}`));
      await runSteps?.(context);
    },
  };
}

function buildHourStepScenario(
  button: 'previousHour' | 'nextHour',
  stepCount: number,
): Scenario {
  return buildScenario('roe', {}, async ({ t, pressControl }) => {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await pressControl(t(`detail.chart.${button}`));
    }
  });
}

/** Returns to an open Detail on a date that the cached forecast does not cover. */
function buildUncoveredDateScenario(
  weatherMode: FakeDeviceState['weatherMode'],
): Scenario {
  return buildScenario('roe', {}, ({ device }) => {
    device.updateState({ now: SAMPLE_NOW + 3 * MS_PER_DAY, weatherMode });
    return device.appOpens.emit();
  });
}

function generateForecastWithGap(): ForecastCache {
  const forecast = generateForecastCache(SOLLING, SAMPLE_NOW);
  return {
    ...forecast,
    hours: forecast.hours.filter(
      ({ time }) => !MISSING_HOUR_TIMES.includes(time),
    ),
  };
}

export const scenarios: Scenarios = {
  'detail-general': buildScenario('general'),
  'detail-general-legal-night-note': buildScenario('general', {
    settings: { nightOffsetMin: 0 },
  }),
  'detail-roe': buildScenario('roe'),
  'detail-rain': buildScenario('roe', {
    now: Date.parse('2027-10-24T15:48+02:00'),
  }),
  'detail-legal-night': buildHourStepScenario('previousHour', 19),
  'detail-legal-night-start': buildHourStepScenario('nextHour', 1),
  'detail-limit': buildScenario('red', { settings: { units: 'ms' } }),
  'detail-boar': buildScenario('boar'),
  'detail-bright-moonlight': buildScenario('fox', {
    now: Date.parse('2027-01-18T15:00+01:00'),
    weatherOverrides: { cloud_cover: 0 },
  }),
  'detail-running-night': buildScenario('badger', {
    now: Date.parse('2027-10-16T02:30+02:00'),
  }),
  'detail-hazards': buildScenario('raccoon', {
    weatherOverrides: { weather_code: 95, wind_gusts_10m: 72 },
  }),
  'detail-no-window': buildScenario('fox', {
    now: Date.parse('2027-10-08T10:00+02:00'),
    weatherOverrides: { wind_speed_10m: 48, precipitation: 3.2 },
  }),
  'detail-future-date': buildScenario(
    'general',
    { isPremium: true },
    async ({ device, t, pressControl }) => {
      await device.alertPresses.emit({
        locationId: SOLLING.id,
        date: '2027-10-12',
      });
      await pressControl(t('species.name.hare'));
    },
  ),
  'detail-23-hours': buildScenario('roe', {
    now: Date.parse('2027-03-28T12:00+02:00'),
  }),
  'detail-25-hours': buildScenario('fallow', {
    now: Date.parse('2027-10-31T12:00+01:00'),
  }),
  'detail-missing-hours': buildScenario('general', {
    forecasts: [generateForecastWithGap()],
  }),
  'detail-flensburg-june': buildScenario('roe', {
    locations: [FLENSBURG],
    now: Date.parse('2027-06-21T15:48+02:00'),
  }),
  'detail-polar-day': buildScenario('roe', {
    locations: [TROMSO],
    now: Date.parse('2027-06-21T15:48+02:00'),
  }),
  'detail-polar-night': buildScenario('fox', {
    locations: [TROMSO],
    now: Date.parse('2027-12-21T11:30+01:00'),
  }),
  'detail-polar-night-without-twilight': buildScenario('boar', {
    locations: [{ ...TROMSO, name: 'Ny-Ålesund', lat: 78.92, lon: 11.93 }],
    now: Date.parse('2027-12-18T23:50+01:00'),
  }),
  'detail-short-daylight': buildScenario('fox', {
    locations: [TROMSO],
    now: Date.parse('2027-11-24T09:30+01:00'),
  }),
  'detail-stale': buildScenario('roe', {
    locations: [{ ...SOLLING, name: LONGEST_NAME }],
    forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW - 2 * MS_PER_HOUR)],
    weatherMode: 'offline',
  }),
  'detail-loading': buildUncoveredDateScenario('timeout'),
  'detail-no-weather': buildUncoveredDateScenario('offline'),
};
