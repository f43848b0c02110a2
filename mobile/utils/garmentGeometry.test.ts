import { expect, it } from 'vitest';
import {
  findNearestMarker,
  getImageFrame,
  getMarkerPoint,
  NO_ZOOM,
  translateZoom,
  scaleZoom,
} from './garmentGeometry';

const VIEWPORT = { width: 400, height: 200 };

it.each([
  [0.5, { x: 155, y: 10, width: 90, height: 180 }],
  [4, { x: 10, y: 52.5, width: 380, height: 95 }],
])('fits and centres an image of aspect ratio %s', (aspectRatio, expected) => {
  expect(getImageFrame(VIEWPORT, aspectRatio, NO_ZOOM)).toEqual(expected);
});

it('measures the distance to a marker on screen, not in image fractions', () => {
  const markers = [
    { x: 0.6, y: 0.5 },
    { x: 0.5, y: 0.8 },
  ];

  const marker = findNearestMarker(markers, getImageFrame(VIEWPORT, 4, NO_ZOOM), {
    x: 200,
    y: 100,
  });

  expect(marker).toBe(markers[1]);
});

it('keeps the marker under the fingers in position during a pinch', () => {
  const marker = { x: 0.25, y: 0.75 };
  const focus = getMarkerPoint(marker, getImageFrame(VIEWPORT, 1, NO_ZOOM));

  const zoom = scaleZoom(scaleZoom(NO_ZOOM, 2, focus, VIEWPORT), 1.5, focus, VIEWPORT);

  expect(getMarkerPoint(marker, getImageFrame(VIEWPORT, 1, zoom))).toEqual(focus);
});

it('stops a pan at the edge of the viewport', () => {
  expect(translateZoom({ scale: 2, x: 0, y: 0 }, { x: -999, y: 50 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -400,
    y: 0,
  });
});
