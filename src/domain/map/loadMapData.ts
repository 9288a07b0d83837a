import type { MapData } from '../../types/map';

/** Evaluates the bundled map data on the first call, so that the app starts without it. */
export async function loadMapData(): Promise<MapData> {
  const { MAP_DATA } = await import('../../data/mapData');
  return MAP_DATA;
}
