import { MAX_DEFECT_COUNT, MAX_PHOTO_COUNT, type Defect } from '@topstitch/domain';
import {
  countDraftDefects,
  getCurrentStep,
  type Draft,
  type DraftStep,
  type PhotoTarget,
} from './draft';
import type { DraftEdit } from './draftThunks';
import { clearMeasurements, flagOutOfTolerancePoints } from './measurementEdits';

export function pushStep(step: DraftStep): DraftEdit {
  return ({ steps }) => ({ steps: steps.includes(step) ? steps : [...steps, step] });
}

/** Returns to the previous step. Measurement and Defect Entry discard what was entered on them. */
export function popStep(draft: Draft): Partial<Draft> {
  const steps = draft.steps.slice(0, -1);
  switch (getCurrentStep(draft)) {
    case 'measurement':
      return { steps, ...clearMeasurements(draft) };
    case 'defects':
      return { steps, defects: [], photoIds: [] };
    default:
      return { steps };
  }
}

export function startMeasurement(): Partial<Draft> {
  return { steps: ['inspection', 'measurement'], defects: [], photoIds: [] };
}

/** When no defect explains the result yet, the out-of-tolerance points become its defects. */
export function startDefectEntry(defectResult: Draft['defectResult']): DraftEdit {
  return (draft) => ({
    ...pushStep('defects')(draft),
    defectResult,
    measurementEntries:
      countDraftDefects(draft) > 0 ? draft.measurementEntries : flagOutOfTolerancePoints(draft),
  });
}

function canMergeDefects(first: Defect, second: Defect): boolean {
  return (
    first.id !== second.id &&
    first.defectTypeId === second.defectTypeId &&
    first.markerId === second.markerId &&
    first.count + second.count <= MAX_DEFECT_COUNT &&
    first.photoIds.length + second.photoIds.length <= MAX_PHOTO_COUNT
  );
}

/** Adds or updates `defect`. One of the same type on the same marker absorbs its count and photos. */
export function upsertDefect(defect: Defect): DraftEdit {
  return ({ defects }) => {
    const duplicate = defects.find((candidate) => canMergeDefects(candidate, defect));
    if (duplicate) {
      const merged = {
        ...duplicate,
        count: duplicate.count + defect.count,
        photoIds: [...duplicate.photoIds, ...defect.photoIds],
      };
      return { defects: replaceDefect(defects, merged).filter(({ id }) => id !== defect.id) };
    }
    const isListed = defects.some(({ id }) => id === defect.id);
    return { defects: isListed ? replaceDefect(defects, defect) : [...defects, defect] };
  };
}

function replaceDefect(defects: readonly Defect[], replacement: Defect): Defect[] {
  return defects.map((defect) => (defect.id === replacement.id ? replacement : defect));
}

export function removeDefect(defectId: string): DraftEdit {
  return ({ defects }) => ({ defects: defects.filter(({ id }) => id !== defectId) });
}

function editPhotoIds(
  defectId: string | null,
  getNextIds: (photoIds: string[]) => string[],
): DraftEdit {
  return ({ defects, photoIds }) => {
    const defect = defects.find(({ id }) => id === defectId);
    if (!defect) return { photoIds: getNextIds(photoIds) };
    return {
      defects: replaceDefect(defects, { ...defect, photoIds: getNextIds(defect.photoIds) }),
    };
  };
}

export function addPhoto({ defectId, replacedPhotoId }: PhotoTarget, photoId: string): DraftEdit {
  return editPhotoIds(defectId, (photoIds) =>
    replacedPhotoId
      ? photoIds.map((id) => (id === replacedPhotoId ? photoId : id))
      : [...photoIds, photoId].slice(0, MAX_PHOTO_COUNT),
  );
}

export function removePhoto(defectId: string | null, photoId: string): DraftEdit {
  return editPhotoIds(defectId, (photoIds) => photoIds.filter((id) => id !== photoId));
}
