import type { MapData } from '../types/map';
import shapes from './generated/shapes.json';
import towns from './generated/towns.json';

/** The app reads this through `loadMapData` only. A static import would slow its start. */
export const MAP_DATA: MapData = { ...towns, ...shapes };
