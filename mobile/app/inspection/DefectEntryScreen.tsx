import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DefectEditor } from '@/components/defects/DefectEditor';
import { DefectSaveButton } from '@/components/defects/DefectSaveButton';
import { Screen, ScrollContent, SegmentedControl } from '@/components/ui';
import { usePieceSubtitle } from '@/hooks/inspection/usePieceSubtitle';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { DEFECT_RESULTS, type Draft } from '@/store/draft/draft';
import { startDefectEntry } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';

export function DefectEntryScreen({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('inspection');
  const dispatch = useAppDispatch();
  const subtitle = usePieceSubtitle(draft);

  return (
    <Screen
      title={t(`actions.${draft.defectResult}`)}
      subtitle={subtitle}
      footer={<DefectSaveButton draft={draft} />}
    >
      <ScrollContent>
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
