import { t, tGerman } from '../../../../test/translate';
import { formatDate, formatRelativeDate } from '../formatDate';

test.each([
  ['weekday', 'Saturday', 'Samstag'],
  ['weekdayDay', 'Sat 9', 'Sa 9.'],
  ['weekdayDayMonth', 'Sat 9 Oct', 'Sa, 9. Okt.'],
  ['dayMonthYear', '9 Oct 2027', '9. Okt. 2027'],
] as const)(
  'the style %s gives "%s" and "%s"',
  (style, expectedEnglish, expectedGerman) => {
    expect([
      formatDate(t, '2027-10-09', style),
      formatDate(tGerman, '2027-10-09', style),
    ]).toEqual([expectedEnglish, expectedGerman]);
  },
);

test.each([
  ['2027-12-31', 'Today · Fri 31 Dec'],
  ['2028-01-01', 'Tomorrow · Sat 1 Jan'],
  ['2028-01-02', 'Sunday · 2 Jan'],
])('on 31 December, %s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(t, date, '2027-12-31')).toBe(expectedText);
});
