import { NavigationContainerRefContext } from '@react-navigation/native';
import type { BundleState, InspectionResult, Piece } from '@topstitch/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useRuntime } from '@/hooks/useRuntime';
import { shouldContinueBundle, type Draft, type PhotoTarget } from '@/store/draft/draft';
import { selectDraft } from '@/store/draft/draftSlice';
import { buildNextSubject } from '@/store/draft/draftSubjects';
import { closeDraft, openDraft } from '@/store/draft/draftThunks';
import { capturePhoto } from '@/store/draft/photoThunks';
import { saveDraft, savePasses } from '@/store/draft/saveThunks';
import { selectWorkContext } from '@/store/settings/settingsSelectors';
import { loadBundleState, saveRecords } from '@/store/sync/syncThunks';
import { useBundleSummary } from './useBundleSummary';
import { useResultFeedback } from './useResultFeedback';
import type { EnqueueTask } from './useTaskQueue';

export interface DraftActions {
  saveResult: (result: InspectionResult) => void;
  passPieces: (pieces: readonly Piece[]) => void;
  /** "Still faulty": leaves the piece's ticket open. */
  keepInRepair: () => void;
  takePhoto: (target: PhotoTarget) => void;
}

export function useDraftActions(enqueueTask: EnqueueTask): DraftActions {
  const { t } = useTranslation(['inspection', 'common']);
  const dispatch = useAppDispatch();
  const { store, services } = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  const { confirmOutcome, confirmRecord } = useResultFeedback();
  const formatBundleSummary = useBundleSummary();

  /** Skips `task` when the draft was replaced while `task` was queued, as after a double tap on Save. */
  function enqueueDraftTask(
    failure: 'save' | 'photo',
    task: (draft: Draft) => Promise<void>,
  ): void {
    const recordId = selectDraft(store.getState())?.recordId;
    enqueueTask(failure, async () => {
      const draft = selectDraft(store.getState());
      if (draft && draft.recordId === recordId) await task(draft);
    });
  }

  /** Leaves Home for Scan, which has Undo and the label offer. The Repair Queue stays open. */
  function closeSavedDraft(): void {
    dispatch(closeDraft());
    if (navigation?.getCurrentRoute()?.name === 'Home') {
      navigation.navigate('Tabs', { screen: 'Scan' });
    }
  }

  function finishBundle(bundleState: BundleState): void {
    closeSavedDraft();
    showToast({
      tone: 'info',
      icon: 'checkmark-done-circle',
      title: t('bundle.finished', { code: bundleState.bundle.code }),
      message: formatBundleSummary(bundleState.pieces),
    });
  }

  /** Moves on from a saved draft: to the next piece after a bundle scan, otherwise back to Scan. */
  async function advanceAfterSave(draft: Draft): Promise<void> {
    const bundleId = shouldContinueBundle(draft) ? draft.bundle?.id : undefined;
    // The record is saved, so a failed read must end the bundle run, not report a failed save.
    const bundleState = bundleId
      ? await dispatch(loadBundleState(bundleId)).catch(() => null)
      : null;
    if (!bundleState) return closeSavedDraft();

    const nextSubject = buildNextSubject(draft, bundleState, selectWorkContext(store.getState()));
    return nextSubject ? dispatch(openDraft(nextSubject)) : finishBundle(bundleState);
  }

  return {
    saveResult: (result) =>
      enqueueDraftTask('save', async (draft) => {
        confirmRecord(await dispatch(saveDraft(draft, result)), draft);
        await advanceAfterSave(draft);
      }),

    passPieces: (pieces) =>
      enqueueDraftTask('save', async (draft) => {
        await dispatch(savePasses(pieces));
        confirmOutcome('passed', t('common:pieceCount', { count: pieces.length }));
        await advanceAfterSave(draft);
      }),

    keepInRepair: () =>
      enqueueDraftTask('save', async (draft) => {
        if (draft.pendingVoid) await dispatch(saveRecords([draft.pendingVoid]));
        confirmOutcome('altered', draft.pieceCode);
        await advanceAfterSave(draft);
      }),

    takePhoto(target) {
      if (selectDraft(store.getState())?.pendingPhotoTarget) return;
      enqueueDraftTask('photo', async () => {
        if ((await dispatch(capturePhoto(target))) !== 'denied') return;
        showToast({
          tone: 'alter',
          title: t('cameraDenied'),
          action: { label: t('allowCamera'), onPress: () => void services.openSystemSettings() },
        });
      });
    },
  };
}
