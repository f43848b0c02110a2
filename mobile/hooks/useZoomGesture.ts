import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { NO_ZOOM, translateZoom, scaleZoom, type Size, type Zoom } from '@/utils/garmentGeometry';

/**
 * Returns a pinch-and-pan gesture for a view of the size `viewport`, and the zoom that it sets.
 * The zoom resets when `resetKey` changes.
 */
export function useZoomGesture(
  viewport: Size,
  resetKey?: string,
): { zoom: Zoom; zoomGesture: ComposedGesture } {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setZoom(NO_ZOOM);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((previous) => scaleZoom(previous, scaleChange, { x: focalX, y: focalY }, viewport)),
    );
  const pan = Gesture.Pan()
    .enabled(zoom.scale > 1)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setZoom((previous) => translateZoom(previous, { x: changeX, y: changeY }, viewport)),
    );

  return { zoom, zoomGesture: Gesture.Simultaneous(pinch, pan) };
}
