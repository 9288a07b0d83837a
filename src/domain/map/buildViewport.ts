import type {
  Camera,
  DistanceRing,
  MapData,
  Point,
  Rectangle,
  Size,
  TownRecord,
  Viewport,
} from '../../types/map';
import { createScreenProjection, panCamera } from './camera';
import { findTownsInArea } from './findTownsInArea';
import { computeKmPerLonDegree } from './geometry';
import { haveOverlap, layOutLabels } from './layOutLabels';
import { layOutTiles } from './layOutTiles';

/** The canvas extends beyond each edge by this share of the map, which a drag reveals. */
const CANVAS_MARGIN_RATIO = 0.5;
/** The minimum population of a town per degree of `spanDeg`, in the order of trial. */
const POPULATION_THRESHOLDS_PER_DEGREE = [8000, 2000, 400, 0];
const MIN_CANVAS_TOWN_COUNT = 180;
const MAX_LABEL_CANDIDATE_COUNT = 120;
const MAX_BUILT_UP_AREA_COUNT = 400;
const INHABITANTS_PER_KM2 = 2500;
const RING_DISTANCES_KM = [1, 2, 5, 10, 20, 50, 100, 200];
const RING_LABEL_SIZE: Size = { width: 44, height: 16 };
/** Across a wider map, the scale of Web Mercator varies too much for a circle. */
const MAX_RING_SPAN_DEG = 8;

/** Returns the area that `buildViewport` fills, relative to a map of `size`. */
export function getCanvasBounds({ width, height }: Size): Rectangle {
  return {
    x: -width * CANVAS_MARGIN_RATIO,
    y: -height * CANVAS_MARGIN_RATIO,
    width: width * (1 + 2 * CANVAS_MARGIN_RATIO),
    height: height * (1 + 2 * CANVAS_MARGIN_RATIO),
  };
}

/** Lays out the map for `camera`. No label overlaps one of `obstacles`. */
export function buildViewport(
  mapData: MapData,
  camera: Camera,
  size: Size,
  obstacles: readonly Rectangle[],
): Viewport {
  const canvas = getCanvasBounds(size);
  const widthKm = camera.spanDeg * computeKmPerLonDegree(camera.lat);
  const pointsPerKm = size.width / widthKm;
  const projectToScreen = createScreenProjection(camera, size);

  const towns = findCanvasTowns(mapData, camera, size)
    .sort((first, second) => second.population - first.population)
    .map(town => ({ town, dot: projectToScreen(town) }));
  const labelCandidates = towns
    .filter(({ dot }) => isVisible(dot, size))
    .slice(0, MAX_LABEL_CANDIDATE_COUNT);
  const rings =
    camera.spanDeg > MAX_RING_SPAN_DEG
      ? []
      : layOutRings(size, pointsPerKm, obstacles);

  return {
    tiles: layOutTiles(mapData, camera, size, canvas),
    builtUpAreas: towns
      .slice(0, MAX_BUILT_UP_AREA_COUNT)
      .map(({ town, dot }) => ({
        x: dot.x,
        y: dot.y,
        radius: estimateRadiusKm(town) * pointsPerKm,
      })),
    rings,
    labels: layOutLabels(labelCandidates, size, [
      ...obstacles,
      ...rings.map(ring => ring.labelBounds),
    ]),
  };
}

/** Lowers the population threshold until the canvas has enough towns, or has all of them. */
function findCanvasTowns(
  mapData: MapData,
  camera: Camera,
  size: Size,
): TownRecord[] {
  const canvas = getCanvasBounds(size);
  const top = panCamera(camera, { x: 0, y: canvas.height / 2 }, size);
  const bottom = panCamera(camera, { x: 0, y: -canvas.height / 2 }, size);
  const area = {
    center: { lat: (top.lat + bottom.lat) / 2, lon: camera.lon },
    latRadiusDeg: (top.lat - bottom.lat) / 2,
    lonRadiusDeg: (camera.spanDeg * canvas.width) / size.width / 2,
  };
  let towns: TownRecord[] = [];
  for (const inhabitantsPerDegree of POPULATION_THRESHOLDS_PER_DEGREE) {
    towns = findTownsInArea(
      mapData,
      area,
      inhabitantsPerDegree * camera.spanDeg,
    );
    if (towns.length >= MIN_CANVAS_TOWN_COUNT) {
      break;
    }
  }
  return towns;
}

/** Returns the two largest rings that fit the map and whose labels are clear of `obstacles`. */
function layOutRings(
  size: Size,
  pointsPerKm: number,
  obstacles: readonly Rectangle[],
): DistanceRing[] {
  const center = { x: size.width / 2, y: size.height / 2 };
  const maxRadius = Math.min(center.x, center.y) - RING_LABEL_SIZE.height / 2;
  return RING_DISTANCES_KM.map(distanceKm => {
    const radius = distanceKm * pointsPerKm;
    const labelBounds = {
      ...RING_LABEL_SIZE,
      x: center.x - RING_LABEL_SIZE.width / 2,
      y: center.y - radius - RING_LABEL_SIZE.height / 2,
    };
    return { ...center, radius, distanceKm, labelBounds };
  })
    .filter(ring => ring.radius <= maxRadius)
    .slice(-2)
    .filter(
      ring => !obstacles.some(other => haveOverlap(ring.labelBounds, other)),
    );
}

function estimateRadiusKm(town: TownRecord): number {
  return Math.sqrt(town.population / INHABITANTS_PER_KM2 / Math.PI);
}

function isVisible({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}
