import { expect, it } from 'vitest';
import { runSimulation } from './runSimulation';

it(
  'stores every saved record once through faults, kills, restarts and a restore',
  { timeout: 180_000 },
  async () => {
    const { savedCount, violations } = await runSimulation({
      seed: 20_270_109,
      recordCount: 1_000,
    });

    expect(violations).toEqual([]);
    expect(savedCount).toBeGreaterThanOrEqual(1_000);
  },
);
