import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Vitest runs `*.test.ts`: everything that needs no React Native. Jest runs `*.test.tsx`. */
export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('mobile', import.meta.url)),
      '@test': fileURLToPath(new URL('test', import.meta.url)),
    },
  },
  test: {
    include: ['{domain,server,mobile,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
