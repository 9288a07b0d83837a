import fc from 'fast-check';
import { buildScoreHour, buildScoreHours } from '../../../../test/scoreHours';
import { MS_PER_DAY } from '../../../utils/calendar';
import { buildScoreCurve } from '../scoreCurve';

/** x is 10 per hour, and y is 100 minus the score. */
const AREA = { range: { start: 0, end: MS_PER_DAY }, width: 240, height: 100 };

/** Returns the y values of the four control points of each cubic segment of a single subpath. */
function listSegmentYValues(path: string): number[][] {
  const yValues = path
    .split(/[MC,]/)
    .slice(1)
    .map(Number)
    .filter((_, index) => index % 2 === 1);
  const segmentCount = (yValues.length - 1) / 3;
  return Array.from({ length: segmentCount }, (_, index) =>
    yValues.slice(3 * index, 3 * index + 4),
  );
}

test('never overshoots the scores of two adjacent hours', () => {
  const scoresArbitrary = fc.array(fc.integer({ min: 0, max: 100 }), {
    minLength: 24,
    maxLength: 24,
  });

  fc.assert(
    fc.property(scoresArbitrary, scores => {
      const { linePath } = buildScoreCurve(buildScoreHours(scores), AREA);
      const segments = listSegmentYValues(linePath);

      expect(segments).toHaveLength(24);
      // A Bézier segment lies within the convex hull of its control points.
      for (const yValues of segments) {
        const endValues = [yValues[0], yValues[3]];
        expect(endValues).toContain(Math.min(...yValues));
        expect(endValues).toContain(Math.max(...yValues));
      }
    }),
  );
});

test('keeps the score of the last hour until that hour ends', () => {
  expect(buildScoreCurve([buildScoreHour(23, 80)], AREA).linePath).toBe(
    'M230,20L240,20',
  );
});

test('leaves a gap for a missing hour', () => {
  const hours = [buildScoreHour(0, 80), buildScoreHour(2, 60)];

  expect(buildScoreCurve(hours, AREA).linePath).toBe('M0,20L10,20M20,40L30,40');
});

test('closes the area along score 0', () => {
  expect(buildScoreCurve([buildScoreHour(0, 80)], AREA).areaPath).toBe(
    'M0,20L10,20L10,100L0,100Z',
  );
});

test('does not slope to 0 before legal night', () => {
  const nightHour = buildScoreHour(1, 0, {
    night: true,
    factors: [{ key: 'legalNight', points: -75, raw: AREA.range }],
  });

  expect(buildScoreCurve([buildScoreHour(0, 80), nightHour], AREA)).toEqual(
    buildScoreCurve(buildScoreHours([80, 75]), AREA),
  );
});
