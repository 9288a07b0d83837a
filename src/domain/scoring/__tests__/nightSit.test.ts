import { buildForecast, buildLocation } from '../../../../test/builders';
import { FLENSBURG, TROMSO } from '../../../../test/referenceLocations';
import { computeAstroDay } from '../../astro/computeAstroDay';
import { computeNightSit, getNightSitDate, type NightSit } from '../nightSit';
import { DEFAULT_DATE, formatGermanTime } from './dayForecastBuilder';

function buildNightSit({
  location = buildLocation(),
  date = DEFAULT_DATE,
  ...overrides
}: Partial<Parameters<typeof computeNightSit>[0]> = {}): NightSit | null {
  return computeNightSit({
    location,
    date,
    forecast: buildForecast({ location, date }),
    speciesId: 'boar',
    ...overrides,
  });
}

test('the window is the best run of the night, also after midnight', () => {
  const calmHourStart = Date.parse('2027-10-10T03:00+02:00');
  const forecast = buildForecast({
    getHourOverrides: time => ({ windKmh: time === calmHourStart ? 5 : 45 }),
  });

  expect(buildNightSit({ forecast })?.window).toMatchObject({
    kind: 'night',
    start: calmHourStart,
  });
});

test.each([
  ['before nautical dawn', '2027-10-09T06:20+02:00', '2027-10-08'],
  ['after nautical dawn', '2027-10-09T06:25+02:00', '2027-10-09'],
  ['on an earlier date', '2027-10-08T03:00+02:00', '2027-10-09'],
])('%s, at %s, the night starts on %s', (_name, now, expectedDate) => {
  expect(getNightSitDate(buildLocation(), DEFAULT_DATE, Date.parse(now))).toBe(
    expectedDate,
  );
});

test('the night starts at nautical dusk', () => {
  expect(formatGermanTime(buildNightSit()?.range.start)).toBe('10-09 19:54');
});

test('moonlight covers each hour that overlaps the night', () => {
  const moonlightHours = buildNightSit()?.moonlightHours;

  expect(formatGermanTime(moonlightHours?.[0]?.time)).toBe('10-09 19:00');
  expect(moonlightHours).toHaveLength(12);
});

test.each([
  ['full moon', 'bright', '2027-10-15'],
  ['new moon', 'none', '2027-10-29'],
])('the moonlight of a sit at %s is %s', (_name, expectedLevel, date) => {
  expect(buildNightSit({ date })?.moonlightLevel).toBe(expectedLevel);
});

test('roe deer has no night sit', () => {
  expect(buildNightSit({ speciesId: 'roe' })).toBeNull();
});

test.each([
  ['the night is under 60 min', FLENSBURG, '2027-06-11'],
  ['twilight lasts all night', FLENSBURG, '2027-06-21'],
  ['the sun does not set', TROMSO, '2027-06-21'],
  ['twilight lasts all polar night', { ...TROMSO, lat: 89 }, '2027-10-02'],
])('there is no night sit when %s', (_name, location, date) => {
  expect(buildNightSit({ location, date })).toBeNull();
});

test('there is no night sit without weather data for the night', () => {
  expect(
    buildNightSit({ forecast: buildForecast({ date: '2027-10-01' }) }),
  ).toBeNull();
});

describe('in polar night', () => {
  const date = '2027-12-13';

  test('there is no window', () => {
    expect(buildNightSit({ location: TROMSO, date })).toMatchObject({
      isPolarNight: true,
      window: null,
    });
  });

  test('the night runs from nautical dusk to the next nautical dawn', () => {
    expect(buildNightSit({ location: TROMSO, date })?.range).toEqual({
      start: computeAstroDay(TROMSO, date).nauticalDusk,
      end: computeAstroDay(TROMSO, '2027-12-14').nauticalDawn,
    });
  });

  test('a full moon gives bright moonlight', () => {
    expect(buildNightSit({ location: TROMSO, date })?.moonlightLevel).toBe(
      'bright',
    );
  });

  describe('without nautical twilight', () => {
    const location = { ...TROMSO, lat: 80 };

    test('the night runs from solar noon to solar noon', () => {
      expect(buildNightSit({ location, date })?.range).toEqual({
        start: computeAstroDay(location, date).solarNoon,
        end: computeAstroDay(location, '2027-12-14').solarNoon,
      });
    });

    test("the morning belongs to the previous date's night", () => {
      const now = Date.parse('2027-12-13T10:00+01:00');

      expect(getNightSitDate(location, date, now)).toBe('2027-12-12');
    });
  });
});
