import { describe, expect, it } from 'vitest';
import { findLanAddress } from './findLanAddress';

const LOOPBACK = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];

describe('findLanAddress', () => {
  it('skips loopback, IPv6 and container addresses', () => {
    const address = findLanAddress({
      lo: LOOPBACK,
      docker0: [{ address: '198.51.100.1', family: 'IPv4', internal: false }],
      wlan0: [
        { address: '2001:db8::1', family: 'IPv6', internal: false },
        { address: '192.0.2.20', family: 'IPv4', internal: false },
      ],
    });

    expect(address).toBe('192.0.2.20');
  });

  it('returns undefined without a network', () => {
    expect(findLanAddress({ lo: LOOPBACK })).toBeUndefined();
  });
});
