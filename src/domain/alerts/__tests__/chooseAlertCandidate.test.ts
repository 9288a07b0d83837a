import { HARZ } from '../../../../dev/sampleData';
import { buildLocation } from '../../../../test/builders';
import type { Location } from '../../../types/location';
import {
  chooseCandidate,
  SCORE_63,
  SCORE_80,
  SCORE_84,
} from './chooseCandidate';

describe('settings', () => {
  test('chooses nothing while alerts are off', () => {
    expect(chooseCandidate({ settings: { notifyEnabled: false } })).toBeNull();
  });

  test('accepts a score equal to the threshold', () => {
    const candidate = chooseCandidate({ settings: { notifyThreshold: 80 } });

    expect(candidate?.dayScore.score).toBe(80);
  });

  test('rejects a score below the threshold', () => {
    expect(chooseCandidate({ settings: { notifyThreshold: 81 } })).toBeNull();
  });

  test('chooses the highest of the selected species', () => {
    const candidate = chooseCandidate({
      settings: { notifySpecies: ['general', 'roe', 'red'] },
    });

    expect(candidate?.dayScore.speciesId).toBe('red');
  });

  test('ignores a higher species that is not selected', () => {
    const candidate = chooseCandidate({ settings: { notifySpecies: ['roe'] } });

    expect(candidate?.dayScore.speciesId).toBe('roe');
  });
});

describe('locations', () => {
  const getWeather = ({ id }: Location) =>
    id === HARZ.id ? SCORE_84 : SCORE_80;

  test('chooses the highest location of a premium user', () => {
    expect(chooseCandidate({ premium: true, getWeather })?.location).toBe(HARZ);
  });

  test('chooses only the default location of a free user', () => {
    expect(chooseCandidate({ getWeather })?.location.id).toBe('solling');
  });

  test('takes today from the zone of the location', () => {
    const auckland = buildLocation({
      lat: -36.85,
      lon: 174.76,
      timeZone: 'Pacific/Auckland',
    });

    const candidate = chooseCandidate({
      locations: [auckland],
      now: Date.parse('2026-06-11T22:00Z'),
      deviceTimeZone: 'America/Toronto',
    });

    expect(candidate?.dayScore.date).toBe('2026-06-12');
  });
});

describe('lead time, when only Monday is good', () => {
  const MONDAY = '2027-10-11';
  const getWeather = (_location: Location, date: string) =>
    date === MONDAY ? SCORE_84 : SCORE_63;

  test('includes the last date of the lead time', () => {
    const candidate = chooseCandidate({
      premium: true,
      settings: { leadDays: 2 },
      getWeather,
    });

    expect(candidate?.dayScore.date).toBe(MONDAY);
  });

  test('excludes a date after the lead time', () => {
    expect(
      chooseCandidate({ premium: true, settings: { leadDays: 1 }, getWeather }),
    ).toBeNull();
  });

  test('ignores the stored lead time of a free user', () => {
    expect(
      chooseCandidate({ settings: { leadDays: 3 }, getWeather }),
    ).toBeNull();
  });
});

describe('windows', () => {
  test('accepts a window in its last minute', () => {
    const candidate = chooseCandidate({
      now: Date.parse('2027-10-09T19:49+02:00'),
    });

    expect(candidate?.window.kind).toBe('evening');
  });

  test('rejects a date whose windows have ended', () => {
    expect(
      chooseCandidate({ now: Date.parse('2027-10-09T19:50+02:00') }),
    ).toBeNull();
  });

  test.each([
    ['a thunderstorm', { weatherCode: 95 }],
    ['gusts of 60 km/h', { gustKmh: 60 }],
  ])('rejects windows with %s', (_hazard, weather) => {
    expect(chooseCandidate({ getWeather: () => weather })).toBeNull();
  });

  test('accepts a window with fog', () => {
    const candidate = chooseCandidate({
      getWeather: () => ({ weatherCode: 45 }),
    });

    expect(candidate?.window.hazards).toEqual(['fog']);
  });
});
