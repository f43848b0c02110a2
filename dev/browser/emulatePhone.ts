import { prepareZXingModule } from 'barcode-detector';
import { enableScreens } from 'react-native-screens';
import decoderUri from 'zxing-wasm/reader/zxing_reader.wasm';

/** React Native reads a text alignment of `left` as the start edge of the parent's direction. */
const PHONE_CSS = `
  [dir='auto'][style*='text-align: left']:not(input) { text-align: -webkit-match-parent !important; }
  button { text-align: start; }
  * { scrollbar-width: none; }
`;

/** Removes the differences between a browser and a phone that the app would otherwise show. */
export function emulatePhone(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_CSS }));

  // On a phone, tapping a button leaves the keyboard focus in the scanner input.
  document.addEventListener('mousedown', (event) => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  });

  // A phone detaches inactive tabs; by default a browser keeps drawing them.
  enableScreens();
  // expo-camera would load its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => decoderUri } });
}
