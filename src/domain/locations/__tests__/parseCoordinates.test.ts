import {
  isCoordinateInput,
  parseCoordinateField,
  parseCoordinates,
} from '../parseCoordinates';

describe('parseCoordinates', () => {
  test.each([
    '51.77, 9.58',
    '51.77 9.58',
    '51.77,9.58',
    '51,77 9,58',
    '51,77; 9,58',
    '51,77, 9,58',
    '51,77,9,58',
    '51.77 / 9.58',
    '51.77\t9.58\n',
    '+51.77 +9.58',
    '51.77° 9.58°',
    '51.77N 9.58E',
    '51.77n9.58e',
    'N51.77E9.58',
    '51,77° N, 9,58° O',
    '51,77 Nord 9,58 Ost',
    '51,77° N, 9,58° Ö',
    '51,77° N, 9,58° Ø',
    '9.58E 51.77N',
    'Koordinaten: 51° 46′ 12″ N, 9° 34′ 48″ O',
    'GPS 51.77, 9.58',
    'Lat: 51.77, Lng: 9.58',
    'lon=9.58 lat=51.77',
    'Breite 51,77 Länge 9,58',
    'N 51° 46.200 E 009° 34.800',
    'N 51 46.200 E 9 34.800',
    '51 46 12 N 9 34 48 E',
    `51°46'12.0"N 9°34'48.0"E`,
    `51°46'12" 9°34'48"`,
    `51°46'12''N 9°34'48''E`,
    '51°46’12.0”N 9°34’48.0”E',
    '51° 46′ 12″ N, 9° 34′ 48″ O',
    '  (51.77, 9.58) ',
    '[51.77,\u00a09.58]',
    '\u202a51.77, 9.58\u202c',
    'geo:51.77,9.58',
    'GEO:51.77,9.58,300;u=35',
    'geo:0,0?q=51.77,9.58(High seat)',
    'https://www.google.com/maps/@51.77,9.58,15z',
    'https://maps.google.com/?q=51.77,9.58',
    'https://maps.google.com/?q=51.77,9.58 Westhang',
    'https://www.google.com/maps/search/?api=1&query=51.77%2C9.58',
    'https://www.google.com/maps/place/X/@51.7,9.5,12z/data=!3d51.77!4d9.58',
    'https://www.google.com/maps/place/X/data=!3d51.31!4d9.47!3m5!3d51.77!4d9.58',
    'https://www.google.com/maps/dir/?api=1&destination=51.77,9.58',
    'https://maps.apple.com/?ll=51.77,9.58&q=Pin',
    'https://www.openstreetmap.org/#map=15/51.77/9.58',
    'https://www.openstreetmap.org/?mlat=51.77&mlon=9.58#map=9/51/9',
  ])('reads %j as 51.77, 9.58', text => {
    expect(parseCoordinates(text)).toEqual({ lat: 51.77, lon: 9.58 });
  });

  test.each([
    ['51.77, \u22129.58', 51.77, -9.58],
    ['0, 0', 0, 0],
    ['51, 9', 51, 9],
    ['51.45, 9.30', 51.45, 9.3],
    ['-33.9, 18.4', -33.9, 18.4],
    ['33.9S 18.4W', -33.9, -18.4],
    [`51°30' -0°30'`, 51.5, -0.5],
    ['-90, 180', -90, 180],
    ['48° 06′ nord, 1° 30′ ouest', 48.1, -1.5],
    ['48,1 Nord 7,5 Est', 48.1, 7.5],
    ['40.4 Norte, 3.7 Oeste', 40.4, -3.7],
    ['34.6 Sur 58.4 Oeste', -34.6, -58.4],
    ['41.4 N 2.2 Este', 41.4, 2.2],
    ['Sud 33.4 Ovest 70.6', -33.4, -70.6],
    ['52.1 Noord 5.9 Oost', 52.1, 5.9],
    ['57.4 Norr 15.1 Öst', 57.4, 15.1],
    ['62 Nord 6.8 Vest', 62, -6.8],
    ['48.1 N -1.5 O', 48.1, -1.5],
  ])('reads %j as %d, %d', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ lat, lon });
  });

  test.each([
    ['95, 9', 'lat', 95],
    ['-90.01, 9', 'lat', -90.01],
    ['51.77, 190', 'lon', 190],
    ['geo:95,9', 'lat', 95],
    [`51°66'N 9°E`, 'minutes', 66],
    [`51°46'60"N 9°E`, 'seconds', 60],
  ])('refuses %j because its %s is %d', (text, part, value) => {
    expect(parseCoordinates(text)).toEqual({
      error: { kind: 'outOfRange', part, value },
    });
  });

  test.each([
    [' ', 'empty'],
    ['51,77', 'missingValue'],
    ['51.77', 'missingValue'],
    ['51.77,', 'missingValue'],
    ['N 51° 46.200', 'missingValue'],
    ['51,7,9', 'ambiguous'],
    ['51.77N -9.58W', 'ambiguous'],
    ['40.4 Norte 3.7 O', 'ambiguousDirection'],
    ['33.4 Sud 70.6 O', 'ambiguousDirection'],
    ['51.77N 9.58S', 'wrongAxis'],
    ['51.77 - 9.58', 'unsupported'],
    ['51 46 9 34', 'unsupported'],
    ['32U 540021 5735610', 'unsupported'],
    ['32N 540021E 5735610N', 'unsupported'],
    ['UTM 32 U 540021 5735610', 'unsupported'],
    ['32U NC 40021 35610', 'unsupported'],
    ['540021 5735610', 'unsupported'],
    ['https://maps.app.goo.gl/Ab12Cd34', 'unsupported'],
    ['https://maps.google.com/?q=51,77,9,58', 'unsupported'],
    ['geo:51,77,9,58', 'unsupported'],
    ['geo:0,0?q=Kassel', 'unsupported'],
    ['geo:0.0,0.0?z=3&q=Kassel', 'unsupported'],
    ['https://www.google.com/maps/@51,77,9,58', 'unsupported'],
    ['https://maps.google.com/?q=51.77,9.58W', 'unsupported'],
    ['https://maps.google.com/?q=48.1,1.5+Ouest', 'unsupported'],
    ['https://maps.google.com/?q=48.1,1.5%C2%B0%20West', 'unsupported'],
    ['geo:40.4,3.7 Oeste', 'unsupported'],
    [
      'https://www.google.com/maps/dir/Berlin/Uslar/@52.1,11.5,8z',
      'unsupported',
    ],
    ['https://yandex.com/maps/?ll=9.58,51.77', 'unsupported'],
  ])('refuses %j as %s', (text, kind) => {
    expect(parseCoordinates(text)).toEqual({ error: { kind } });
  });

  test.each([
    ['50.1 S 14.4 V', 'v'],
    ['52.2 N 3.1 zachód', 'zachód'],
    ['52.1 NB 5.9 OL', 'nb'],
    ['51.77 Nordwest 9.58', 'nordwest'],
    ['Hochsitz 51.77, 9.58', 'hochsitz'],
  ])('refuses %j because of the word %j', (text, word) => {
    expect(parseCoordinates(text)).toEqual({
      error: { kind: 'unknownWord', word },
    });
  });

  test('refuses more than 2,000 characters', () => {
    expect(parseCoordinates('51.77, 9.58'.padEnd(2001))).toEqual({
      error: { kind: 'unsupported' },
    });
  });
});

describe('parseCoordinateField', () => {
  test.each(['51.77', ' 51,77 ', '51.77n', 'N 51° 46.200', `51°46'12"`])(
    'reads the latitude %j as 51.77',
    text => {
      expect(parseCoordinateField(text, 'lat')).toEqual({ value: 51.77 });
    },
  );

  test.each(['1.5 Ouest', '1,5 Oeste', 'Ovest 1° 30′'])(
    'reads the longitude %j as -1.5',
    text => {
      expect(parseCoordinateField(text, 'lon')).toEqual({ value: -1.5 });
    },
  );

  test('accepts 95 as a longitude', () => {
    expect(parseCoordinateField('95', 'lon')).toEqual({ value: 95 });
  });

  test.each([
    ['', 'empty'],
    ['95', 'outOfRange'],
    ['9.58 E', 'wrongAxis'],
    ['33.9 Z', 'unknownWord'],
    ['51 9.58', 'unsupported'],
    ['1e1', 'unsupported'],
    ['0x10', 'unknownWord'],
  ])('refuses the latitude %j as %s', (text, kind) => {
    expect(parseCoordinateField(text, 'lat')).toMatchObject({
      error: { kind },
    });
  });
});

describe('isCoordinateInput', () => {
  test.each([
    '51',
    'N 51° 46',
    'Latitude: 51',
    'Hochsitz 51.77, 9.58',
    'maps.app.goo.gl/abc',
  ])('is true for %j', text => {
    expect(isCoordinateInput(text)).toBe(true);
  });

  test.each([
    'Kassel',
    'St. Gallen',
    'Biel/Bienne',
    'Lyon 03',
    '37603 Holzminden',
    'Ulm 89073',
    '37603',
  ])('is false for %j', text => {
    expect(isCoordinateInput(text)).toBe(false);
  });
});
