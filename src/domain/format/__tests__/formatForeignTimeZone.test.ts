import { t } from '../../../../test/translate';
import { formatForeignTimeZone } from '../formatForeignTimeZone';

test.each([
  ['America/New_York', 'New York time'],
  ['Etc/GMT+1', 'UTC−1'],
  ['Europe/Paris', null],
])('on a device in Berlin, the zone %s is %p', (timeZone, expectedText) => {
  const timestamp = Date.parse('2027-10-09');

  expect(formatForeignTimeZone(t, timeZone, 'Europe/Berlin', timestamp)).toBe(
    expectedText,
  );
});
