import { buildLocation } from '../../../../test/builders';
import { REYKJAVIK, TROMSO } from '../../../../test/referenceLocations';
import type { Location } from '../../../types/location';
import { computeAstroDay } from '../../astro/computeAstroDay';
import type { PlotSpan } from '../plotArea';
import { listSunLabels } from '../sunLabels';

/** 10 points per hour. */
const PLOT_WIDTH = 240;

function listLabels(location: Location, date: string): PlotSpan[] {
  const astro = computeAstroDay(location, date);
  return listSunLabels(astro, { range: astro.range, width: PLOT_WIDTH });
}

test('centres the sunrise label on 07:35', () => {
  const { x, width } = listLabels(buildLocation(), '2027-10-09')[0]!;

  expect(x + width / 2).toBeCloseTo(10 * (7 + 35 / 60), 0);
});

test('keeps the labels from overlapping on a day of two hours', () => {
  const [sunrise, sunset] = listLabels(TROMSO, '2027-11-24');

  expect(sunrise!.x + sunrise!.width).toBeCloseTo(sunset!.x);
});

test('keeps the label of a sunset after midnight inside the plot', () => {
  const { x, width } = listLabels(REYKJAVIK, '2027-06-21')[1]!;

  expect(x + width).toBe(PLOT_WIDTH);
});

test('returns no label in polar night', () => {
  expect(listLabels(TROMSO, '2027-12-21')).toEqual([]);
});
