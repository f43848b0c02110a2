import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { REPOSITORY_DIRECTORY } from '../paths';
import { runExpoTool } from './runExpoTool';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** The Hermes compiler has no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production bundle for `platform` and returns the paths that its source maps list. */
export function exportBundle(platform: 'android' | 'ios'): string[] {
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, '.output/native-check', platform);
  runExpoTool('expo', [
    'export',
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8'))
    .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}
