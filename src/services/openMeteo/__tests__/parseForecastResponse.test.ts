import fc from 'fast-check';
import { buildLocation } from '../../../../test/builders';
import type { FetchedForecast } from '../../../types/services';
import {
  HOURLY_VARIABLES,
  parseForecastResponse,
} from '../parseForecastResponse';
import { buildResponse, FIRST_UNIX_SECONDS } from './buildResponse';

function parseBody(body: unknown) {
  return parseForecastResponse(body, buildLocation()) as FetchedForecast;
}

test('an hour takes its instantaneous values from its own sample', () => {
  expect(parseBody(buildResponse()).hours[0]).toMatchObject({
    locationId: 'solling',
    time: '2027-10-09T04:00:00.000Z',
    tempC: 7.4,
    windKmh: 11.2,
    windDirDeg: 250,
    pressureHpa: 1016.3,
    cloudPct: 40,
  });
});

test('an hour takes precipitation, gusts and the code from the next sample', () => {
  expect(parseBody(buildResponse()).hours[0]).toMatchObject({
    precipMm: 0.3,
    gustKmh: 25,
    weatherCode: 51,
  });
});

test.each(['temperature_2m', 'wind_speed_10m', 'pressure_msl'])(
  'an hour whose %s is null is dropped',
  name => {
    const { hours } = parseBody(buildResponse({ [name]: [null, 1, 1] }));

    expect(hours.map(hour => hour.time)).toEqual(['2027-10-09T05:00:00.000Z']);
  },
);

test('trailing nulls in precipitation leave the earlier hours usable', () => {
  const { hours } = parseBody(buildResponse({ precipitation: [0, 0, null] }));

  expect(hours.map(hour => hour.time)).toEqual(['2027-10-09T04:00:00.000Z']);
});

test('an hour without a wind direction is kept', () => {
  const { hours } = parseBody(
    buildResponse({ wind_direction_10m: [null, 1, 1] }),
  );

  expect(hours[0].windDirDeg).toBeNull();
});

test('samples on UTC half hours keep their time', () => {
  const time = [1800, 5400, 9000].map(offset => FIRST_UNIX_SECONDS + offset);

  expect(parseBody(buildResponse({ time })).hours[0].time).toBe(
    '2027-10-09T04:30:00.000Z',
  );
});

test('a nautical zone is accepted', () => {
  expect(
    parseBody({ ...buildResponse(), timezone: 'Etc/GMT+1' }).timeZone,
  ).toBe('Etc/GMT+1');
});

test("an unknown zone is replaced by the location's zone", () => {
  expect(
    parseBody({ ...buildResponse(), timezone: 'Europe/Atlantis' }).timeZone,
  ).toBe('Europe/Berlin');
});

test('a missing elevation is sea level', () => {
  expect(
    parseBody({ ...buildResponse(), elevation: undefined }).elevationM,
  ).toBe(0);
});

test.each([
  ['a short column', buildResponse({ precipitation: [0] })],
  ['a missing column', buildResponse({ pressure_msl: undefined })],
  ['text in a column', buildResponse({ temperature_2m: ['7', '8', '9'] })],
  ['descending times', buildResponse({ time: [7200, 3600, 0] })],
  ['an error object', { error: true, reason: 'Invalid latitude' }],
])('a body with %s is invalid', (_description, body) => {
  expect(parseBody(body)).toEqual({ error: 'invalid' });
});

test('any JSON value in any field gives hours or the error "invalid"', () => {
  const columnValue = fc.oneof(
    fc.jsonValue(),
    fc.array(fc.oneof(fc.double(), fc.jsonValue()), {
      minLength: 3,
      maxLength: 3,
    }),
  );
  const hourlyOverrides = fc.dictionary(
    fc.constantFrom('time', ...HOURLY_VARIABLES),
    columnValue,
    { maxKeys: 1 },
  );
  const overrides = fc.dictionary(
    fc.constantFrom('timezone', 'elevation', 'hourly'),
    fc.jsonValue(),
    { maxKeys: 1 },
  );

  fc.assert(
    fc.property(hourlyOverrides, overrides, (hourly, fields) => {
      const result = parseForecastResponse(
        { ...buildResponse(hourly), ...fields },
        buildLocation(),
      );
      return 'error' in result
        ? result.error === 'invalid'
        : result.hours.every(hour => Number.isFinite(hour.tempC));
    }),
    { numRuns: 1000 },
  );
});
