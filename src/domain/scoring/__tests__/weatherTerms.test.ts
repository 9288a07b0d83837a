import type { Factor } from '../../../types/score';
import { buildDayForecast, findFactor } from './dayForecastBuilder';

describe('wind', () => {
  test.each([
    [0, 10],
    [10, 10],
    [11, 9],
    [25, -5],
    [39, -19],
    [40, -20],
    [90, -20],
  ])('%i km/h gives %i points', (windKmh, expectedPoints) => {
    const day = buildDayForecast({
      getWeather: () => ({ windKmh, windDirDeg: 250 }),
    });

    expect(findFactor(day, 'wind', 12)).toEqual({
      key: 'wind',
      points: expectedPoints,
      raw: { windKmh, windDirDeg: 250 },
    });
  });
});

describe('precipitation', () => {
  function findNoonFactor(
    precipMmByHour: Record<number, number>,
    missingHours: number[] = [],
  ): Factor | undefined {
    const day = buildDayForecast({
      getWeather: hour => ({ precipMm: precipMmByHour[hour] ?? 0 }),
      missingHours,
    });
    return findFactor(day, 'precipitation', 12);
  }

  test.each([
    [0, 0],
    [0.4, -3],
    [1.2, -9],
    [2, -15],
    [8, -15],
  ])('%d mm after dry hours gives %i points', (precipMm, expectedPoints) => {
    expect(findNoonFactor({ 12: precipMm })?.points).toBe(expectedPoints);
  });

  test('0.5 mm gives +5 when an hour up to 3 h earlier had more', () => {
    expect(findNoonFactor({ 9: 0.6, 12: 0.5 })).toMatchObject({
      points: 5,
      raw: { precipMm: 0.5, isDrizzleAfterRain: true },
    });
  });

  test.each([
    ['the rain was 4 h earlier', { 8: 3, 12: 0.4 }, -3],
    ['the earlier hour had only 0.5 mm', { 11: 0.5, 12: 0.4 }, -3],
    ['the hour has more than 0.5 mm', { 11: 3, 12: 0.55 }, -4],
    ['the hour is dry', { 11: 3 }, 0],
  ])(
    'there is no drizzle bonus when %s',
    (_name, precipMmByHour, expectedPoints) => {
      expect(findNoonFactor(precipMmByHour)?.points).toBe(expectedPoints);
    },
  );

  test('a missing hour does not extend the 3 h', () => {
    expect(findNoonFactor({ 8: 3, 12: 0.4 }, [10])?.points).toBe(-3);
  });
});

describe('pressure', () => {
  test.each([
    [2, 10],
    [0, 10],
    [-0.5, 10],
    [-1, 6],
    [-1.75, 0],
    [-3, -10],
    [-6, -10],
  ])(
    'a change of %d hPa in 3 h gives %i points',
    (changeHpa, expectedPoints) => {
      const day = buildDayForecast({
        getWeather: hour => ({
          pressureHpa: hour === 9 ? 1010 - changeHpa : 1010,
        }),
      });

      expect(findFactor(day, 'pressure', 12)).toMatchObject({
        points: expectedPoints,
        raw: { pressureHpa: 1010, changeHpa },
      });
    },
  );

  test('the trend at midnight starts at 21:00 of the previous date', () => {
    const day = buildDayForecast({
      getWeather: hour => ({ pressureHpa: hour === -3 ? 1014 : 1010 }),
    });

    expect(findFactor(day, 'pressure', 0)?.raw).toMatchObject({
      changeHpa: -4,
    });
  });

  test('there is no trend when the hour 3 h earlier is missing', () => {
    const day = buildDayForecast({ missingHours: [9] });

    expect(findFactor(day, 'pressure', 12)).toMatchObject({
      points: 0,
      raw: { changeHpa: null },
    });
  });
});

describe('temperature', () => {
  test.each([
    [-12, 5],
    [-6, 5],
    [-4, 2],
    [-3, 0],
    [0, 0],
    [3, 0],
    [5, -3],
    [6, -5],
    [12, -5],
  ])(
    '%i °C from the seasonal norm gives %i points',
    (anomalyC, expectedPoints) => {
      const day = buildDayForecast({
        getWeather: (_hour, normC) => ({ tempC: normC + anomalyC }),
      });

      expect(findFactor(day, 'temperature', 12)).toMatchObject({
        points: expectedPoints,
        raw: { anomalyC: expect.closeTo(anomalyC) },
      });
    },
  );
});

describe('species weights on -20 for wind, -15 for precipitation and +5 for temperature', () => {
  const day = buildDayForecast({
    getWeather: () => ({ windKmh: 40, precipMm: 2, tempC: -10 }),
  });

  test.each([
    ['general', [-20, -15, 5]],
    ['roe', [-20, -15, 5]],
    ['boar', [-14, -7, 4]],
    ['fox', [-16, -12, 4]],
    ['red', [-20, -10, 5]],
    ['fallow', [-18, -13, 3]],
    ['hare', [-20, -15, 3]],
    ['raccoon', [-12, -9, 0]],
    ['badger', [-12, -7, 0]],
  ] as const)('%s gets %j', (scoreId, expectedPoints) => {
    const keys = ['wind', 'precipitation', 'temperature'] as const;

    expect(keys.map(key => findFactor(day, key, 12, scoreId)?.points)).toEqual(
      expectedPoints,
    );
  });
});
