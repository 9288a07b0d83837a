import fc from 'fast-check';
import { MAP_DATA } from '../../../data/mapData';
import { buildViewport } from '../buildViewport';
import { MAX_SPAN_DEG, MIN_SPAN_DEG } from '../camera';
import { haveOverlap } from '../layOutLabels';

const SIZE = { width: 358, height: 300 };
const SOLLING = { lat: 51.77, lon: 9.58, spanDeg: 0.5 };
const GERMANY = { lat: 51.2, lon: 10.4, spanDeg: 18 };

const spanArbitrary = fc.constantFrom(MIN_SPAN_DEG, 0.5, 2, 8, MAX_SPAN_DEG);

function listLabelNames(camera: typeof SOLLING): string[] {
  return buildViewport(MAP_DATA, camera, SIZE, []).labels.map(
    label => label.name,
  );
}

test('labels the villages around a hunting ground', () => {
  expect(listLabelNames(SOLLING)).toEqual(
    expect.arrayContaining(['Holzminden', 'Dassel', 'Heinade']),
  );
});

test('labels the large cities of a country', () => {
  expect(listLabelNames(GERMANY)).toEqual(
    expect.arrayContaining(['Berlin', 'Hamburg', 'München']),
  );
});

test('draws the distance rings to scale', () => {
  // The map is 0.5° × 68.8 km wide, so 1 km is 10.4 points.
  expect(buildViewport(MAP_DATA, SOLLING, SIZE, []).rings).toMatchObject([
    { distanceKm: 5, radius: expect.closeTo(52, 0) },
    { distanceKm: 10, radius: expect.closeTo(104, 0) },
  ]);
});

test('draws land outside Europe', () => {
  const namibia = { lat: -22.5, lon: 17, spanDeg: 0.5 };
  const { tiles } = buildViewport(MAP_DATA, namibia, SIZE, []);
  expect(tiles[0]?.land).toMatch(/^M/);
});

test('no label overlaps another label or a control', () => {
  const control = { x: 300, y: 150, width: 58, height: 150 };
  const cameraArbitrary = fc.record({
    lat: fc.double({ min: 40, max: 60, noNaN: true }),
    lon: fc.double({ min: 1, max: 25, noNaN: true }),
    spanDeg: spanArbitrary,
  });
  fc.assert(
    fc.property(cameraArbitrary, camera => {
      const { labels } = buildViewport(MAP_DATA, camera, SIZE, [control]);
      const boxes = [control, ...labels.map(label => label.bounds)];
      return boxes.every(
        (box, index) =>
          !boxes.slice(0, index).some(other => haveOverlap(box, other)),
      );
    }),
  );
});

test.each([
  [90, 0],
  [-90, 0],
  [0, 180],
  [65, -180],
])('gives each tile a finite position at %d, %d', (lat, lon) => {
  const camera = { lat, lon, spanDeg: MAX_SPAN_DEG };
  const { tiles } = buildViewport(MAP_DATA, camera, SIZE, []);
  expect(tiles.filter(tile => !Number.isFinite(tile.x + tile.y))).toEqual([]);
});
