import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from './test/browser/support/browserConfig';

export default defineConfig({ ...BROWSER_CONFIG, testDir: 'test/browser' });
