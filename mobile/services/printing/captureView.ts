import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { decodePng } from './label/decodePng';
import type { RgbaImage } from './types';

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export async function captureView(view: View): Promise<RgbaImage> {
  // React's effects run before the UI thread has mounted and drawn the native views.
  await waitForFrame();
  await waitForFrame();
  // No `width` or `height`: Android reads them as pixels and iOS as points, and both resample.
  return decodePng(await captureRef(view, { format: 'png', result: 'base64' }));
}
