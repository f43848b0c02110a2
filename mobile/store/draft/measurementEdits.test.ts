import { MAX_DEFECTS_PER_RECORD } from '@topstitch/domain';
import { expect, it } from 'vitest';
import { TEST_CATALOG } from '@test/sync/testCatalog';
import { isDefectListFull } from './draft';
import { flagOutOfTolerancePoints, pressKeypadKey, selectNextPoint } from './measurementEdits';

function buildDraft(texts, measurementCursor) {
  const [spec] = TEST_CATALOG.measurementSpecs;
  const measurementEntries = texts.map((text) => ({ spec, text, isFlagged: false }));
  return { defects: [], measurementEntries, measurementCursor };
}

it('types into the first point of a draft that has no cursor', () => {
  const { measurementEntries } = pressKeypadKey('5')(buildDraft(['', '']));

  expect(measurementEntries).toMatchObject([{ text: '5' }, { text: '' }]);
});

it('stays on the last point after Next', () => {
  const draft = buildDraft(['', '50'], { index: 1, isEditing: true });

  expect(selectNextPoint(draft).measurementCursor).toEqual({ index: 1, isEditing: false });
});

it('flags no more points than a record can hold', () => {
  const draft = buildDraft(Array(MAX_DEFECTS_PER_RECORD + 1).fill('60'));

  const flaggedEntries = flagOutOfTolerancePoints(draft).filter(({ isFlagged }) => isFlagged);

  expect(flaggedEntries).toHaveLength(MAX_DEFECTS_PER_RECORD);
});

it('counts flagged points towards the defect limit', () => {
  const draft = buildDraft(Array(MAX_DEFECTS_PER_RECORD).fill('60'));

  const measurementEntries = flagOutOfTolerancePoints(draft);

  expect(isDefectListFull({ ...draft, measurementEntries })).toBe(true);
});
