import type { JSX } from 'react';
import { G, Path } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors';
import type { Circle, PositionedTile, TileShapes } from '../../../types/map';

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
        <Path
          d={builtUpAreas.map(formatCirclePath).join('')}
          fill={mapColors.builtUpArea}
        />
      )}
    </G>
  );
}

/** All circles share one path, because each SVG element is a native view. */
function formatCirclePath({ x, y, radius }: Circle): string {
  const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 0`;
  const diameter = 2 * Number(radius.toFixed(1));
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} ${-diameter} 0`;
}
