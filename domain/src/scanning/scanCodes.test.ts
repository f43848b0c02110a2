import { describe, expect, it } from 'vitest';
import { getCodeKey, getLookupKeys } from './scanCodes';

describe('getLookupKeys', () => {
  it.each([']Q1B1-001', 'b1-001', 'B1-001\r\n', ']C1\u001dB1-001\t'])(
    'matches %j to B1-001',
    (scannedText) => {
      expect(getLookupKeys(scannedText)).toContain('B1-001');
    },
  );

  it('lists the exact code before the cleaned code', () => {
    expect(getLookupKeys(']Q1B1')).toEqual([']Q1B1', 'B1']);
  });

  it('matches a UPC-A to its EAN-13', () => {
    expect(getLookupKeys('096619663712')).toContain('0096619663712');
  });

  it('matches an EAN-13 with a leading zero to its UPC-A', () => {
    expect(getLookupKeys('0096619663712')).toContain('096619663712');
  });

  it('returns no key for an empty scan', () => {
    expect(getLookupKeys('\r\n')).toEqual([]);
  });
});

describe('getCodeKey', () => {
  it('folds the case of ASCII letters only', () => {
    expect(getCodeKey('iıß-1')).toBe('Iıß-1');
  });
});
