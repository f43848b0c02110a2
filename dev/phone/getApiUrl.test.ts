import { describe, expect, it } from 'vitest';
import { getApiUrl } from './getApiUrl';

describe('getApiUrl', () => {
  it("combines Metro's host with the API port", () => {
    expect(getApiUrl('192.0.2.20:8081', '3000')).toBe('http://192.0.2.20:3000');
  });

  it('names the command to run when Metro was started without the API', () => {
    expect(() => getApiUrl('192.0.2.20:8081', undefined)).toThrow('npm run dev');
  });
});
