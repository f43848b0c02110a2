import { useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsOverlayOpenContext } from '@/contexts/OverlayContext';
import { useTouchGuard } from '@/contexts/TouchGuardContext';
import { useDiscardConfirmation } from '@/hooks/inspection/useDiscardConfirmation';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLayout } from '@/hooks/useLayout';
import {
  getCurrentStep,
  hasDefectsOrPhotos,
  hasEntries,
  hasMeasurements,
  type Draft,
  type DraftStep,
} from '@/store/draft/draft';
import { popStep } from '@/store/draft/draftEdits';
import { closeDraft, editDraft } from '@/store/draft/draftThunks';
import { DefectEntryScreen } from './DefectEntryScreen';
import { InspectionScreen } from './InspectionScreen';
import { MeasurementScreen } from './MeasurementScreen';
import { ReinspectionScreen } from './ReinspectionScreen';
import { RejectEvidenceScreen } from './RejectEvidenceScreen';
import type { StepScreenProps } from './stepScreenProps';

interface StepDefinition {
  StepScreen: ComponentType<StepScreenProps>;
  losesEntriesOnBack: (draft: Draft) => boolean;
}

const STEP_DEFINITIONS: Record<DraftStep, StepDefinition> = {
  inspection: { StepScreen: InspectionScreen, losesEntriesOnBack: hasEntries },
  measurement: { StepScreen: MeasurementScreen, losesEntriesOnBack: hasMeasurements },
  defects: { StepScreen: DefectEntryScreen, losesEntriesOnBack: hasDefectsOrPhotos },
  evidence: { StepScreen: RejectEvidenceScreen, losesEntriesOnBack: () => false },
  reinspection: { StepScreen: ReinspectionScreen, losesEntriesOnBack: hasEntries },
};

/** Shows the current step of `draft`, and steps back on the header's and Android's back button. */
export function InspectionFlow({ draft }: { draft: Draft }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isOverlayOpen = useContext(IsOverlayOpenContext);
  const guardTouches = useTouchGuard();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const step = getCurrentStep(draft);
  const { StepScreen } = STEP_DEFINITIONS[isTablet && step === 'defects' ? 'inspection' : step];
  useKeepAwakeWhileFocused();

  function goBack(): void {
    confirmDiscard(STEP_DEFINITIONS[step].losesEntriesOnBack(draft), () =>
      dispatch(draft.steps.length > 1 ? editDraft(popStep) : closeDraft()),
    );
  }

  useBackButton(() => {
    if (isOverlayOpen || !navigation.isFocused()) return false;
    goBack();
    return true;
  });

  useLayoutEffect(() => {
    guardTouches();
    return guardTouches;
  }, [guardTouches, step, draft.recordId, draft.pendingVoid]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <StepScreen key={draft.recordId} draft={draft} onBack={goBack} />
      {discardDialog}
    </View>
  );
}
