import type { Coordinates } from '../../types/location';
import type { TownData } from '../../types/map';
import type { Translate } from '../../types/translate';
import { formatCompassPoint } from '../format/formatWindValues';
import { findNearestTown } from './findNearestTown';

const MAX_IN_TOWN_DISTANCE_KM = 1;

/** Returns a text such as "8 km SW of Heinade", or null if no town is within 100 km. */
export function formatPositionCaption(
  t: Translate,
  mapData: TownData,
  position: Coordinates,
): string | null {
  const nearest = findNearestTown(mapData, position);
  if (!nearest) {
    return null;
  }
  const town = nearest.town.name;
  if (nearest.distanceKm < MAX_IN_TOWN_DISTANCE_KM) {
    return t('locations.map.inTown', { town });
  }
  return t('locations.map.offsetFromTown', {
    town,
    distanceKm: Math.round(nearest.distanceKm),
    direction: formatCompassPoint(t, nearest.bearingDeg),
  });
}
