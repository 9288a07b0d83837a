import { buildLocation } from '../../../../test/builders';
import { TROMSO } from '../../../../test/referenceLocations';
import { getDateRange } from '../../../utils/timeZone';
import {
  computeMoonAltitude,
  computeSunAltitude,
  createAltitudeInterpolator,
  getSkyState,
} from '../sky';

// The sun sets at 18:42, and nautical dusk is at 19:54.
test.each([
  ['15:48', 'day'],
  ['18:30', 'twilight'],
  ['19:50', 'twilight'],
  ['20:00', 'night'],
])('the sky at %s is %s', (time, expectedState) => {
  expect(
    getSkyState(buildLocation(), Date.parse(`2027-10-09T${time}+02:00`)),
  ).toBe(expectedState);
});

test('noon in polar night is twilight', () => {
  expect(getSkyState(TROMSO, Date.parse('2027-12-21T12:00+01:00'))).toBe(
    'twilight',
  );
});

test.each([
  ['sun', computeSunAltitude],
  ['moon', computeMoonAltitude],
] as const)(
  'the interpolated altitude of the %s is within 0.05° of the series',
  (body, computeAltitude) => {
    const range = getDateRange(TROMSO.timeZone, '2027-10-31');
    const timestamp = Date.parse('2027-10-31T05:00+01:00');

    const getAltitudeDeg = createAltitudeInterpolator(body, TROMSO, range);

    expect(getAltitudeDeg(timestamp)).toBeCloseTo(
      computeAltitude(TROMSO, timestamp),
      1,
    );
  },
);
