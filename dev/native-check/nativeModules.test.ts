import { describe, expect, it } from 'vitest';
import { findNativeModuleViolations } from './nativeModules';

describe('findNativeModuleViolations', () => {
  it('reports only the modules of the development client', () => {
    const directories = ['/node_modules/expo-device', '/node_modules/expo-dev-launcher'];

    expect(findNativeModuleViolations(directories)).toEqual([
      'the release links the development module expo-dev-launcher',
    ]);
  });
});
