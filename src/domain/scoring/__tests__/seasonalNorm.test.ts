import { createSeasonalNorm } from '../seasonalNorm';

// 20 July is day 201, the warmest of the northern year.
test.each([
  ['the equator at 15:00 solar time', 0, 0, 0, '2027-07-20T15:00Z', 30],
  ['the equator at 03:00 solar time', 0, 0, 0, '2027-07-20T03:00Z', 24],
  ['the equator at 90° E, 15:00 solar time', 0, 90, 0, '2027-07-20T09:00Z', 30],
  ['the equator at 1,000 m', 0, 0, 1000, '2027-07-20T15:00Z', 24.5],
  ['50° N in July', 50, 0, 0, '2027-07-20T09:00Z', 21],
  ['50° N in October', 50, 0, 0, '2027-10-19T09:00Z', 12.55],
  ['50° N in January', 50, 0, 0, '2027-01-18T09:00Z', 4],
  ['50° S in July', -50, 0, 0, '2027-07-20T09:00Z', 4],
])('returns the norm of %s', (_name, lat, lon, elevationM, time, expectedC) => {
  const getNorm = createSeasonalNorm(
    { lat, lon },
    elevationM,
    time.slice(0, 10),
  );

  expect(getNorm(Date.parse(time))).toBeCloseTo(expectedC, 1);
});
