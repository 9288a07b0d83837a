import { buildBarsPath, buildLinesPath } from '../shapePaths';

test('draws one horizontal subpath per span', () => {
  const spans = [
    { x: 0, width: 60 },
    { x: 200, width: 40 },
  ];

  expect(buildLinesPath(spans, 140)).toBe('M0 140h60M200 140h40');
});

test('rounds the top corners of a bar', () => {
  expect(buildBarsPath([{ x: 10, y: 80, width: 6, height: 20 }])).toBe(
    'M10 100V81.5Q10 80 11.5 80H14.5Q16 80 16 81.5V100Z',
  );
});

test('limits the corner radius to half the width of a bar', () => {
  expect(buildBarsPath([{ x: 0, y: 80, width: 2, height: 20 }])).toBe(
    'M0 100V81Q0 80 1 80H1Q2 80 2 81V100Z',
  );
});
