import fc from 'fast-check';
import { t, tGerman } from '../../../../test/translate';
import type { Coordinates } from '../../../types/location';
import { formatCoordinateField, formatCoordinates } from '../formatCoordinates';
import { parseCoordinateField, parseCoordinates } from '../parseCoordinates';

// A multiple of 0.001° is exact in each notation: it is 0.06′ and 3.6″.
const createDegreesArbitrary = (limit: number) =>
  fc
    .integer({ min: -limit * 1000, max: limit * 1000 })
    .map(value => value / 1000);
const coordinatesArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lon: createDegreesArbitrary(180),
});

const getLatLetter = (lat: number) => (lat < 0 ? 'S' : 'N');
const getLonLetter = (lon: number) => (lon < 0 ? 'W' : 'E');
const formatComma = (value: number) => value.toFixed(3).replace('.', ',');

function formatMinutes(value: number): string {
  const magnitude = Math.abs(value);
  return `${Math.floor(magnitude)}° ${((magnitude % 1) * 60).toFixed(3)}`;
}

function formatSeconds(value: number): string {
  const tenths = Math.round(Math.abs(value) * 36000);
  const minutes = Math.floor(tenths / 600) % 60;
  return `${Math.floor(tenths / 36000)}°${minutes}′${(tenths % 600) / 10}″`;
}

const NOTATIONS: Record<string, (coordinates: Coordinates) => string> = {
  'decimal points and a comma': ({ lat, lon }) => `${lat}, ${lon}`,
  'decimal points and a space': ({ lat, lon }) => `${lat} ${lon}`,
  'decimal commas and a space': ({ lat, lon }) =>
    `${formatComma(lat)} ${formatComma(lon)}`,
  'decimal commas and a comma': ({ lat, lon }) =>
    `${formatComma(lat)},${formatComma(lon)}`,
  'decimal commas and a semicolon': ({ lat, lon }) =>
    `${formatComma(lat)}; ${formatComma(lon)}`,
  'the English display format': position => formatCoordinates(t, position),
  'the German display format': position => formatCoordinates(tGerman, position),
  'the longitude first': ({ lat, lon }) =>
    `${Math.abs(lon)}${getLonLetter(lon)} ${Math.abs(lat)}${getLatLetter(lat)}`,
  'decimal minutes': ({ lat, lon }) =>
    `${getLatLetter(lat)} ${formatMinutes(lat)} ${getLonLetter(lon)} ${formatMinutes(lon)}`,
  'minutes and seconds': ({ lat, lon }) =>
    `${formatSeconds(lat)}${getLatLetter(lat)} ${formatSeconds(lon)}${getLonLetter(lon)}`,
  'a geo URI': ({ lat, lon }) => `geo:${lat},${lon}`,
  'a map URL': ({ lat, lon }) => `https://example.com/maps/@${lat},${lon},15z`,
};

test.each(Object.entries(NOTATIONS))(
  'parses any position formatted with %s',
  (_name, formatPosition) => {
    fc.assert(
      fc.property(coordinatesArbitrary, position => {
        expect(parseCoordinates(formatPosition(position))).toEqual(position);
      }),
      { numRuns: 300 },
    );
  },
);

test.each([
  ['English', t],
  ['German', tGerman],
])('parses any field value formatted in %s', (_language, translate) => {
  fc.assert(
    fc.property(createDegreesArbitrary(180), value => {
      const text = formatCoordinateField(translate, value);
      expect(parseCoordinateField(text, 'lon')).toEqual({ value });
    }),
  );
});

test('refuses a pair followed by a third number', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, fc.nat(999), ({ lat, lon }, extra) => {
      expect(parseCoordinates(`${lat} ${lon} ${extra}`)).toHaveProperty(
        'error',
      );
    }),
  );
});

const tokenArbitrary = fc.oneof(
  fc.nat(200).map(String),
  fc.constantFrom(...`.,; -°'"NSEOW@%(`, 'geo:', 'https://', '?q=', 'lat'),
);

test.each([
  ['arbitrary text', fc.string({ unit: 'binary' })],
  ['shuffled tokens', fc.string({ unit: tokenArbitrary, maxLength: 12 })],
  [
    'tokens repeated to 2,000 characters',
    fc.string({ unit: tokenArbitrary }).map(text => ''.padEnd(2000, text)),
  ],
])('returns a position in range or a typed error for %s', (_name, texts) => {
  fc.assert(
    fc.property(texts, text => {
      const result = parseCoordinates(text);
      return 'error' in result
        ? typeof result.error.kind === 'string'
        : Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180;
    }),
    { numRuns: 2000 },
  );
});
