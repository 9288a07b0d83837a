import { t } from '../../../../test/translate';
import { getDateRange } from '../../../utils/timeZone';
import { createSolunarRange } from '../../astro/solunar';
import { formatEventTime, formatPeriodNote } from '../eventText';

const DATE_RANGE = getDateRange('UTC', '2027-06-21');

test.each([
  ['2027-06-20T23:50:00Z', { time: '23:50', note: 'day before' }],
  ['2027-06-20T23:59:30Z', { time: '00:00' }],
  ['2027-06-21T23:59:29Z', { time: '23:59' }],
  ['2027-06-21T23:59:30Z', { time: '00:00', note: 'next day' }],
  ['2027-06-22T00:14:00Z', { time: '00:14', note: 'next day' }],
])('formats %s on 21 June as %j', (isoDateTime, expectedText) => {
  expect(
    formatEventTime(t, 'UTC', Date.parse(isoDateTime), DATE_RANGE),
  ).toEqual(expectedText);
});

test.each([
  ['00:30', 'starts day before'],
  ['12:00', undefined],
  ['23:30', 'ends next day'],
])('gives a major period around %s the note %j', (time, expectedNote) => {
  const period = createSolunarRange('major', Date.parse(`2027-06-21T${time}Z`));

  expect(formatPeriodNote(t, 'UTC', period, DATE_RANGE)).toBe(expectedNote);
});

test('notes a clock change within a period', () => {
  const timeZone = 'Europe/Berlin';
  const period = createSolunarRange('major', Date.parse('2027-10-31T00:13Z'));

  expect(
    formatPeriodNote(t, timeZone, period, getDateRange(timeZone, '2027-10-31')),
  ).toBe('with clock change');
});
