import { describe, expect, it } from 'vitest';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import { formatStartupSummary } from './formatStartupSummary';

const ports = { api: 3001, metro: 8091, preview: 8092 };

describe('formatStartupSummary', () => {
  it('lists the addresses for a browser and for a phone', () => {
    const summary = formatStartupSummary({ ports, lanAddress: '192.0.2.20', isSeeded: true });

    expect(summary.match(/http:\S+/g)).toEqual([
      'http://localhost:8092',
      'http://localhost:3001',
      'http://192.0.2.20:8091',
      'http://192.0.2.20:3001',
    ]);
  });

  it('lists the test logins and sample codes of a seeded database', () => {
    const summary = formatStartupSummary({ ports, isSeeded: true });

    expect(summary).toContain(DEMO_LOGINS.inspector.userId);
    expect(summary).toContain(DEMO_PASSWORD);
    expect(summary).toContain('B1-001');
  });

  it('omits the test logins of a database that was not seeded', () => {
    const summary = formatStartupSummary({ ports, isSeeded: false });

    expect(summary).not.toContain(DEMO_PASSWORD);
    expect(summary).toContain('holds another factory');
  });
});
