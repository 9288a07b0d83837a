import fc from 'fast-check';
import { MAP_DATA } from '../../../data/mapData';
import {
  decodeRecord,
  decodeTown,
  encodeTown,
  getCellCorner,
  getCellIndex,
  KEYS_END,
} from '../townEncoding';

test('decodes an encoded town to within 0.001°', () => {
  const townArbitrary = fc.record({
    name: fc.constantFrom('Bad Pyrmont', 'Łódź', 'a;b|c 100%'),
    lat: fc.integer({ min: -80000, max: 80000 }).map(value => value / 1000),
    lon: fc.integer({ min: -179999, max: 179999 }).map(value => value / 1000),
    population: fc.integer({ min: 100, max: 30000000 }),
    regionIndex: fc.nat(5000),
  });
  fc.assert(
    fc.property(townArbitrary, town => {
      const cell = encodeTown(town, []);
      const corner = getCellCorner(getCellIndex(town.lat, town.lon));
      const record = decodeRecord(cell, cell.indexOf(KEYS_END), corner);
      expect(decodeTown(record)).toMatchObject({
        name: town.name,
        lat: expect.closeTo(town.lat, 3),
        lon: expect.closeTo(town.lon, 3),
        regionIndex: town.regionIndex,
      });
    }),
  );
});

test('keeps the bundled data within 4 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(MAP_DATA))).toBeLessThan(4000000);
});
