import type { Coordinates } from './location';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** The centre of the map, which is the position of the pin, and its zoom. */
export interface Camera extends Coordinates {
  /** Degrees of longitude across the width of the map. */
  spanDeg: number;
}

export interface Town extends Coordinates {
  name: string;
  /** Rounded to a power of 1.6. */
  population: number;
  /** Index into `MapData.regions`. */
  regionIndex: number;
}

/** A town whose name and region are not decoded yet. See townEncoding.ts. */
export interface TownRecord extends Coordinates {
  population: number;
  cell: string;
  keysEnd: number;
}

/** The distance and the bearing from `town` to a position. */
export interface TownOffset {
  town: Town;
  distanceKm: number;
  bearingDeg: number;
}

export interface Country {
  /** Keyed by language code. */
  names: Record<string, string>;
  camera: Camera;
}

export interface TownData {
  /** The encoded towns of each 1° cell by cell index, largest first. See townEncoding.ts. */
  cells: Record<number, string>;
  /** See prefixIndex.ts. */
  prefixIndex: Record<string, string>;
  /** Each entry is a two-letter country code followed by the name of the region. */
  regions: string[];
  countries: Record<string, Country>;
}

/** SVG path data in tile units. */
export interface TileShapes {
  land: string;
  borders: string;
}

export interface TileLevel {
  /** Tiles along each side of the Web Mercator square. */
  tileCount: number;
  /** Keyed by `column/row`. A missing key means that the level does not cover the tile. */
  tiles: Record<string, TileShapes>;
}

export interface ShapeData {
  world: TileLevel;
  europe: TileLevel;
}

export interface MapData extends TownData, ShapeData {}

/** `x` and `y` are the top left corner, and `scale` is in points per tile unit. */
export interface PositionedTile extends Point, TileShapes {
  key: string;
  scale: number;
}

export interface Circle extends Point {
  radius: number;
}

export interface TownLabel {
  name: string;
  dot: Point;
  /** The rectangle around both the dot and the text. */
  bounds: Rectangle;
  /** The point on the centre line of the text to which `textAnchor` refers. */
  textOrigin: Point;
  textAnchor: 'start' | 'middle' | 'end';
  isMajor: boolean;
}

export interface DistanceRing extends Circle {
  distanceKm: number;
  labelBounds: Rectangle;
}

/** Everything to draw, in points from the top left corner of the map. */
export interface Viewport {
  tiles: PositionedTile[];
  builtUpAreas: Circle[];
  rings: DistanceRing[];
  labels: TownLabel[];
}
