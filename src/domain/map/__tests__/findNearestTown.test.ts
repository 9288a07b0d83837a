import fc from 'fast-check';
import { MAP_DATA } from '../../../data/mapData';
import { parseLocationName } from '../../locations/parseLocationName';
import { findNearestTown, proposeLocationName } from '../findNearestTown';
import { computeDistanceKm } from '../geometry';
import { ALL_TOWNS } from './allTowns';

test('finds 51.77, 9.58 about 8 km south-west of Heinade', () => {
  expect(findNearestTown(MAP_DATA, { lat: 51.77, lon: 9.58 })).toMatchObject({
    town: { name: 'Heinade' },
    distanceKm: expect.closeTo(7.9, 0),
    bearingDeg: expect.closeTo(207.5, 0),
  });
});

test('proposes the town instead of its census quarter in the canton of Zürich', () => {
  expect(proposeLocationName(MAP_DATA, { lat: 47.303, lon: 8.605 })).toBe(
    'Erlenbach',
  );
});

test('returns null in the Atlantic', () => {
  expect(findNearestTown(MAP_DATA, { lat: 50, lon: -30 })).toBeNull();
});

test('finds a town across the antimeridian', () => {
  const nearest = findNearestTown(MAP_DATA, { lat: -16.4, lon: -179.95 });
  expect(nearest?.town.name).toBe('Labasa');
});

test('agrees with a search through all towns', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: 4600, max: 5300 }).map(value => value / 100),
    lon: fc.integer({ min: -200, max: 2500 }).map(value => value / 100),
  });
  fc.assert(
    fc.property(positionArbitrary, position => {
      const expectedKm = ALL_TOWNS.reduce(
        (minimum, town) => Math.min(minimum, computeDistanceKm(town, position)),
        Infinity,
      );
      expect(findNearestTown(MAP_DATA, position)?.distanceKm).toBe(expectedKm);
    }),
    { numRuns: 20 },
  );
});

test('proposes a valid name at each town whose name exceeds 40 characters', () => {
  const results = ALL_TOWNS.filter(town => town.name.length > 40).map(town =>
    parseLocationName(proposeLocationName(MAP_DATA, town) ?? ''),
  );
  expect(results).not.toHaveLength(0);
  expect(results.filter(result => 'error' in result)).toEqual([]);
});
