import { describe, expect, it } from 'vitest';
import { parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  it('returns an HTTPS address with its port and no trailing slash', () => {
    expect(parseServerUrl('https://QC.example.com:8443/')).toBe('https://qc.example.com:8443');
  });

  it.each([undefined, ''])('rejects the missing value %j', (value) => {
    expect(() => parseServerUrl(value)).toThrow('TOPSTITCH_SERVER_URL is not set');
  });

  it.each(['http://qc.example.com', 'qc.example.com', 'https://'])('rejects %s', (value) => {
    expect(() => parseServerUrl(value)).toThrow('must be an HTTPS address');
  });

  it.each(['https://qc.example.com/api', 'https://user:password@qc.example.com'])(
    'rejects %s, which is more than an origin',
    (value) => {
      expect(() => parseServerUrl(value)).toThrow('Expected https://qc.example.com.');
    },
  );
});
