import { useLayoutEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsHiddenContext } from '@/contexts/IsHiddenContext';
import type { Draft } from '@/store/draft/draft';
import type { StepScreenProps } from './stepScreenProps';

interface RetainedStepProps {
  StepScreen: ComponentType<StepScreenProps>;
  /** Undefined hides the screen. */
  draft: Draft | undefined;
  onBack: () => void;
}

/**
 * Keeps `StepScreen` mounted between pieces, because updating it takes a fraction of the time of
 * mounting it. State inside it that belongs to one piece needs `useDraftState` or a key.
 */
export function RetainedStep({
  StepScreen,
  draft,
  onBack,
}: RetainedStepProps): ReactElement | null {
  const isHiddenRef = useRef(!draft);
  useLayoutEffect(() => {
    isHiddenRef.current = !draft;
  }, [draft]);

  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);
  // The picker is drawn above every screen, so hiding its screen does not hide it.
  if (!draft && lastDraft?.isPiecePickerOpen) {
    setLastDraft({ ...lastDraft, isPiecePickerOpen: false });
  }
  if (!lastDraft) return null;

  return (
    <View
      collapsable={false}
      aria-hidden={!draft}
      style={[StyleSheet.absoluteFill, !draft && styles.hidden]}
    >
      <IsHiddenContext value={isHiddenRef}>
        <StepScreen draft={lastDraft} onBack={onBack} />
      </IsHiddenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Unlike `display: 'none'`, a position off screen keeps the native views and their layout.
  hidden: { transform: [{ translateY: -10_000 }] },
});
