import { RADIANS_PER_DEGREE } from '../../utils/math';
import { computeJulianCenturies, type EclipticPosition } from './coordinates';
import {
  LATITUDE_TERMS,
  LONGITUDE_AND_DISTANCE_TERMS,
  type PeriodicTerm,
} from './moonTerms';

const MEAN_DISTANCE_KM = 385_000.56;
const RADIANS_PER_TERM_UNIT = RADIANS_PER_DEGREE / 1_000_000;

/** Meeus chapter 47 with shortened tables, and without the factor E, which is under 0.001° from 1900 to 2100. */
export function computeMoonPosition(timestamp: number): EclipticPosition {
  const centuries = computeJulianCenturies(timestamp);
  const computeAngle = (constant: number, linear: number, square = 0): number =>
    (constant + centuries * (linear + centuries * square)) * RADIANS_PER_DEGREE;

  // 47.1 to 47.5
  const meanLongitude = computeAngle(218.3164477, 481267.88123421, -0.0015786);
  const elongation = computeAngle(297.8501921, 445267.1114034, -0.0018819);
  const sunAnomaly = computeAngle(357.5291092, 35999.0502909, -0.0001536);
  const moonAnomaly = computeAngle(134.9633964, 477198.8675055, 0.0087414);
  const latitudeArgument = computeAngle(93.272095, 483202.0175233, -0.0036539);

  const computeArgument = (term: PeriodicTerm): number =>
    term.D * elongation +
    term.M * sunAnomaly +
    term.Mp * moonAnomaly +
    term.F * latitudeArgument;

  // The sums start with the additive terms for Venus, Jupiter and the earth's flattening.
  const argumentA1 = computeAngle(119.75, 131.849);
  const argumentA2 = computeAngle(53.09, 479264.29);
  const argumentA3 = computeAngle(313.45, 481266.484);
  let longitudeSum =
    3958 * Math.sin(argumentA1) +
    1962 * Math.sin(meanLongitude - latitudeArgument) +
    318 * Math.sin(argumentA2);
  let latitudeSum =
    -2235 * Math.sin(meanLongitude) +
    382 * Math.sin(argumentA3) +
    175 * Math.sin(argumentA1 - latitudeArgument) +
    175 * Math.sin(argumentA1 + latitudeArgument) +
    127 * Math.sin(meanLongitude - moonAnomaly) -
    115 * Math.sin(meanLongitude + moonAnomaly);
  let distanceSumM = 0;

  for (const term of LONGITUDE_AND_DISTANCE_TERMS) {
    const argument = computeArgument(term);
    longitudeSum += term.sine * Math.sin(argument);
    distanceSumM += term.cosine * Math.cos(argument);
  }
  for (const term of LATITUDE_TERMS) {
    latitudeSum += term.sine * Math.sin(computeArgument(term));
  }

  return {
    longitude: meanLongitude + longitudeSum * RADIANS_PER_TERM_UNIT,
    latitude: latitudeSum * RADIANS_PER_TERM_UNIT,
    distanceKm: MEAN_DISTANCE_KM + distanceSumM / 1000,
  };
}
