import { FLENSBURG, TROMSO } from '../../../../test/referenceLocations';
import { computeAstroDay } from '../computeAstroDay';
import { getMoonVisibility } from '../moonVisibility';

test('a moon below the horizon stays there until the next moonrise', () => {
  expect(
    getMoonVisibility(FLENSBURG, Date.parse('2027-06-21T20:00+02:00')),
  ).toEqual({
    isUp: false,
    until: computeAstroDay(FLENSBURG, '2027-06-21').moonrise,
  });
});

test("a moon that is up at midnight stays up until the next date's moonset", () => {
  expect(
    getMoonVisibility(FLENSBURG, Date.parse('2027-06-21T23:55+02:00')),
  ).toEqual({
    isUp: true,
    until: computeAstroDay(FLENSBURG, '2027-06-22').moonset,
  });
});

test('a circumpolar moon has no end time', () => {
  expect(getMoonVisibility(TROMSO, Date.parse('2026-01-02T20:00Z'))).toEqual({
    isUp: true,
    until: null,
  });
});
