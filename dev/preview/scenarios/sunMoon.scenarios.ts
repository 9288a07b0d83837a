import type { Location } from '../../../src/types/location';
import {
  ELBE,
  FLENSBURG,
  HARZ,
  LONGEST_NAME,
  SOLLING,
  TROMSO,
} from '../../sampleData';
import type { Scenario, ScenarioContext, Scenarios } from './types';

const OTAGO: Location = {
  ...SOLLING,
  name: 'Otago',
  lat: -45.03,
  lon: 169.2,
  timeZone: 'Pacific/Auckland',
};

function openSunMoon({ t, pressControl }: ScenarioContext): Promise<void> {
  return pressControl(t('common.screen.sunMoon'));
}

function buildScenario(location: Location, isoDateTime: string): Scenario {
  return {
    setup: { locations: [location], now: Date.parse(isoDateTime) },
    runSteps: openSunMoon,
  };
}

export const scenarios: Scenarios = {
  'sun-moon-premium': {
    setup: { isPremium: true, locations: [SOLLING, HARZ, ELBE] },
    runSteps: openSunMoon,
  },
  'sun-moon-tomorrow': {
    setup: { isPremium: true, locations: [{ ...SOLLING, name: LONGEST_NAME }] },
    async runSteps(context) {
      await openSunMoon(context);
      await context.pressControl(context.t('sunMoon.showNextDay'));
    },
  },
  'sun-moon-free-offline': {
    setup: { weatherMode: 'offline' },
    runSteps: openSunMoon,
  },
  'sun-moon-full-moon': buildScenario(SOLLING, '2027-10-15T22:10+02:00'),
  'sun-moon-new-moon': buildScenario(SOLLING, '2027-10-29T07:20+02:00'),
  'sun-moon-no-moonrise': buildScenario(SOLLING, '2027-10-23T09:00+02:00'),
  'sun-moon-no-moonset': buildScenario(SOLLING, '2027-10-08T18:55+02:00'),
  'sun-moon-moon-up-all-day': buildScenario(TROMSO, '2027-10-19T12:00+02:00'),
  'sun-moon-moon-down-all-day': buildScenario(TROMSO, '2027-10-05T12:00+02:00'),
  'sun-moon-dusk-after-midnight': buildScenario(ELBE, '2027-06-21T20:00+02:00'),
  'sun-moon-twilight-all-night': buildScenario(
    FLENSBURG,
    '2027-06-21T15:48+02:00',
  ),
  'sun-moon-polar-day': buildScenario(TROMSO, '2027-06-21T15:48+02:00'),
  'sun-moon-polar-day-starts': buildScenario(TROMSO, '2027-05-18T15:48+02:00'),
  'sun-moon-polar-day-ends': buildScenario(TROMSO, '2027-07-26T15:48+02:00'),
  'sun-moon-polar-night': buildScenario(TROMSO, '2027-12-21T11:00+01:00'),
  'sun-moon-23-hours': buildScenario(SOLLING, '2027-03-28T12:00+02:00'),
  'sun-moon-25-hours': buildScenario(SOLLING, '2027-10-31T12:00+01:00'),
  'sun-moon-southern-hemisphere': buildScenario(
    OTAGO,
    '2027-10-04T17:00+13:00',
  ),
};
