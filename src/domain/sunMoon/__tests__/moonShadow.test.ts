import { buildMoonShadowPath } from '../moonShadow';

const RADIUS = 50;

/** Returns the x at which the limb and the terminator cross the disc's equator. */
function getEquatorCrossings(path: string): number[] {
  return [...path.matchAll(/A (\S+) \S+ 0 0 ([01]) 0 (\S+)/g)].map(
    ([, radiusX, sweepFlag, endY]) => {
      const isClockwise = sweepFlag === '1';
      const isDownward = Number(endY) > 0;
      return (isClockwise === isDownward ? 1 : -1) * Number(radiusX);
    },
  );
}

test.each([
  ['the whole new moon', 0, 0, [-50, 50]],
  ['the left 80 % of a waxing crescent', 0.15, 0.2, [-50, 30]],
  ['the left 20 % of a waxing gibbous moon', 0.35, 0.8, [-50, -30]],
  ['nothing of the full moon', 0.5, 1, [50, 50]],
  ['the right 20 % of a waning gibbous moon', 0.65, 0.8, [50, 30]],
  ['the right 80 % of a waning crescent', 0.85, 0.2, [50, -30]],
])('covers %s', (_name, moonPhase, illumination, expectedCrossings) => {
  const path = buildMoonShadowPath({ moonPhase, illumination }, RADIUS);

  expect(getEquatorCrossings(path)).toEqual(expectedCrossings);
});
