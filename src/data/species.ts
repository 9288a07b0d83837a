import { SPECIES_IDS, type Species, type SpeciesId } from '../types/species';
import { SEASONAL_PHASES } from './seasonalPhases';

/** docs/scoring.md credits the camera-trap data of the curves. The weights are estimates. */
const SPECIES_BY_ID: Record<SpeciesId, Species> = {
  roe: {
    id: 'roe',
    hoofed: true,
    hasLegalNight: true,
    hasNightSit: false,
    activityCurve: [
      0.38, 0.38, 0.35, 0.34, 0.44, 0.76, 0.96, 0.75, 0.5, 0.36, 0.29, 0.28,
      0.26, 0.27, 0.26, 0.28, 0.42, 0.81, 1, 0.64, 0.36, 0.38, 0.44, 0.42,
    ],
    curveOrigin: { kind: 'cameraTraps', eventCount: 5631 },
    phases: SEASONAL_PHASES.roe,
    weights: { wind: 1, precipitation: 1, temperature: 1, moon: 0 },
  },
  boar: {
    id: 'boar',
    hoofed: true,
    hasLegalNight: false,
    hasNightSit: true,
    activityCurve: [
      0.6, 0.61, 0.59, 0.5, 0.43, 0.4, 0.31, 0.15, 0.1, 0.1, 0.11, 0.1, 0.1,
      0.06, 0.1, 0.14, 0.17, 0.39, 0.75, 1, 0.84, 0.61, 0.58, 0.57,
    ],
    curveOrigin: { kind: 'cameraTraps', eventCount: 672 },
    phases: SEASONAL_PHASES.boar,
    weights: { wind: 0.7, precipitation: 0.5, temperature: 0.8, moon: 1 },
  },
  fox: {
    id: 'fox',
    hoofed: false,
    hasLegalNight: false,
    hasNightSit: true,
    activityCurve: [
      0.8, 0.7, 0.65, 0.61, 0.62, 0.42, 0.24, 0.16, 0.13, 0.13, 0.14, 0.1, 0.1,
      0.09, 0.09, 0.08, 0.09, 0.24, 0.64, 0.95, 1, 0.89, 0.86, 0.84,
    ],
    curveOrigin: { kind: 'cameraTraps', eventCount: 3333 },
    phases: SEASONAL_PHASES.fox,
    weights: { wind: 0.8, precipitation: 0.8, temperature: 0.8, moon: 0.8 },
  },
  red: {
    id: 'red',
    hoofed: true,
    hasLegalNight: true,
    hasNightSit: false,
    activityCurve: [
      0.6, 0.6, 0.6, 0.6, 0.7, 0.9, 0.8, 0.55, 0.3, 0.2, 0.15, 0.15, 0.15, 0.15,
      0.15, 0.2, 0.35, 0.6, 1, 0.95, 0.75, 0.6, 0.6, 0.6,
    ],
    curveOrigin: { kind: 'estimate' },
    phases: SEASONAL_PHASES.red,
    weights: { wind: 1, precipitation: 0.7, temperature: 1, moon: 0 },
  },
  fallow: {
    id: 'fallow',
    hoofed: true,
    hasLegalNight: true,
    hasNightSit: false,
    activityCurve: [
      0.35, 0.35, 0.35, 0.4, 0.45, 0.7, 1, 0.75, 0.5, 0.4, 0.35, 0.35, 0.35,
      0.35, 0.4, 0.45, 0.55, 0.75, 0.95, 0.8, 0.55, 0.4, 0.35, 0.35,
    ],
    curveOrigin: { kind: 'estimate' },
    phases: SEASONAL_PHASES.fallow,
    weights: { wind: 0.9, precipitation: 0.9, temperature: 0.6, moon: 0 },
  },
  hare: {
    id: 'hare',
    hoofed: false,
    hasLegalNight: false,
    hasNightSit: false,
    activityCurve: [
      0.18, 0.33, 0.36, 0.42, 0.4, 0.64, 0.4, 0.29, 0.21, 0.11, 0.09, 0.06,
      0.03, 0.03, 0.03, 0.09, 0.14, 0.4, 1, 0.47, 0.16, 0.13, 0.13, 0.1,
    ],
    curveOrigin: { kind: 'cameraTraps', eventCount: 237 },
    phases: SEASONAL_PHASES.hare,
    weights: { wind: 1, precipitation: 1, temperature: 0.5, moon: 1 },
  },
  raccoon: {
    id: 'raccoon',
    hoofed: false,
    hasLegalNight: false,
    hasNightSit: true,
    activityCurve: [
      0.98, 0.84, 0.87, 1, 0.69, 0.43, 0.14, 0.02, 0, 0, 0, 0, 0, 0, 0, 0, 0,
      0.11, 0.51, 0.73, 0.67, 0.68, 0.82, 0.86,
    ],
    curveOrigin: { kind: 'cameraTraps', eventCount: 229 },
    phases: SEASONAL_PHASES.raccoon,
    weights: { wind: 0.6, precipitation: 0.6, temperature: 0, moon: 0.5 },
  },
  badger: {
    id: 'badger',
    hoofed: false,
    hasLegalNight: false,
    hasNightSit: true,
    activityCurve: [
      0.68, 0.68, 0.75, 0.72, 0.59, 0.26, 0.06, 0.02, 0.02, 0, 0, 0, 0.01, 0.02,
      0, 0, 0.02, 0.15, 0.51, 1, 0.97, 0.77, 0.82, 0.79,
    ],
    curveOrigin: { kind: 'cameraTraps', eventCount: 831 },
    phases: SEASONAL_PHASES.badger,
    weights: { wind: 0.6, precipitation: 0.5, temperature: 0, moon: 0.5 },
  },
};

export function getSpecies(id: SpeciesId): Species {
  return SPECIES_BY_ID[id];
}

/** In display order. */
export const ALL_SPECIES: readonly Species[] = SPECIES_IDS.map(getSpecies);
