import { RADIANS_PER_DEGREE } from '../../utils/math';
import { computeJulianCenturies, type EclipticPosition } from './coordinates';

const SEMI_MAJOR_AXIS_KM = 149_598_023;
const ABERRATION_DEG = -0.00569;

/**
 * Returns the main perturbations of the longitude: two by Venus, one by Jupiter, one by the moon and
 * one of long period (Meeus, Astronomical Formulae for Calculators).
 */
function computePerturbationDeg(centuriesSince1900: number): number {
  const computeAngle = (constant: number, linear: number): number =>
    (constant + linear * centuriesSince1900) * RADIANS_PER_DEGREE;
  return (
    0.00134 * Math.cos(computeAngle(153.23, 22518.7541)) +
    0.00154 * Math.cos(computeAngle(216.57, 45037.5082)) +
    0.002 * Math.cos(computeAngle(312.69, 32964.3577)) +
    0.00179 * Math.sin(computeAngle(350.74, 445267.1142)) +
    0.00178 * Math.sin(computeAngle(231.19, 20.2))
  );
}

/** Meeus 25.2 to 25.5. */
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
      (meanLongitudeDeg +
        equationOfCenterDeg +
        computePerturbationDeg(centuries + 1) +
        ABERRATION_DEG) *
      RADIANS_PER_DEGREE,
    latitude: 0,
    distanceKm:
      (SEMI_MAJOR_AXIS_KM * (1 - eccentricity ** 2)) /
      (1 + eccentricity * Math.cos(trueAnomaly)),
  };
}
