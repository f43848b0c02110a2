import { describe, expect, it } from 'vitest';
import { findBundleViolations } from './findBundleViolations';

const ENTRY = '/mobile/index.ts';

describe('findBundleViolations', () => {
  it('accepts product code and a library with a dev directory of its own', () => {
    const sources = [ENTRY, '/domain/src/index.ts', '/node_modules/library/dev/index.js'];

    expect(findBundleViolations(sources)).toEqual([]);
  });

  it.each([
    '/dev/printing/FakeLabelPrinter.ts',
    '/test/sync/FakeSyncApi.ts',
    '/mobile/app/App.test.tsx',
    '/node_modules/react-native-web/dist/index.js',
  ])('reports %s', (source) => {
    expect(findBundleViolations([ENTRY, source])).toEqual([
      `the production bundle contains ${source}`,
    ]);
  });

  it('reports a source map whose paths have an unknown format', () => {
    expect(findBundleViolations(['index.ts', '../dev/demo/demoLogins.ts'])).toEqual([
      `the source map does not list the production entry ${ENTRY}`,
    ]);
  });
});
