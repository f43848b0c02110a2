import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../../test/browser/support/browserConfig';
import { DEVICE_SIZES, type DeviceSizeName } from '../../test/deviceSizes';

const SIZE_NAMES = Object.keys(DEVICE_SIZES) as DeviceSizeName[];

export default defineConfig<{ deviceSize: DeviceSizeName; fontScale: number }>({
  ...BROWSER_CONFIG,
  testDir: '.',
  projects: [
    ...SIZE_NAMES.map((deviceSize) => ({ name: deviceSize, use: { deviceSize } })),
    { name: 'largeText', use: { deviceSize: 'handheld', fontScale: 1.3 } },
  ],
});
