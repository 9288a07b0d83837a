import type { JSX } from 'react';
import { G, Path } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors';
import type { Circle, PositionedTile, TileShapes } from '../../../types/map';
import { formatCirclePath } from './formatCirclePath';

interface MapTerrainProps {
  tiles: PositionedTile[];
  builtUpAreas: Circle[];
}

interface Layer {
  shape: keyof TileShapes;
  fill?: string;
  stroke?: string;
  /** In points. */
  strokeWidth?: number;
}

// The land fill covers the inner half of both coast strokes, and the strokes along tile edges.
const LAYERS: readonly Layer[] = [
  { shape: 'land', stroke: mapColors.shallowWater, strokeWidth: 10 },
  { shape: 'land', stroke: mapColors.coastline, strokeWidth: 1.6 },
  { shape: 'land', fill: mapColors.land },
  { shape: 'borders', stroke: mapColors.countryBorder, strokeWidth: 0.9 },
];

export default function MapTerrain({
  tiles,
  builtUpAreas,
}: MapTerrainProps): JSX.Element {
  return (
    <G strokeLinejoin="round">
      {LAYERS.map(({ shape, fill = 'none', stroke, strokeWidth = 0 }) =>
        tiles
          .filter(tile => tile[shape] !== '')
          .map(tile => (
            <Path
              key={tile.key}
              d={tile[shape]}
              transform={`translate(${tile.x} ${tile.y}) scale(${tile.scale})`}
              fill={fill}
              stroke={stroke}
              strokeWidth={strokeWidth / tile.scale}
            />
          )),
      )}
      {builtUpAreas.length > 0 && (
        <Path d={formatCirclePath(builtUpAreas)} fill={mapColors.builtUpArea} />
      )}
    </G>
  );
}
