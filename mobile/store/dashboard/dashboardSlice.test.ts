import { describe, expect, it } from 'vitest';
import { cacheDashboard, dashboardReducer } from './dashboardSlice';

function getKeysAfterCaching(cacheKeys) {
  const actions = cacheKeys.map((cacheKey) => cacheDashboard({ cacheKey, dashboard: {} }));
  return actions.reduce(dashboardReducer, undefined).cacheEntries.map((entry) => entry.cacheKey);
}

describe('dashboard cache', () => {
  it('keeps one entry for each key', () => {
    expect(getKeysAfterCaching([...'aba'])).toEqual([...'ab']);
  });

  it('drops the entry that was fetched longest ago when it is full', () => {
    expect(getKeysAfterCaching([...'abcdefghai'])).toEqual([...'iahgfedc']);
  });
});
