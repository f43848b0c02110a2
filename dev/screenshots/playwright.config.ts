import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../../test/browser/support/browserConfig';
import type { DeviceSizeName } from '../../test/deviceSizes';

const SIZE_NAMES = ['phone', 'handheld', 'tablet', 'portraitTablet'] as const;

export default defineConfig<{ deviceSize: DeviceSizeName }>({
  ...BROWSER_CONFIG,
  testDir: '.',
  projects: SIZE_NAMES.map((deviceSize) => ({ name: deviceSize, use: { deviceSize } })),
});
