import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DefectEditor } from '@/components/defects/DefectEditor';
import { DefectSaveButton } from '@/components/defects/DefectSaveButton';
import { Screen, ScrollContent, SegmentedControl } from '@/components/ui';
import { usePieceSubtitle } from '@/hooks/inspection/usePieceSubtitle';
import { useScrollReset } from '@/hooks/inspection/useScrollReset';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { DEFECT_RESULTS } from '@/store/draft/draft';
import { startDefectEntry } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import type { StepScreenProps } from './stepScreenProps';

export function DefectEntryScreen({ draft, onBack }: StepScreenProps): ReactElement {
  const { t } = useTranslation('inspection');
  const dispatch = useAppDispatch();
  const subtitle = usePieceSubtitle(draft);
  const scrollRef = useScrollReset(draft.recordId);

  return (
    <Screen
      title={t(`actions.${draft.defectResult}`)}
      onBack={onBack}
      subtitle={subtitle}
      footer={<DefectSaveButton draft={draft} />}
    >
      <ScrollContent ref={scrollRef}>
        <DefectEditor draft={draft} />
        {draft.defects.length > 0 && (
          <SegmentedControl
            options={DEFECT_RESULTS.map((value) => ({ value, label: t(`actions.${value}`) }))}
            value={draft.defectResult}
            onChange={(result) => dispatch(editDraft(startDefectEntry(result)))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
