import { NavigationContainerRefContext } from '@react-navigation/native';
import { cleanScannedCode } from '@topstitch/domain';
import { useContext, useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/services/device/playHaptic';
import type { Draft, DraftSubject } from '@/store/draft/draft';
import { selectDraft } from '@/store/draft/draftSlice';
import { buildLookupSubject } from '@/store/draft/draftSubjects';
import { closeDraft, openDraft } from '@/store/draft/draftThunks';
import { saveDraft } from '@/store/draft/saveThunks';
import { getOpenDraftAction } from '@/store/draft/scanRules';
import { selectWorkContext } from '@/store/settings/settingsSelectors';
import { getShiftStatus, type ShiftStatus } from '@/store/settings/settingsThunks';
import { lookUpCode } from '@/store/sync/syncThunks';
import type { ScanSource } from '@/utils/DuplicateScanFilter';
import { useDuplicateScanFilter } from './useDuplicateScanFilter';
import { useResultFeedback } from './useResultFeedback';
import type { EnqueueTask } from './useTaskQueue';

const ROUTES_WITH_SCANNER_INPUT = ['Home', 'Scan', 'RepairQueue'];

/** The dialog that a scan shows before a piece opens. */
type ScanPrompt =
  | { kind: 'notAssigned' }
  | { kind: 'notRegistered'; code: string }
  | { kind: 'unknownOffline'; subject: DraftSubject }
  | { kind: 'unfinished'; subject: DraftSubject; openPieceCode: string }
  | { kind: 'shiftChange'; subject: DraftSubject; shiftStatus: ShiftStatus };

export interface ScanActions {
  prompt: ScanPrompt | null;
  dismissPrompt: () => void;
  submitScan: (scannedText: string, source: ScanSource) => void;
  /** Closes the open draft and opens `subject`, after asking about an unknown code. */
  switchToSubject: (subject: DraftSubject) => void;
  /** Opens `subject`, after asking about a shift that has ended. */
  openSubject: (subject: DraftSubject) => void;
  allowRescan: () => void;
}

export function useScanActions(enqueueTask: EnqueueTask): ScanActions {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  const { confirmRecord } = useResultFeedback();
  const [prompt, setPrompt] = useState<ScanPrompt | null>(null);
  const duplicateFilter = useDuplicateScanFilter();

  function showPrompt(nextPrompt: ScanPrompt): void {
    playHaptic(nextPrompt.kind === 'notRegistered' ? 'error' : 'warning');
    setPrompt(nextPrompt);
  }

  function openSubject(subject: DraftSubject): void {
    const shiftStatus = dispatch(getShiftStatus());
    if (!shiftStatus || !selectWorkContext(store.getState()).lineId) {
      showPrompt({ kind: 'notAssigned' });
    } else if (shiftStatus.needsConfirmation) {
      showPrompt({ kind: 'shiftChange', subject, shiftStatus });
    } else {
      setPrompt(null);
      dispatch(openDraft(subject));
      // The user may have left for another screen during the lookup.
      if (!ROUTES_WITH_SCANNER_INPUT.includes(navigation?.getCurrentRoute()?.name ?? '')) {
        navigation?.navigate('Tabs', { screen: 'Scan' }, { pop: true });
      }
      playHaptic('found');
    }
  }

  function switchToSubject(subject: DraftSubject): void {
    dispatch(closeDraft());
    const isNewUnknownCode = !subject.piece && subject.pieceState.latestInspections.length === 0;
    if (isNewUnknownCode) showPrompt({ kind: 'unknownOffline', subject });
    else openSubject(subject);
  }

  async function findSubject(scannedText: string): Promise<DraftSubject | null> {
    const lookup = await dispatch(lookUpCode(scannedText));
    return buildLookupSubject(lookup, selectWorkContext(store.getState()));
  }

  async function handleScan(scannedText: string, source: ScanSource): Promise<void> {
    // The camera may report a second label before the first one's screen has replaced it.
    if (source === 'camera' && selectDraft(store.getState())) return;
    const subject = await findSubject(scannedText);
    const draft = selectDraft(store.getState());

    if (!subject) showPrompt({ kind: 'notRegistered', code: cleanScannedCode(scannedText) });
    else if (draft) await handleScanDuringDraft(draft, subject, scannedText);
    else switchToSubject(subject);
  }

  async function handleScanDuringDraft(
    draft: Draft,
    subject: DraftSubject,
    scannedText: string,
  ): Promise<void> {
    switch (getOpenDraftAction(draft, subject, selectWorkContext(store.getState()))) {
      case 'ignore':
        setPrompt(null);
        break;
      case 'ask':
        showPrompt({ kind: 'unfinished', subject, openPieceCode: draft.pieceCode });
        break;
      case 'replace':
        switchToSubject(subject);
        break;
      case 'savePass': {
        confirmRecord(await dispatch(saveDraft(draft, 'passed')), draft);
        // The pass may have changed which piece of a scanned bundle is next.
        const refreshedSubject = subject.isBundleScan ? await findSubject(scannedText) : null;
        switchToSubject(refreshedSubject ?? subject);
      }
    }
  }

  return {
    prompt,
    dismissPrompt: () => setPrompt(null),
    submitScan(scannedText, source) {
      if (duplicateFilter.acceptScan(scannedText, source)) {
        enqueueTask('lookup', () => handleScan(scannedText, source));
      }
    },
    switchToSubject,
    openSubject,
    allowRescan: () => duplicateFilter.clearWindows(),
  };
}
