import { geoArea, geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import type { MultiLineString, MultiPolygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { merge, mesh } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';
import { TILE_EXTENT } from '../../src/domain/map/layOutTiles';
import type { ShapeData, TileLevel } from '../../src/types/map';

interface LevelSource {
  atlasFile: string;
  tileCount: number;
  columns: [first: number, last: number];
  rows: [first: number, last: number];
}

type Atlas = TopoJson.Topology<{ countries: TopoJson.GeometryCollection }>;

/** Neighbouring tiles overlap by this many tile units, which hides anti-aliasing seams. */
const TILE_OVERLAP = 8;
/** A vertex closer than this many tile units to the previous one is dropped. */
const MIN_SEGMENT_LENGTH = 3;

export function buildShapeData(): ShapeData {
  return {
    // From 85° N to 67° S.
    world: buildLevel({
      atlasFile: require.resolve('world-atlas/countries-50m.json'),
      tileCount: 16,
      columns: [0, 15],
      rows: [0, 11],
    }),
    // From 28° W to 45° E, and from 72° N to 32° N.
    europe: buildLevel({
      atlasFile: require.resolve('world-atlas/countries-10m.json'),
      tileCount: 64,
      columns: [27, 39],
      rows: [13, 25],
    }),
  };
}

function buildLevel(source: LevelSource): TileLevel {
  const { atlasFile, tileCount, columns, rows } = source;
  const atlas = JSON.parse(readFileSync(atlasFile, 'utf8')) as Atlas;
  const land = mergeCountries(atlas);
  const borders = mesh(
    atlas,
    atlas.objects.countries,
    (first, second) => first !== second,
  );

  const tiles: TileLevel['tiles'] = {};
  for (let column = columns[0]; column <= columns[1]; column++) {
    for (let row = rows[0]; row <= rows[1]; row++) {
      const projection = createTileProjection(tileCount, column, row);
      tiles[`${column}/${row}`] = {
        land: renderPath(land, projection),
        borders: renderPath(borders, projection),
      };
    }
  }
  return { tileCount, tiles };
}

function mergeCountries(atlas: Atlas): MultiPolygon {
  const countries = atlas.objects.countries.geometries.filter(
    geometry => geometry.type === 'Polygon' || geometry.type === 'MultiPolygon',
  );
  // Quantization reverses the winding of some islets, and d3 reads those as the rest of the globe.
  const coordinates = merge(atlas, countries).coordinates.filter(
    rings => geoArea({ type: 'Polygon', coordinates: rings }) < Math.PI,
  );
  return { type: 'MultiPolygon', coordinates };
}

function createTileProjection(
  tileCount: number,
  column: number,
  row: number,
): GeoProjection {
  const worldSize = tileCount * TILE_EXTENT;
  return geoMercator()
    .precision(0)
    .scale(worldSize / (2 * Math.PI))
    .translate([
      worldSize / 2 - column * TILE_EXTENT,
      worldSize / 2 - row * TILE_EXTENT,
    ])
    .clipExtent([
      [-TILE_OVERLAP, -TILE_OVERLAP],
      [TILE_EXTENT + TILE_OVERLAP, TILE_EXTENT + TILE_OVERLAP],
    ]);
}

function renderPath(
  geometry: MultiPolygon | MultiLineString,
  projection: GeoProjection,
): string {
  const path = geoPath(projection).digits(0)(geometry) ?? '';
  return path.split('M').slice(1).map(compactSubpath).join('');
}

/** Rewrites `10,20L15,18Z` with relative coordinates, as `M10 20l5-2z`. */
function compactSubpath(subpath: string): string {
  const isClosed = subpath.endsWith('Z');
  const [start = [], ...vertices] = subpath
    .replace('Z', '')
    .split('L')
    .map(pair => pair.split(',').map(Number));
  let [previousX = 0, previousY = 0] = start;
  const segments: string[] = [];
  for (const [x = 0, y = 0] of vertices) {
    if (Math.hypot(x - previousX, y - previousY) >= MIN_SEGMENT_LENGTH) {
      segments.push(`${x - previousX} ${y - previousY}`);
      [previousX, previousY] = [x, y];
    }
  }
  if (segments.length < (isClosed ? 2 : 1)) {
    return '';
  }
  const offsets = segments.join(' ').replaceAll(' -', '-');
  return `M${start.join(' ')}l${offsets}${isClosed ? 'z' : ''}`;
}
