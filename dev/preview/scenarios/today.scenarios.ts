import type { WeatherHour } from '../../../src/types/weather';
import { MS_PER_HOUR } from '../../../src/utils/calendar';
import {
  FLENSBURG,
  generateForecastCache,
  HARZ,
  LONGEST_NAME,
  SAMPLE_NOW,
  SOLLING,
  TROMSO,
} from '../../sampleData';
import type { Scenario, Scenarios } from './types';

const DAWN = Date.parse('2027-10-09T06:35+02:00');
const DUSK = Date.parse('2027-10-09T18:52+02:00');
const NIGHT = Date.parse('2027-10-09T21:10+02:00');

/** Starts with a fresh cache of the generated weather, changed by `getOverrides`. */
function buildWeatherScenario(
  getOverrides: (hourIndex: number) => Partial<WeatherHour>,
): Scenario {
  const cache = generateForecastCache(SOLLING, SAMPLE_NOW);
  const hours = cache.hours.map((hour, index) => ({
    ...hour,
    ...getOverrides(index),
  }));
  return { setup: { forecasts: [{ ...cache, hours }] } };
}

/** The wind drops only at midnight, so the evening window of 21 June lies on 22 June. */
function buildOvernightScenario(): Scenario {
  const midnight = Date.parse('2027-06-22T00:00+02:00');
  const cache = generateForecastCache(FLENSBURG, midnight);
  const hours = cache.hours.map(hour => ({
    ...hour,
    ...(Date.parse(hour.time) < midnight
      ? { windKmh: 40, gustKmh: 55 }
      : { windKmh: 6, gustKmh: 12 }),
  }));
  return {
    setup: {
      now: midnight + MS_PER_HOUR / 4,
      locations: [FLENSBURG],
      forecasts: [{ ...cache, hours }],
    },
  };
}

export const scenarios: Scenarios = {
  'today-free': {},
  'today-premium': { setup: { isPremium: true, locations: [SOLLING, HARZ] } },
  'today-dawn': { setup: { now: DAWN } },
  'today-offline-at-dusk': {
    setup: {
      now: DUSK,
      weatherMode: 'offline',
      forecasts: [generateForecastCache(SOLLING, DUSK - 2 * MS_PER_HOUR)],
    },
  },
  'today-legal-night': {
    setup: { now: DUSK - MS_PER_HOUR, settings: { nightOffsetMin: 0 } },
  },
  'today-night': { setup: { now: NIGHT } },
  'today-night-premium': { setup: { now: NIGHT, isPremium: true } },
  'today-window-past-midnight': buildOvernightScenario(),
  'today-future-date': {
    setup: { now: NIGHT, isPremium: true },
    runSteps: ({ t, pressControl }) => pressControl(t('today.tomorrow.title')),
  },
  'today-loading': { setup: { weatherMode: 'timeout' } },
  'today-no-weather': { setup: { weatherMode: 'offline' } },
  'today-polar-day': {
    setup: { locations: [TROMSO], now: Date.parse('2027-06-21T15:48+02:00') },
  },
  'today-polar-night': {
    setup: { locations: [TROMSO], now: Date.parse('2027-12-15T17:30+01:00') },
  },
  'today-long-name-abroad': {
    setup: {
      isPremium: true,
      locations: [{ ...SOLLING, name: LONGEST_NAME }],
      timeZone: 'Europe/Helsinki',
      settings: { units: 'ms' },
    },
  },
  'today-thunderstorm': buildWeatherScenario(() => ({
    weatherCode: 95,
    gustKmh: 72,
  })),
  'today-fog-and-swirling-wind': buildWeatherScenario(() => ({
    weatherCode: 45,
    windKmh: 2,
    gustKmh: 5,
  })),
  'today-turning-wind': buildWeatherScenario(hourIndex => ({
    windKmh: 9,
    windDirDeg: (hourIndex * 50) % 360,
  })),
  'today-no-wind-direction': buildWeatherScenario(() => ({
    windDirDeg: null,
    gustKmh: null,
  })),
  'today-no-good-window': buildWeatherScenario(hourIndex => ({
    windKmh: 44,
    gustKmh: 58,
    precipMm: 4,
    tempC: 21,
    weatherCode: 63,
    pressureHpa: Math.max(1040 - 1.1 * hourIndex, 970),
  })),
};
