import { RADIANS_PER_DEGREE } from '../../utils/math';
import { computeJulianCenturies, type EclipticPosition } from './coordinates';

const SEMI_MAJOR_AXIS_KM = 149_598_023;
const ABERRATION_DEG = -0.00569;

/** Meeus 25.2 to 25.5; the longitude is accurate to 0.01°. */
export function computeSunPosition(timestamp: number): EclipticPosition {
  const centuries = computeJulianCenturies(timestamp);
  const meanLongitudeDeg = 280.46646 + 36000.76983 * centuries;
  const meanAnomaly =
    (357.52911 + 35999.05029 * centuries) * RADIANS_PER_DEGREE;
  const eccentricity = 0.016708634 - 0.000042037 * centuries;
  const equationOfCenterDeg =
    (1.914602 - 0.004817 * centuries) * Math.sin(meanAnomaly) +
    (0.019993 - 0.000101 * centuries) * Math.sin(2 * meanAnomaly) +
    0.000289 * Math.sin(3 * meanAnomaly);
  const trueAnomaly = meanAnomaly + equationOfCenterDeg * RADIANS_PER_DEGREE;

  return {
    longitude:
      (meanLongitudeDeg + equationOfCenterDeg + ABERRATION_DEG) *
      RADIANS_PER_DEGREE,
    latitude: 0,
    distanceKm:
      (SEMI_MAJOR_AXIS_KM * (1 - eccentricity ** 2)) /
      (1 + eccentricity * Math.cos(trueAnomaly)),
  };
}
