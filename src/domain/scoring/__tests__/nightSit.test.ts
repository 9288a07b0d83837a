import { buildForecast, buildLocation } from '../../../../test/builders';
import { FLENSBURG, TROMSO } from '../../../../test/referenceLocations';
import type { NightSit } from '../../../types/score';
import { computeNightSit, getNightSitDate } from '../nightSit';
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
  ['the sun does not rise', TROMSO, '2027-12-21'],
])('there is no night sit when %s', (_name, location, date) => {
  expect(buildNightSit({ location, date })).toBeNull();
});

test('there is no night sit without weather data for the night', () => {
  expect(
    buildNightSit({ forecast: buildForecast({ date: '2027-10-01' }) }),
  ).toBeNull();
});
