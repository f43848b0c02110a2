import { clampValue } from '@topstitch/domain';

const MAX_ZOOM_SCALE = 4;
/** Leaves room for the pin of a marker on the image's edge. */
const IMAGE_MARGIN = 10;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Frame = Point & Size;

/** Maps an unzoomed point to the viewport: `point * scale + (x, y)`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the frame of an image that is fitted and centered in `viewport`, then zoomed. */
export function getImageFrame(viewport: Size, aspectRatio: number, zoom: Zoom): Frame {
  const width = Math.max(
    Math.min(viewport.width - 2 * IMAGE_MARGIN, (viewport.height - 2 * IMAGE_MARGIN) * aspectRatio),
    0,
  );
  const height = width / aspectRatio;
  return {
    x: ((viewport.width - width) / 2) * zoom.scale + zoom.x,
    y: ((viewport.height - height) / 2) * zoom.scale + zoom.y,
    width: width * zoom.scale,
    height: height * zoom.scale,
  };
}

export function getMarkerPoint(marker: Point, imageFrame: Frame): Point {
  return {
    x: imageFrame.x + marker.x * imageFrame.width,
    y: imageFrame.y + marker.y * imageFrame.height,
  };
}

export function findNearestMarker<Marker extends Point>(
  markers: readonly Marker[],
  imageFrame: Frame,
  tap: Point,
): Marker | undefined {
  const distances = markers.map((marker) => {
    const point = getMarkerPoint(marker, imageFrame);
    return Math.hypot(point.x - tap.x, point.y - tap.y);
  });
  return markers[distances.indexOf(Math.min(...distances))];
}

/** Moves the zoomed image by `offset`, keeping the viewport covered. */
export function translateZoom(zoom: Zoom, offset: Point, viewport: Size): Zoom {
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, viewport.width * (1 - zoom.scale), 0),
    y: clampValue(zoom.y + offset.y, viewport.height * (1 - zoom.scale), 0),
  };
}

/** Multiplies the scale by `scaleChange`, keeping `focus` under the fingers. */
export function scaleZoom(zoom: Zoom, scaleChange: number, focus: Point, viewport: Size): Zoom {
  const scale = clampValue(zoom.scale * scaleChange, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return translateZoom({ ...zoom, scale }, offset, viewport);
}
