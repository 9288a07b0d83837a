import type {
  Camera,
  PositionedTile,
  Rectangle,
  ShapeData,
  Size,
  TileLevel,
} from '../../types/map';
import { computeModulo } from '../../utils/math';
import { projectCoordinates } from './geometry';

/** The side of a tile in the units of its path data. */
export const TILE_EXTENT = 1024;

const MAX_DETAILED_SPAN_DEG = 8;

/** Returns the tiles that cover `canvas`, from the detailed level if that covers all of it. */
export function layOutTiles(
  mapData: ShapeData,
  camera: Camera,
  size: Size,
  canvas: Rectangle,
): PositionedTile[] {
  if (camera.spanDeg <= MAX_DETAILED_SPAN_DEG) {
    const tiles = layOutLevel(mapData.europe, camera, size, canvas);
    if (tiles.every(tile => tile !== null)) {
      return tiles;
    }
  }
  return layOutLevel(mapData.world, camera, size, canvas).filter(
    tile => tile !== null,
  );
}

function layOutLevel(
  level: TileLevel,
  camera: Camera,
  size: Size,
  canvas: Rectangle,
): (PositionedTile | null)[] {
  const pointsPerDegree = size.width / camera.spanDeg;
  const tileSize = (360 / level.tileCount) * pointsPerDegree;
  const center = projectCoordinates(camera);
  const worldLeft = size.width / 2 - (center.x + 180) * pointsPerDegree;
  const worldTop = size.height / 2 - (center.y + 180) * pointsPerDegree;
  const columns = listTileIndexes(canvas.x - worldLeft, canvas.width, tileSize);
  const rows = listTileIndexes(canvas.y - worldTop, canvas.height, tileSize);

  return columns.flatMap(column =>
    rows.map(row => {
      const key = `${computeModulo(column, level.tileCount)}/${row}`;
      const shapes = level.tiles[key];
      if (!shapes) {
        return null;
      }
      return {
        ...shapes,
        key,
        x: worldLeft + column * tileSize,
        y: worldTop + row * tileSize,
        scale: tileSize / TILE_EXTENT,
      };
    }),
  );
}

function listTileIndexes(
  offset: number,
  length: number,
  tileSize: number,
): number[] {
  const first = Math.floor(offset / tileSize);
  const last = Math.floor((offset + length) / tileSize);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
