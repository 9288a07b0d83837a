import { SOLLING } from '../../../../dev/sampleData';
import { t } from '../../../../test/translate';
import { computeAstroDay } from '../../astro/computeAstroDay';
import { formatMoonSummary, listMoonEventTexts } from '../moonText';

test.each([
  ['2027-10-14', /full on Fri\s15\sOct$/],
  ['2027-10-15', /new on Fri\s29\sOct$/],
  ['2027-10-29', /full on Sun\s14\sNov$/],
])('names the first full or new moon after %s', (date, expectedText) => {
  expect(
    formatMoonSummary(t, SOLLING.timeZone, computeAstroDay(SOLLING, date)),
  ).toMatch(expectedText);
});

test.each([
  ['2027-10-02', ['Moonrise', 'Moonset']],
  ['2027-10-08', ['Moonrise']],
  ['2027-10-09', ['Moonset', 'Moonrise']],
])('orders the events of %s as %j', (date, expectedNames) => {
  const events = listMoonEventTexts(
    t,
    SOLLING.timeZone,
    computeAstroDay(SOLLING, date),
  );

  expect(events.map(({ name }) => name)).toEqual(expectedNames);
});
