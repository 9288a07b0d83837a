import { t } from '../../../../test/translate';
import { MS_PER_MINUTE } from '../../../utils/calendar';
import {
  formatClockTime,
  formatDuration,
  formatFetchTime,
} from '../formatTime';

test.each([
  ['2027-10-09T05:35:29Z', '07:35'],
  ['2027-10-09T05:35:30Z', '07:36'],
  ['2027-10-09T22:00:00Z', '00:00'],
])('%s is %s in Berlin', (time, expectedText) => {
  expect(formatClockTime('Europe/Berlin', Date.parse(time))).toBe(expectedText);
});

test.each([
  [58, '58\u00A0min'],
  [180, '3\u00A0h'],
  [182, '3\u00A0h 2\u00A0min'],
])('a duration of %i min is "%s"', (minutes, expectedText) => {
  expect(formatDuration(t, minutes * MS_PER_MINUTE)).toBe(expectedText);
});

test.each([
  ['2027-10-09T14:40:00.000Z', '16:40'],
  ['2027-10-08T21:59:45.000Z', 'Fri 23:59'],
])('on 9 October, a fetch at %s is "%s"', (fetchedAt, expectedText) => {
  expect(formatFetchTime(t, 'Europe/Berlin', fetchedAt, '2027-10-09')).toBe(
    expectedText,
  );
});
