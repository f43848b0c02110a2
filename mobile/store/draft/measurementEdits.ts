import { MAX_DEFECTS_PER_RECORD } from '@topstitch/domain';
import { applyKeypadKey } from '@/utils/applyKeypadKey';
import {
  buildBlankEntry,
  isOutOfTolerance,
  type Draft,
  type MeasurementCursor,
  type MeasurementEntry,
} from './draft';
import type { DraftEdit } from './draftThunks';

const FIRST_POINT_CURSOR: MeasurementCursor = { index: 0, isEditing: false };

export function getMeasurementCursor(draft: Draft): MeasurementCursor {
  return draft.measurementCursor ?? FIRST_POINT_CURSOR;
}

function editEntry(
  draft: Draft,
  entryIndex: number,
  getChanges: (entry: MeasurementEntry) => Partial<MeasurementEntry>,
): MeasurementEntry[] {
  return draft.measurementEntries.map((entry, index) =>
    index === entryIndex ? { ...entry, ...getChanges(entry) } : entry,
  );
}

export function selectPoint(index: number): DraftEdit {
  return () => ({ measurementCursor: { index, isEditing: false } });
}

export function selectNextPoint(draft: Draft): Partial<Draft> {
  const lastIndex = draft.measurementEntries.length - 1;
  return selectPoint(Math.min(getMeasurementCursor(draft).index + 1, lastIndex))(draft);
}

export function pressKeypadKey(key: string): DraftEdit {
  return (draft) => {
    const { index, isEditing } = getMeasurementCursor(draft);
    return {
      measurementCursor: { index, isEditing: true },
      measurementEntries: editEntry(draft, index, ({ text }) => ({
        text: applyKeypadKey(text, key, isEditing),
      })),
    };
  };
}

/** Gives the active point its target value, and selects the next one. */
export function enterTarget(draft: Draft): Partial<Draft> {
  const { index } = getMeasurementCursor(draft);
  return {
    ...selectNextPoint(draft),
    measurementEntries: editEntry(draft, index, ({ spec }) => ({ text: spec.target })),
  };
}

export function setPointFlag(index: number, isFlagged: boolean): DraftEdit {
  return (draft) => ({ measurementEntries: editEntry(draft, index, () => ({ isFlagged })) });
}

/** Flags as many as one record can hold. */
export function flagOutOfTolerancePoints({ measurementEntries }: Draft): MeasurementEntry[] {
  const flaggedEntries = measurementEntries
    .filter(isOutOfTolerance)
    .slice(0, MAX_DEFECTS_PER_RECORD);
  return measurementEntries.map((entry) => ({
    ...entry,
    isFlagged: flaggedEntries.includes(entry),
  }));
}

export function clearMeasurements(draft: Draft): Partial<Draft> {
  return {
    measurementCursor: FIRST_POINT_CURSOR,
    measurementEntries: draft.measurementEntries.map(({ spec }) => buildBlankEntry(spec)),
  };
}
