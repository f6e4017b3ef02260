import { clampZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const LANDSCAPE_PAGE = { width: 2_000, height: 1_000 };
const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

it('keeps the focal point still while it scales', () => {
  const topLeftCorner = { x: 0, y: 0 };
  expect(scaleZoom(INITIAL_ZOOM, 2, topLeftCorner, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 300 });
});

it.each([
  [0.1, 1],
  [100, 5],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a pan at the edges of the page', () => {
  const zoom = clampZoom({ scale: 5, x: -9_999, y: 9_999 }, LANDSCAPE_PAGE, VIEWPORT);
  expect(zoom).toEqual({ scale: 5, x: -800, y: 200 });
});

it('centres the page on an axis where it is smaller than the viewport', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 150 }, LANDSCAPE_PAGE, VIEWPORT).y).toBe(0);
});
