import { t, tGerman } from '../../../../test/translate';
import type { Factor, FactorKey, FactorRawValues } from '../../../types/score';
import type { WindUnit } from '../../../types/settings';
import type { ScoreId } from '../../../types/species';
import type { Translate } from '../../../types/translate';
import { formatFactorValue } from '../formatFactor';

interface FormatOptions {
  scoreId?: ScoreId;
  windUnit?: WindUnit;
  translate?: Translate;
}

/** Replaces no-break spaces, so that the expected texts are readable. */
function formatValue<Key extends FactorKey>(
  key: Key,
  raw: FactorRawValues[Key],
  { scoreId = 'general', windUnit = 'kmh', translate = t }: FormatOptions = {},
): string {
  const factor = { key, raw, points: 0 } as Factor;
  const options = { scoreId, windUnit, timeZone: 'Europe/Berlin' };
  return formatFactorValue(translate, factor, options).replaceAll(
    '\u00A0',
    ' ',
  );
}

describe('twilight', () => {
  test.each([
    ['sunset', 18, '18 min after sunset'],
    ['sunrise', -95, '1 h 35 min before sunrise'],
    ['sunrise', -0.4, 'At sunrise'],
  ] as const)(
    '%s with an offset of %d min is "%s"',
    (event, offsetMin, expectedText) => {
      expect(formatValue('twilight', { event, offsetMin })).toBe(expectedText);
    },
  );

  test('names no event on a polar date', () => {
    expect(formatValue('twilight', null)).toBe('No sunrise or sunset');
  });
});

test.each([
  ['kmh', '14 km/h W'],
  ['ms', '3.9 m/s W'],
] as const)('wind in %s is "%s"', (windUnit, expectedText) => {
  expect(
    formatValue('wind', { windKmh: 14, windDirDeg: 270 }, { windUnit }),
  ).toBe(expectedText);
});

test.each([
  ['Dry', 0, false],
  ['1.4 mm/h', 1.4, false],
  ['0.3 mm/h, drizzle after rain', 0.3, true],
])(
  'formats precipitation as "%s"',
  (expectedText, precipMm, isDrizzleAfterRain) => {
    expect(formatValue('precipitation', { precipMm, isDrizzleAfterRain })).toBe(
      expectedText,
    );
  },
);

describe('pressure', () => {
  test.each([
    [1.5, '1017 hPa, +1.5 in 3 h'],
    [-0.8, '1017 hPa, −0.8 in 3 h'],
    [null, '1017 hPa, no trend'],
  ])('a change of %p is "%s"', (changeHpa, expectedText) => {
    expect(formatValue('pressure', { pressureHpa: 1016.8, changeHpa })).toBe(
      expectedText,
    );
  });

  test('has a decimal comma in German', () => {
    const raw = { pressureHpa: 1017, changeHpa: 1.5 };

    expect(formatValue('pressure', raw, { translate: tGerman })).toBe(
      '1017 hPa, +1,5 in 3 h',
    );
  });
});

describe('temperature', () => {
  test.each([
    [-4.2, '7 °C, 4° cooler than usual'],
    [3, '7 °C, usual for the season'],
    [5.6, '7 °C, 6° warmer than usual'],
  ])('an anomaly of %d °C is "%s"', (anomalyC, expectedText) => {
    expect(formatValue('temperature', { tempC: 7, anomalyC })).toBe(
      expectedText,
    );
  });

  test('has no effect on the badger', () => {
    expect(
      formatValue(
        'temperature',
        { tempC: -2, anomalyC: -8 },
        { scoreId: 'badger' },
      ),
    ).toBe('−2 °C, no effect on this species');
  });
});

describe('moon', () => {
  const moonAtNight = { illumination: 0.68, isMoonUp: true, isSunUp: false };

  test.each([
    ['68 % lit, above the horizon', moonAtNight],
    ['68 % lit, below the horizon', { ...moonAtNight, isMoonUp: false }],
    ['No effect by day', { ...moonAtNight, isSunUp: true }],
  ])('is "%s"', (expectedText, raw) => {
    expect(formatValue('moon', raw)).toBe(expectedText);
  });

  test('has no effect on roe deer', () => {
    expect(formatValue('moon', moonAtNight, { scoreId: 'roe' })).toBe(
      'No effect on this species',
    );
  });
});

test.each([
  ['major', 'Major period'],
  ['minor', 'Minor period'],
  [null, 'Outside the periods'],
] as const)('the solunar period %p is "%s"', (period, expectedText) => {
  expect(formatValue('solunar', { period })).toBe(expectedText);
});

test('the season names its phase', () => {
  expect(formatValue('season', { phase: 'cropsAndMast' })).toBe(
    'Crops and mast',
  );
});

test('the limit names the range of scores', () => {
  expect(formatValue('limit', { unclampedScore: 106 })).toBe(
    'Scores run from 0 to 100',
  );
});

test('legal night names its end in the zone of the location', () => {
  const night = {
    start: Date.parse('2027-10-08T18:14Z'),
    end: Date.parse('2027-10-09T04:05Z'),
  };

  expect(formatValue('legalNight', night)).toBe('Until 06:05');
});
