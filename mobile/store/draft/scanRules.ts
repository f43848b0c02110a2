import { getCodeKey } from '@topstitch/domain';
import { evaluateMeasurement } from '@/utils/evaluateMeasurement';
import { findStageInspection, type InspectionStage } from '@/utils/pieceProgress';
import { getCurrentStep, hasEntries, type Draft, type DraftSubject } from './draft';

function isSameCode(draft: Draft, subject: DraftSubject): boolean {
  if (subject.isBundleScan) return draft.isBundleScan && draft.bundle?.id === subject.bundle?.id;
  return getCodeKey(draft.pieceCode) === getCodeKey(subject.pieceCode);
}

/** Decides what the scan of `subject` does to the draft that is still open. */
export function getOpenDraftAction(
  draft: Draft,
  subject: DraftSubject,
  stage: InspectionStage,
): 'ignore' | 'savePass' | 'replace' | 'ask' {
  if (isSameCode(draft, subject)) return 'ignore';

  const step = getCurrentStep(draft);
  if (step === 'measurement') {
    const states = draft.measurementEntries.map(
      ({ text, spec }) => evaluateMeasurement(text, spec).state,
    );
    return states.every((state) => state === 'blank' || state === 'within') ? 'savePass' : 'ask';
  }

  const hasResult =
    step === 'inspection' &&
    findStageInspection(draft.pieceState, draft.piece?.operation, stage) !== undefined;
  const isChoosingPiece = draft.isBundleScan && draft.isPiecePickerOpen && !hasEntries(draft);
  return hasResult || isChoosingPiece ? 'replace' : 'ask';
}
