import type { LineDhu } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RankedBarList, SectionCard } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

interface LineDhuCardProps {
  lines: LineDhu[];
  onLinePress: (lineId: string) => void;
}

export function LineDhuCard({ lines, onLinePress }: LineDhuCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatCount, formatPercent } = useFormatters();
  const rows = lines.map((line) => ({
    id: line.lineId,
    label: line.lineName,
    value: line.dhuPercent ?? 0,
    figure: formatPercent(line.dhuPercent),
    caption: t('lines.inspected', { value: formatCount(line.inspectedCount) }),
  }));

  return (
    <SectionCard title={t('lines.title')} detail={t('lines.detail')}>
      <RankedBarList rows={rows} collapsedRowCount={3} onPress={onLinePress} />
    </SectionCard>
  );
}
