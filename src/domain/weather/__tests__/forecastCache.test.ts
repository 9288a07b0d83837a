import { buildForecast } from '../../../../test/builders';
import { listDates, MS_PER_MINUTE } from '../../../utils/calendar';
import { countCoveredDates, isForecastExpired } from '../forecastCache';

test.each([
  [19, 1],
  [20, 2],
])(
  'a cache with %i hours of its second date covers %i of seven dates',
  (hourCount, expectedCount) => {
    const cache = buildForecast({
      hours: buildForecast().hours.slice(24, 48 + hourCount),
    });

    expect(
      countCoveredDates(cache, 'Europe/Berlin', listDates('2027-10-09', 7)),
    ).toBe(expectedCount);
  },
);

test.each([
  [0, false],
  [59, false],
  [60, true],
  [-1, true],
])('isForecastExpired at an age of %i min is %s', (ageMin, isExpired) => {
  const cache = buildForecast();
  const now = Date.parse(cache.fetchedAt) + ageMin * MS_PER_MINUTE;

  expect(isForecastExpired(cache, now)).toBe(isExpired);
});
