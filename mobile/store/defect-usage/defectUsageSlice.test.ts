import { expect, it } from 'vitest';
import { defectsSaved, defectUsageReducer, getMostUsedTypeIds } from './defectUsageSlice';

const defects = ['seam', 'stitch', 'stitch'].map((defectTypeId) => ({
  markerId: 'collar',
  defectTypeId,
}));
const usage = defectUsageReducer(undefined, defectsSaved({ defects, shiftKey: 'monday' }));

it('keeps the order of the most used types within a shift', () => {
  expect(getMostUsedTypeIds(usage, 'collar', 'monday')).toEqual(['seam', 'stitch']);
});

it('orders the types by count in the next shift', () => {
  expect(getMostUsedTypeIds(usage, 'collar', 'tuesday')).toEqual(['stitch', 'seam']);
});

it('counts each marker separately', () => {
  expect(getMostUsedTypeIds(usage, 'hem', 'monday')).toEqual([]);
});
