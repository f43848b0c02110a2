import type { Dashboard, LineTotals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CollapsibleList, SectionCard } from '@/components/ui';
import { LineRankingRow } from './LineRankingRow';

interface LineRankingCardProps {
  dashboard: Dashboard;
  collapsedCount?: number;
  onLinePress: (lineId: string) => void;
}

export function LineRankingCard({
  dashboard,
  collapsedCount = 8,
  onLinePress,
}: LineRankingCardProps): ReactElement {
  const { t } = useTranslation('dashboard');

  function renderLine(line: LineTotals, index: number): ReactElement {
    return (
      <LineRankingRow
        key={line.lineId}
        rank={index + 1}
        line={line}
        shiftStatus={dashboard.shiftStatus}
        onPress={() => onLinePress(line.lineId)}
      />
    );
  }

  return (
    <SectionCard title={t('ranking.title')} detail={t('ranking.detail')}>
      <View>
        <CollapsibleList
          items={dashboard.lineTotals}
          collapsedCount={collapsedCount}
          renderItem={renderLine}
        />
      </View>
    </SectionCard>
  );
}
