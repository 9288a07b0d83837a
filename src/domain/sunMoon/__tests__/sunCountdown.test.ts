import { SOLLING, TROMSO } from '../../../../dev/sampleData';
import { t } from '../../../../test/translate';
import { computeAdjacentAstroDays } from '../../astro/computeAstroDay';
import { formatSunCountdown } from '../sunCountdown';

const DAYS = computeAdjacentAstroDays(SOLLING, '2027-10-09');

test.each([
  ['06:42', /^Civil dawn in 20\smin$/],
  ['07:10', /^Sunrise in 25\smin$/],
  ['15:48', /^Sunset in 2\sh 54\smin$/],
  ['19:00', /^Civil dusk in 15\smin$/],
  ['22:30', /^Civil dawn in 8\sh/],
])('names the next event at %s', (time, expectedText) => {
  expect(
    formatSunCountdown(t, DAYS, Date.parse(`2027-10-09T${time}+02:00`)),
  ).toMatch(expectedText);
});

test('skips an event that is under 30 s away', () => {
  const now = Number(DAYS.current.sunset) - 29_000;

  expect(formatSunCountdown(t, DAYS, now)).toMatch(/^Civil dusk/);
});

test('returns null in polar day', () => {
  const days = computeAdjacentAstroDays(TROMSO, '2027-06-21');

  expect(formatSunCountdown(t, days, days.current.solarNoon)).toBeNull();
});
