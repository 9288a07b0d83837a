import { HARZ } from '../../../../dev/sampleData';
import { buildSentAlert } from '../../../../test/alertFixtures';
import { buildForecast, buildLocation } from '../../../../test/builders';
import { DEFAULT_SETTINGS } from '../../../data/defaults';
import type { Location } from '../../../types/location';
import type { Settings } from '../../../types/settings';
import type { WeatherHour } from '../../../types/weather';
import { computeAccess } from '../../access';
import { computeDayForecast } from '../../scoring/computeDayForecast';
import type { AlertHistory } from '../alertHistory';
import {
  chooseAlertCandidate,
  type AlertCandidate,
} from '../chooseAlertCandidate';

const SATURDAY = '2027-10-09';

// Each name gives the general score from 9 to 11 October 2027.
const SCORE_80 = { windKmh: 18 };
const SCORE_84 = { windKmh: 14 };
const SCORE_63 = { windKmh: 35 };

interface Options extends Partial<AlertHistory> {
  premium?: boolean;
  locations?: Location[];
  settings?: Partial<Settings>;
  getWeather?: (location: Location, date: string) => Partial<WeatherHour>;
}

/** The default is a free user with alerts on, on Saturday at 05:00, with a general score of 80. */
function chooseCandidate({
  premium = false,
  locations = [buildLocation(), HARZ],
  settings,
  getWeather = () => SCORE_80,
  ...history
}: Options = {}): AlertCandidate | null {
  return chooseAlertCandidate({
    access: computeAccess({ premium }, locations),
    settings: { ...DEFAULT_SETTINGS, notifyEnabled: true, ...settings },
    sentAlerts: [],
    now: Date.parse('2027-10-09T05:00+02:00'),
    deviceTimeZone: 'Europe/Berlin',
    getScores(location, date) {
      const getHourOverrides = () => getWeather(location, date);
      const forecast = buildForecast({ location, date, getHourOverrides });
      return computeDayForecast({
        location,
        date,
        forecast,
        nightOffsetMin: 90,
      })?.scores;
    },
    ...history,
  });
}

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

describe('duplicates, without the repeat limit', () => {
  const settings = { limitRepeatAlerts: false };

  test('rejects a date that was announced ahead', () => {
    const sentAlerts = [
      buildSentAlert(SATURDAY, { sentAt: '2027-10-07T06:00:00.000Z' }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).toBeNull();
  });

  test('rejects a second alert on one device date', () => {
    const sentAlerts = [
      buildSentAlert(SATURDAY, {
        speciesId: 'fox',
        sentAt: '2027-10-08T22:00:00.000Z',
      }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).toBeNull();
  });

  test('accepts an alert after one at 23:59 on the previous device date', () => {
    const sentAlerts = [
      buildSentAlert('2027-10-08', { sentAt: '2027-10-08T21:59:00.000Z' }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).not.toBeNull();
  });

  test('does not repeat an alert after a zone change advances the device date', () => {
    const candidate = chooseCandidate({
      settings,
      sentAlerts: [buildSentAlert(SATURDAY)],
      now: Date.parse('2027-10-10T01:00+13:00'),
      deviceTimeZone: 'Pacific/Auckland',
    });

    expect(candidate).toBeNull();
  });

  test('rejects a second alert after the clock is set back within the date', () => {
    const sentAlerts = [
      buildSentAlert(SATURDAY, {
        speciesId: 'fox',
        sentAt: '2027-10-09T16:00:00.000Z',
      }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).toBeNull();
  });
});

describe('repeat limit', () => {
  test.each([
    ['an equal alert yesterday', buildSentAlert('2027-10-08')],
    ['an equal alert 14 days ago', buildSentAlert('2027-09-25')],
    [
      'an equal alert at another location',
      buildSentAlert('2027-10-08', { locationId: HARZ.id }),
    ],
    [
      'the clock is set back 2 days from an equal alert',
      buildSentAlert('2027-10-11'),
    ],
  ])('applies after %s', (_description, sentAlert) => {
    expect(chooseCandidate({ sentAlerts: [sentAlert] })).toBeNull();
  });

  test.each([
    ['a lower alert yesterday', buildSentAlert('2027-10-08', { score: 79 })],
    ['an equal alert 15 days ago', buildSentAlert('2027-09-24')],
    [
      'an equal alert for another species',
      buildSentAlert('2027-10-08', { speciesId: 'roe' }),
    ],
    [
      'the clock is set back a year from an equal alert',
      buildSentAlert('2028-10-09'),
    ],
  ])('does not apply after %s', (_description, sentAlert) => {
    expect(chooseCandidate({ sentAlerts: [sentAlert] })).not.toBeNull();
  });

  test('compares with every recent alert, not only the latest', () => {
    const sentAlerts = [
      buildSentAlert('2027-10-01', { score: 90 }),
      buildSentAlert('2027-10-08', { score: 76 }),
    ];

    expect(chooseCandidate({ sentAlerts })).toBeNull();
  });
});
