import type { Dashboard, LineTotals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CardHeader, Icon, Touchable } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { CollapsibleList } from './CollapsibleList';
import { PaceBadge } from './PaceBadge';

const COLLAPSED_LINE_COUNT = 8;

interface LineRankingCardProps {
  dashboard: Dashboard;
  onLinePress: (lineId: string) => void;
}

export function LineRankingCard({ dashboard, onLinePress }: LineRankingCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatCount, formatPercent } = useFormatters();

  function renderLine(line: LineTotals, index: number): ReactElement {
    const inspected = formatCount(line.inspectedCount);
    return (
      <Touchable key={line.lineId} onPress={() => onLinePress(line.lineId)} style={styles.row}>
        <AppText
          kind="figure"
          size="label"
          isCentered
          color={COLORS.textSecondary}
          style={styles.rank}
        >
          {index + 1}
        </AppText>
        <View style={styles.texts}>
          <AppText weight="semibold">{line.lineName}</AppText>
          <View style={styles.progress}>
            <AppText size="caption" color={COLORS.textSecondary}>
              {line.targetCount === null
                ? t('hourly.inspected', { inspected })
                : t('ofTarget', { inspected, target: formatCount(line.targetCount) })}
            </AppText>
            <PaceBadge progress={line} shiftStatus={dashboard.shiftStatus} />
          </View>
        </View>
        <AppText kind="figure" weight="bold">
          {formatPercent(line.dhuPercent)}
        </AppText>
        <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />
      </Touchable>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
  },
  rank: { minWidth: 18 },
  texts: { flex: 1 },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
