import { describe, expect, it } from 'vitest';
import { getPaceStatus } from './getPaceStatus';

describe('getPaceStatus', () => {
  it.each([
    ['none', null, 'running'],
    ['notStarted', 0, 'upcoming'],
    ['ahead', 3, 'upcoming'],
    ['onPace', 0, 'running'],
    ['behind', -1, 'running'],
    ['met', 0, 'ended'],
    ['missed', -1, 'ended'],
  ])(
    'returns %s for a difference of %s in a shift that is %s',
    (expectedStatus, paceDifference, shiftStatus) => {
      expect(getPaceStatus({ paceDifference }, shiftStatus)).toBe(expectedStatus);
    },
  );
});
