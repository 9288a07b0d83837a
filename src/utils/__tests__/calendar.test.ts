import { addDays, getOrdinalDay, listDates } from '../calendar';

test('addDays counts backwards over the end of a year', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('listDates includes a leap day', () => {
  expect(listDates('2028-02-28', 3)).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each([
  ['2027-01-01', 1],
  ['2028-12-31', 366],
])('%s is day %i of its year', (date, expectedDay) => {
  expect(getOrdinalDay(date)).toBe(expectedDay);
});
