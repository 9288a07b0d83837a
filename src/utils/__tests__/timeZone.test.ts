import { listDates, MS_PER_HOUR } from '../calendar';
import {
  getDateRange,
  getLocalDate,
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from '../timeZone';

test.each([
  ['Europe/Berlin', '2027-01-09T12:00:30Z', 60],
  ['Europe/Berlin', '2027-07-09T22:00:00Z', 120],
  ['Asia/Kolkata', '2027-01-09T12:00:00Z', 330],
  ['Etc/GMT+1', '2027-01-09T12:00:00Z', -60],
])('the offset of %s at %s is %i min', (timeZone, time, expectedOffset) => {
  expect(getUtcOffsetMinutes(timeZone, Date.parse(time))).toBe(expectedOffset);
});

test('the local date follows the given zone', () => {
  const timestamp = Date.parse('2026-06-11T22:00Z');

  expect(getLocalDate('Pacific/Auckland', timestamp)).toBe('2026-06-12');
});

test.each([
  ['Europe/Berlin', '2027-10-09', 24],
  ['America/Toronto', '2026-03-08', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['Atlantic/Azores', '2027-03-28', 23],
  ['Atlantic/Azores', '2027-10-31', 25],
])('in %s the date %s has %i hours', (timeZone, date, expectedHourCount) => {
  const { start, end } = getDateRange(timeZone, date);

  expect((end - start) / MS_PER_HOUR).toBe(expectedHourCount);
});

test('an unknown zone name is reported without an exception', () => {
  expect(isKnownTimeZone('Europe/Atlantis')).toBe(false);
});

test.each([
  ['2027-03-28T00:59:59Z', 60],
  ['2027-03-28T01:00:00Z', 120],
])(
  'on the day of a transition, the offset at %s is %i min',
  (time, expectedOffset) => {
    expect(getUtcOffsetMinutes('Europe/Berlin', Date.parse(time))).toBe(
      expectedOffset,
    );
  },
);

test('offsets stay correct over more days than the cache holds', () => {
  const summerTimeDates = listDates('2027-01-01', 365).filter(
    date =>
      getUtcOffsetMinutes('Europe/Berlin', Date.parse(`${date}T12:00Z`)) ===
      120,
  );

  expect(summerTimeDates).toEqual(listDates('2027-03-28', 217));
});
