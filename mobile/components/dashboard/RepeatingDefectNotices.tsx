import type { Dashboard, RepeatingDefect } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { CollapsibleList } from './CollapsibleList';

export function RepeatingDefectNotices({
  repeatingDefects,
}: Pick<Dashboard, 'repeatingDefects'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { defectTypes, markers, measurementSpecs, lines } = useCatalogIndex();
  const { formatName, joinDetails } = useFormatters();

  function renderNotice({
    lineId,
    defectTypeId,
    markerId,
    measurementSpecId,
    pieceCount,
  }: RepeatingDefect): ReactElement {
    const locationId = markerId ?? measurementSpecId ?? '';
    const location = markers.get(locationId) ?? measurementSpecs.get(locationId);
    const defect = joinDetails(formatName(defectTypes.get(defectTypeId)), formatName(location));

    return (
      <Notice
        key={[lineId, defectTypeId, locationId].join()}
        tone="reject"
        icon="repeat"
        title={t('repeating.title', { defect })}
        message={t('repeating.message', { count: pieceCount, line: lines.get(lineId)?.name ?? '' })}
      />
    );
  }

  return <CollapsibleList items={repeatingDefects} collapsedCount={1} renderItem={renderNotice} />;
}
