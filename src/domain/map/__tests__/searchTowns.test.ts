import fc from 'fast-check';
import { MAP_DATA } from '../../../data/mapData';
import { describeTown } from '../describeTown';
import { searchTowns } from '../searchTowns';
import { ALL_TOWNS } from './allTowns';

const SOLLING = { lat: 51.77, lon: 9.58 };

test.each([
  ['München', 'München'],
  ['muenchen', 'München'],
  ['munchen', 'München'],
  ['  MUNICH ', 'München'],
  ['St. Gallen', 'Sankt Gallen'],
  ['st pölten', 'Sankt Pölten'],
  ['Sankt Tropez', 'Saint-Tropez'],
  ['giessen', 'Gießen'],
  ['lodz', 'Łódź'],
  ['Tromso', 'Tromsø'],
  ['Warszawa', 'Warsaw'],
  ['frankfurt main', 'Frankfurt am Main'],
  ['pyrmont', 'Bad Pyrmont'],
  ['Neftenbach', 'Neftenbach'],
  ['holzm', 'Holzminden'],
  ['D-37603 Holzminden', 'Holzminden'],
  ['Uslar, Niedersachsen', 'Uslar'],
  ['Neustadt, Hessen', 'Neustadt (Hessen)'],
  ['Frankfurt an der Oder', 'Frankfurt (Oder)'],
])('finds %j as %s first', (query, expectedName) => {
  expect(searchTowns(MAP_DATA, query, SOLLING)[0]?.name).toBe(expectedName);
});

test('ranks the nearer of two similar towns first', () => {
  const balticCoast = { lat: 54.1, lon: 10.8 };
  expect(searchTowns(MAP_DATA, 'Neustadt', balticCoast)[0]?.name).toBe(
    'Neustadt in Holstein',
  );
});

test('ranks a capital before a nearby small town', () => {
  expect(searchTowns(MAP_DATA, 'be', SOLLING)[0]?.name).toBe('Berlin');
});

test('finds each town by its name when the map is centred on it', () => {
  const towns = ALL_TOWNS.filter(town => /[a-z]{3}/i.test(town.name));
  fc.assert(
    fc.property(fc.nat(towns.length - 1), index => {
      const town = towns[index]!;
      expect(searchTowns(MAP_DATA, town.name, town)).toContainEqual(town);
    }),
    { numRuns: 500 },
  );
});

test('ranks a distant capital before the nearby towns that fill the list first', () => {
  expect(searchTowns(MAP_DATA, 'lo', SOLLING)[0]?.name).toBe('London');
});

test.each(['', 'b', ';|_', 'xqzzy'])('finds nothing for %j', query => {
  expect(searchTowns(MAP_DATA, query, SOLLING)).toEqual([]);
});

test('returns at most 8 towns for any text', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{2}$/)),
      text => searchTowns(MAP_DATA, text, SOLLING).length <= 8,
    ),
  );
});

test.each([
  ['Heinade', 'en', 'Niedersachsen, Germany', 'Holzminden'],
  ['Wien', 'de', 'Wien, Österreich', null],
])('describes %s in %s', (query, language, area, largerTownName) => {
  const [town] = searchTowns(MAP_DATA, query, SOLLING);
  expect(describeTown(MAP_DATA, town!, language)).toEqual({
    area,
    largerTownName,
  });
});
