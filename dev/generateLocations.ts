import type { Location } from '../src/types/location';
import { SOLLING } from './sampleData';

const GRID_COLUMN_COUNT = 4;

/** Returns locations named "Ground 1" and up, on a grid of 1° across Germany. */
export function generateLocations(locationCount: number): Location[] {
  return Array.from({ length: locationCount }, (_, index) => ({
    ...SOLLING,
    id: `location-${index + 1}`,
    name: `Ground ${index + 1}`,
    lat: 49 + Math.floor(index / GRID_COLUMN_COUNT),
    lon: 8.5 + (index % GRID_COLUMN_COUNT),
  }));
}
