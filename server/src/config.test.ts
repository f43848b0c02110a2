import { describe, expect, it } from 'vitest';
import { parseServerConfig } from './config';

const DATABASE_URL = 'postgres://user:secret@localhost/topstitch';

describe('parseServerConfig', () => {
  it('applies the defaults to unset and empty variables', () => {
    const config = parseServerConfig({ DATABASE_URL, PORT: '' });

    expect(config).toMatchObject({ PORT: 3000, HOST: '0.0.0.0', PHOTO_DIRECTORY: './data/photos' });
  });

  it('accepts a list of proxy addresses', () => {
    const config = parseServerConfig({ DATABASE_URL, TRUST_PROXY: 'loopback, 10.0.0.0/8' });

    expect(config.TRUST_PROXY).toBe('loopback, 10.0.0.0/8');
  });

  it.each([
    [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must start with postgres://'],
    [{ PORT: 'http' }, 'PORT must be an integer between 0 and 65535'],
    [{ PORT: '70000' }, 'PORT must be an integer between 0 and 65535'],
    [{ TLS_KEY_FILE: 'key.pem' }, 'TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together'],
    [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must be a comma-separated list'],
  ])('names the problem in %j', (variables, message) => {
    expect(() => parseServerConfig({ DATABASE_URL, ...variables })).toThrow(message);
  });
});
