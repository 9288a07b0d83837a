import type { AstroDay, MoonPhaseName } from '../../types/astro';
import { MS_PER_DAY } from '../../utils/calendar';
import { computeModulo } from '../../utils/math';
import {
  FULL_TURN,
  normalizeAngle,
  type EclipticPosition,
} from './coordinates';
import { computeMoonPosition } from './moonPosition';
import { computeSunPosition } from './sunPosition';
import type { PositionSamples } from './trajectory';

const MEAN_LUNATION_MS = 29.530589 * MS_PER_DAY;

/** Each iteration divides the error, at first up to 2 days, by at least 5. */
const PHASE_SEARCH_ITERATION_COUNT = 7;

interface FullOrNewMoon {
  name: 'fullMoon' | 'newMoon';
  time: number;
}

/** Returns the moon's longitude minus the sun's, in turns from 0 to 1. */
function computePhase(sun: EclipticPosition, moon: EclipticPosition): number {
  return normalizeAngle(moon.longitude - sun.longitude) / FULL_TURN;
}

function computePhaseAt(timestamp: number): number {
  return computePhase(
    computeSunPosition(timestamp),
    computeMoonPosition(timestamp),
  );
}

/** Meeus 48.1 to 48.3. */
function computeIlluminatedFraction(
  sun: EclipticPosition,
  moon: EclipticPosition,
): number {
  const elongation = Math.acos(
    Math.cos(moon.latitude) * Math.cos(moon.longitude - sun.longitude),
  );
  const phaseAngle = Math.atan2(
    sun.distanceKm * Math.sin(elongation),
    moon.distanceKm - sun.distanceKm * Math.cos(elongation),
  );
  return (1 + Math.cos(phaseAngle)) / 2;
}

/** Names a date by the phases at its start and its end. */
function getPhaseName(startPhase: number, endPhase: number): MoonPhaseName {
  if (startPhase < 0.25) {
    return endPhase < 0.25 ? 'waxingCrescent' : 'firstQuarter';
  }
  if (startPhase < 0.5) {
    return endPhase < 0.5 ? 'waxingGibbous' : 'fullMoon';
  }
  if (startPhase < 0.75) {
    return endPhase < 0.75 ? 'waningGibbous' : 'lastQuarter';
  }
  return endPhase < startPhase ? 'newMoon' : 'waningCrescent';
}

export function computeDatePhase(
  sun: PositionSamples,
  moon: PositionSamples,
): Pick<AstroDay, 'moonPhase' | 'moonPhaseName' | 'illumination'> {
  return {
    moonPhase: computePhase(sun.middle, moon.middle),
    moonPhaseName: getPhaseName(
      computePhase(sun.first, moon.first),
      computePhase(sun.last, moon.last),
    ),
    illumination: computeIlluminatedFraction(sun.middle, moon.middle),
  };
}

/** Returns the illuminated fraction of the disc, 0 to 1. */
export function computeMoonIllumination(timestamp: number): number {
  return computeIlluminatedFraction(
    computeSunPosition(timestamp),
    computeMoonPosition(timestamp),
  );
}

/** Returns the first full moon or new moon after `timestamp`. */
export function findNextFullOrNewMoon(timestamp: number): FullOrNewMoon {
  const phase = computePhaseAt(timestamp);
  const isWaxing = phase < 0.5;
  const targetPhase = isWaxing ? 0.5 : 1;

  let time = timestamp + (targetPhase - phase) * MEAN_LUNATION_MS;
  for (let index = 0; index < PHASE_SEARCH_ITERATION_COUNT; index++) {
    const phaseError =
      computeModulo(computePhaseAt(time) - targetPhase + 0.5, 1) - 0.5;
    time -= phaseError * MEAN_LUNATION_MS;
  }
  return { name: isWaxing ? 'fullMoon' : 'newMoon', time: Math.round(time) };
}
