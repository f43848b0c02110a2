import type { Dashboard, RepeatingDefect } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleList, Notice } from '@/components/ui';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';

export function RepeatingDefectNotices({
  repeatingDefects,
}: Pick<Dashboard, 'repeatingDefects'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { lines } = useCatalogIndex();
  const { getTypeName, getLocationName } = useDefectNames();
  const { joinDetails } = useFormatters();

  function renderNotice(defect: RepeatingDefect): ReactElement {
    const { lineId, defectTypeId, markerId, measurementSpecId, pieceCount } = defect;
    const defectName = joinDetails(getTypeName(defect), getLocationName(defect));

    return (
      <Notice
        key={[lineId, defectTypeId, markerId, measurementSpecId].join()}
        tone="reject"
        icon="repeat"
        title={t('repeating.title', { defect: defectName })}
        message={t('repeating.message', { count: pieceCount, line: lines.get(lineId)?.name ?? '' })}
      />
    );
  }

  return <CollapsibleList items={repeatingDefects} collapsedCount={1} renderItem={renderNotice} />;
}
