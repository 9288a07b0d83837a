import { buildLocation } from '../../../../test/builders';
import { TROMSO } from '../../../../test/referenceLocations';
import { getSkyState } from '../sky';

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
