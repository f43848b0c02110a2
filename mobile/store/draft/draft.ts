import {
  MAX_DEFECTS_PER_RECORD,
  sumDefectCounts,
  type Bundle,
  type Defect,
  type MeasurementSpec,
  type Piece,
  type PieceState,
  type VoidRecord,
} from '@topstitch/domain';
import { evaluateMeasurement } from '@/utils/evaluateMeasurement';

export const DEFECT_RESULTS = ['altered', 'rejected'] as const;

export type DraftStep = 'inspection' | 'measurement' | 'defects' | 'evidence' | 'reinspection';

export interface MeasurementEntry {
  spec: MeasurementSpec;
  /** As typed; blank while the point is unmeasured. */
  text: string;
  isFlagged: boolean;
}

export interface MeasurementCursor {
  index: number;
  /** While false, the next digit replaces the point's text. */
  isEditing: boolean;
}

export interface PhotoTarget {
  /** Null for the record's own photos: reject evidence, or the picture of a repair. */
  defectId: string | null;
  replacedPhotoId?: string;
}

/** The scanned piece. `piece` and `bundle` are null for a code that the device does not know. */
export interface DraftSubject {
  pieceCode: string;
  piece: Piece | null;
  bundle: Bundle | null;
  pieceState: PieceState;
  /** The user scanned the bundle's label, not the piece's. */
  isBundleScan: boolean;
  isPiecePickerOpen: boolean;
}

/** Everything entered for the open piece. It is persisted, and self-contained so that it can be saved whatever happens to the cache. */
export interface Draft extends DraftSubject {
  /** The id of the record that this draft becomes, so that saving twice stores one. */
  recordId: string;
  userId: string;
  /** The back stack; the last step is on screen. */
  steps: DraftStep[];
  /** The result that Defect Entry leads to. */
  defectResult: (typeof DEFECT_RESULTS)[number];
  defects: Defect[];
  measurementEntries: MeasurementEntry[];
  /** The active point; the first one while absent. */
  measurementCursor?: MeasurementCursor;
  photoIds: string[];
  /** Set while the camera is open, because Android may kill the app behind it. */
  pendingPhotoTarget: PhotoTarget | null;
  /** Set by "Change result" and saved with the new result, so that backing out keeps the old one. */
  pendingVoid: VoidRecord | null;
  /** True when the draft was restored after the end of its shift. */
  hasShiftEnded?: boolean;
}

export function buildBlankEntry(spec: MeasurementSpec): MeasurementEntry {
  return { spec, text: '', isFlagged: false };
}

export function getDraftPhotoIds(draft: Draft): string[] {
  return [...draft.photoIds, ...draft.defects.flatMap((defect) => defect.photoIds)];
}

export function getCurrentStep(draft: Draft): DraftStep {
  return draft.steps.at(-1) ?? 'inspection';
}

export function getFirstStep(pieceState: PieceState): DraftStep {
  return pieceState.openRepairTicket ? 'reinspection' : 'inspection';
}

/** Whether saving opens the bundle's next piece. Only a new scan shows the shift-change prompt. */
export function shouldContinueBundle(draft: Draft): boolean {
  return draft.isBundleScan && !draft.hasShiftEnded;
}

export function hasMeasurements(draft: Draft): boolean {
  return draft.measurementEntries.some((entry) => entry.text !== '');
}

export function hasDefectsOrPhotos(draft: Draft): boolean {
  return draft.defects.length > 0 || draft.photoIds.length > 0;
}

export function hasEntries(draft: Draft): boolean {
  return hasMeasurements(draft) || hasDefectsOrPhotos(draft);
}

/** A flag counts only while its point is out of tolerance. */
export function listFlaggedEntries(draft: Draft): MeasurementEntry[] {
  return draft.measurementEntries.filter((entry) => entry.isFlagged && isOutOfTolerance(entry));
}

export function isOutOfTolerance(entry: MeasurementEntry): boolean {
  return evaluateMeasurement(entry.text, entry.spec).state === 'outside';
}

export function isDefectListFull(draft: Draft): boolean {
  return draft.defects.length + listFlaggedEntries(draft).length >= MAX_DEFECTS_PER_RECORD;
}

/** Returns the number of defects that the draft adds to DHU. */
export function countDraftDefects(draft: Draft): number {
  return sumDefectCounts(draft.defects) + listFlaggedEntries(draft).length;
}
