import { SOLLING, TROMSO } from '../../../../dev/sampleData';
import { t } from '../../../../test/translate';
import { computeAdjacentAstroDays } from '../../astro/computeAstroDay';
import { getLegalNights } from '../../scoring/legalNight';
import { formatSunCountdown } from '../sunCountdown';

const DAYS = computeAdjacentAstroDays(SOLLING, '2027-10-09');

function formatCountdownAt(time: string, nightOffsetMin = 90): string | null {
  const now = Date.parse(`2027-10-09T${time}+02:00`);
  return formatSunCountdown(t, DAYS, getLegalNights(DAYS, nightOffsetMin), now);
}

test.each([
  ['06:42', /^Civil dawn in 20\smin$/],
  ['07:10', /^Sunrise in 25\smin$/],
  ['15:48', /^Sunset in 2\sh 54\smin$/],
  ['19:00', /^Civil dusk in 15\smin$/],
  ['22:30', /^Civil dawn in 8\sh/],
])('names the next event at %s', (time, expectedText) => {
  expect(formatCountdownAt(time)).toMatch(expectedText);
});

test.each([
  ['06:42', /^Legal night ends in 38\smin$/],
  ['18:50', /^Legal night starts in 7\smin$/],
])(
  'names legal night at %s when it shortens shooting light',
  (time, expectedText) => {
    expect(formatCountdownAt(time, 15)).toMatch(expectedText);
  },
);

test('names legal night when it starts at sunset', () => {
  expect(formatCountdownAt('18:30', 0)).toMatch(
    /^Legal night starts in 12\smin$/,
  );
});

test('returns null in polar day', () => {
  const days = computeAdjacentAstroDays(TROMSO, '2027-06-21');

  expect(
    formatSunCountdown(
      t,
      days,
      getLegalNights(days, 90),
      days.current.solarNoon,
    ),
  ).toBeNull();
});
