import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths';
import { runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'config', 'package.json'];

interface NativeConfiguration {
  manifestXml: string;
  infoPlistXml: string;
}

/** Runs `expo prebuild` on a temporary copy of mobile/, to leave its native projects untouched. */
export function generateNativeConfiguration(): NativeConfiguration {
  const directory = mkdtempSync(path.join(tmpdir(), 'topstitch-prebuild-'));
  const readOutput = (filePath: string): string =>
    readFileSync(path.join(directory, filePath), 'utf8');
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(MOBILE_DIRECTORY, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(
      path.join(REPOSITORY_DIRECTORY, 'node_modules'),
      path.join(directory, 'node_modules'),
    );
    runExpoTool('expo', ['prebuild', directory, '--no-install']);
    return {
      manifestXml: readOutput('android/app/src/main/AndroidManifest.xml'),
      infoPlistXml: readOutput('ios/Topstitch/Info.plist'),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
