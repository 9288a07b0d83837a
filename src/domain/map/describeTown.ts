import type { Town, TownData } from '../../types/map';
import { findNearestTown } from './findNearestTown';

interface TownDescription {
  /** The region and the country, such as `Niedersachsen, Germany`. */
  area: string;
  /** Null for a well-known city and for a remote town. */
  largerTownName: string | null;
}

const MIN_REFERENCE_POPULATION = 18000;
const WELL_KNOWN_POPULATION = 100000;

/** Returns what distinguishes `town` from other towns of the same name. */
export function describeTown(
  mapData: TownData,
  town: Town,
  language: string,
): TownDescription {
  const region = mapData.regions[town.regionIndex] ?? '';
  const countryName = mapData.countries[region.slice(0, 2)]?.names[language];
  const minPopulation = Math.max(MIN_REFERENCE_POPULATION, town.population * 2);
  const largerTown =
    town.population < WELL_KNOWN_POPULATION
      ? findNearestTown(mapData, town, minPopulation)
      : null;
  return {
    area: [region.slice(2), countryName].filter(Boolean).join(', '),
    largerTownName: largerTown?.town.name ?? null,
  };
}
