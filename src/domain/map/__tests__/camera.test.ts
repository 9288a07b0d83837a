import { MAP_DATA } from '../../../data/mapData';
import type { Camera } from '../../../types/map';
import {
  createCloseUpCamera,
  createScreenProjection,
  getCountryCamera,
  MAX_SPAN_DEG,
  panCamera,
  zoomCamera,
} from '../camera';
import { computeKmPerLonDegree } from '../geometry';

const SIZE = { width: 360, height: 300 };
const CAMERA = { lat: 51.77, lon: 9.58, spanDeg: 0.5 };

const computeWidthKm = (camera: Camera) =>
  camera.spanDeg * computeKmPerLonDegree(camera.lat);

test('opens 30 km wide where towns are dense', () => {
  expect(computeWidthKm(createCloseUpCamera(MAP_DATA, CAMERA))).toBeCloseTo(30);
});

test('opens wider in Lapland', () => {
  const camera = createCloseUpCamera(MAP_DATA, { lat: 66.6, lon: 19.8 });
  expect(computeWidthKm(camera)).toBeGreaterThan(100);
});

test('centres the camera of Austria in Austria', () => {
  expect(getCountryCamera(MAP_DATA, 'AT')).toMatchObject({
    lat: expect.closeTo(47.6, 0),
    lon: expect.closeTo(13.3, 0),
  });
});

test('shows Europe for an unknown country code', () => {
  expect(getCountryCamera(MAP_DATA, '150')).toMatchObject({ lat: 51, lon: 11 });
});

test('moves the former centre by the translation of a drag', () => {
  const camera = panCamera(CAMERA, { x: 40, y: -25 }, SIZE);
  expect(createScreenProjection(camera, SIZE)(CAMERA)).toEqual({
    x: expect.closeTo(220),
    y: expect.closeTo(125),
  });
});

test('wraps a drag across the antimeridian', () => {
  const camera = { lat: 0, lon: 179, spanDeg: 36 };
  expect(panCamera(camera, { x: -30, y: 0 }, SIZE).lon).toBeCloseTo(-178);
});

test('limits zooming out', () => {
  expect(zoomCamera(CAMERA, 0.0001).spanDeg).toBe(MAX_SPAN_DEG);
});
