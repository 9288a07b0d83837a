import { t, tGerman } from '../../../../test/translate';
import { formatDate, formatRelativeDate } from '../formatDate';

test.each([
  ['weekday', 'Saturday', 'Samstag'],
  ['weekdayDay', 'Sat 9', 'Sa 9.'],
  ['weekdayDayMonth', 'Sat\u00A09\u00A0Oct', 'Sa,\u00A09.\u00A0Okt.'],
  ['dayMonthYear', '9\u00A0Oct\u00A02027', '9.\u00A0Okt.\u00A02027'],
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
  ['2027-12-31', 'Today · Fri\u00A031\u00A0Dec'],
  ['2028-01-01', 'Tomorrow · Sat\u00A01\u00A0Jan'],
  ['2028-01-02', 'Sunday · 2 Jan'],
])('on 31 December, %s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(t, date, '2027-12-31')).toBe(expectedText);
});
