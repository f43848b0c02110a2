import { readFileSync } from 'node:fs';
import { exportBundle } from './exportBundle';
import { findAndroidViolations } from './findAndroidViolations';
import { findBundleViolations } from './findBundleViolations';
import { findIosViolations } from './findIosViolations';
import { generateNativeConfiguration } from './generateNativeConfiguration';
import {
  findNativeModuleViolations,
  listLibraryManifestPaths,
  listNativeModuleDirectories,
} from './nativeModules';

function reportCheck(checkName: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const violation of violations) {
    console.log(`  ${violation}`);
    process.exitCode = 1;
  }
}

const androidModuleDirectories = listNativeModuleDirectories('android');
reportCheck('Android native modules', findNativeModuleViolations(androidModuleDirectories));
reportCheck('iOS native modules', findNativeModuleViolations(listNativeModuleDirectories('ios')));

const { manifestXml, infoPlistXml } = generateNativeConfiguration();
const libraryManifestXmls = listLibraryManifestPaths(androidModuleDirectories).map((manifestPath) =>
  readFileSync(manifestPath, 'utf8'),
);
reportCheck('AndroidManifest.xml', await findAndroidViolations(manifestXml, libraryManifestXmls));
reportCheck('Info.plist', findIosViolations(infoPlistXml));

console.log('Exporting the production bundles. With an empty cache this takes several minutes.');
reportCheck('Android bundle', findBundleViolations(exportBundle('android')));
reportCheck('iOS bundle', findBundleViolations(exportBundle('ios')));
