import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DefectEditor } from '@/components/defects/DefectEditor';
import { DefectSaveButton } from '@/components/defects/DefectSaveButton';
import { Screen, ScrollContent } from '@/components/ui';
import { usePieceSubtitle } from '@/hooks/inspection/usePieceSubtitle';
import type { Draft } from '@/store/draft/draft';

export function DefectEntryScreen({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('inspection');
  const subtitle = usePieceSubtitle(draft);

  return (
    <Screen
      title={t(`actions.${draft.defectResult}`)}
      subtitle={subtitle}
      footer={<DefectSaveButton draft={draft} />}
    >
      <ScrollContent>
        <DefectEditor draft={draft} />
      </ScrollContent>
    </Screen>
  );
}
