// Expected times come from astronomy-engine 2.1.19.
import { FLENSBURG } from '../../../../test/referenceLocations';
import { computeAdjacentAstroDays, computeAstroDay } from '../computeAstroDay';
import { listSolunarRanges } from '../solunar';
import { expectTimeNear } from './expectTimeNear';

test('a major period extends 60 min around the transit at 03:00:54', () => {
  const [period] = computeAstroDay(FLENSBURG, '2027-06-21').solunarMajor;

  expectTimeNear(period?.start, '2027-06-21T02:00:54+02:00');
  expectTimeNear(period?.end, '2027-06-21T04:00:54+02:00');
});

test('a minor period extends 30 min around the moonset at 06:38:56', () => {
  const [period] = computeAstroDay(FLENSBURG, '2027-06-21').solunarMinor;

  expectTimeNear(period?.start, '2027-06-21T06:08:56+02:00');
  expectTimeNear(period?.end, '2027-06-21T07:08:56+02:00');
});

describe('the period around a moonrise at 23:49:50 of the previous date', () => {
  const days = computeAdjacentAstroDays(FLENSBURG, '2027-06-22');

  test('is absent from the AstroDay', () => {
    expect(days.current.solunarMinor[0]?.start).toBeGreaterThan(
      days.current.range.start,
    );
  });

  test('is among the periods that overlap the date', () => {
    const [firstPeriod] = listSolunarRanges(days).minor;

    expectTimeNear(firstPeriod?.end, '2027-06-22T00:19:50+02:00');
  });
});
