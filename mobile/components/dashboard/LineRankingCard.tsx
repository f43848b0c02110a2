import type { Dashboard, LineTotals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { CollapsibleList } from './CollapsibleList';
import { LineRankingRow } from './LineRankingRow';

const COLLAPSED_LINE_COUNT = 8;

interface LineRankingCardProps {
  dashboard: Dashboard;
  onLinePress: (lineId: string) => void;
}

export function LineRankingCard({ dashboard, onLinePress }: LineRankingCardProps): ReactElement {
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
    <Card style={styles.card}>
      <CardHeader title={t('ranking.title')} detail={t('ranking.detail')} />
      <View>
        <CollapsibleList
          items={dashboard.lineTotals}
          collapsedCount={COLLAPSED_LINE_COUNT}
          renderItem={renderLine}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.xs },
});
