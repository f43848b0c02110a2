import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { runExpoTool } from './runExpoTool';

const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runExpoTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

/** Returns the package directories of the native modules that the release links on `platform`. */
export function listNativeModuleDirectories(platform: 'android' | 'ios'): string[] {
  const expoModules = expoModulesSchema.parse(runAutolinking('search', platform));
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  const directories = new Set([
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ]);
  return [...directories];
}

/** Returns the paths of the manifests that Gradle merges into the app's manifest. */
export function listLibraryManifestPaths(moduleDirectories: string[]): string[] {
  return moduleDirectories
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

export function findNativeModuleViolations(moduleDirectories: string[]): string[] {
  return moduleDirectories
    .map((directory) => path.basename(directory))
    .filter((name) => name.startsWith('expo-dev-'))
    .map((name) => `the release links the development module ${name}`);
}
