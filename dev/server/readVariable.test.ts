import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { readVariable } from './readVariable';

describe('readVariable', () => {
  let envFile;

  beforeEach(() => {
    envFile = path.join(mkdtempSync(path.join(tmpdir(), 'topstitch-env-')), '.env');
  });

  afterEach(() => {
    rmSync(path.dirname(envFile), { recursive: true });
    vi.unstubAllEnvs();
  });

  it('prefers the environment to the file', () => {
    writeFileSync(envFile, 'EXAMPLE_VARIABLE=file');
    vi.stubEnv('EXAMPLE_VARIABLE', 'environment');

    expect(readVariable('EXAMPLE_VARIABLE', envFile)).toBe('environment');
  });

  it('reads the file when the environment variable is empty', () => {
    writeFileSync(envFile, '# Comment\nEXAMPLE_VARIABLE=file\n');
    vi.stubEnv('EXAMPLE_VARIABLE', '');

    expect(readVariable('EXAMPLE_VARIABLE', envFile)).toBe('file');
  });

  it('returns undefined when the file does not exist', () => {
    expect(readVariable('EXAMPLE_VARIABLE', envFile)).toBeUndefined();
  });
});
