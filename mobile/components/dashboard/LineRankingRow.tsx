import type { Dashboard, LineTotals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar, Touchable } from '@/components/ui';
import { BUTTON_HEIGHT, COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { PaceBadge } from './PaceBadge';

interface LineRankingRowProps {
  rank: number;
  line: LineTotals;
  shiftStatus: Dashboard['shiftStatus'];
  onPress: () => void;
}

export function LineRankingRow({
  rank,
  line,
  shiftStatus,
  onPress,
}: LineRankingRowProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatCount, formatPercent } = useFormatters();
  const { isTablet } = useLayout();
  const { inspectedCount, targetCount } = line;
  const inspected = formatCount(inspectedCount);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText
        kind="figure"
        size="label"
        isCentered
        color={COLORS.textSecondary}
        style={styles.rank}
      >
        {rank}
      </AppText>
      <View style={[styles.body, isTablet && styles.tabletBody]}>
        <View style={[styles.texts, isTablet && styles.column]}>
          <AppText weight="semibold" style={styles.name}>
            {line.lineName}
          </AppText>
          <AppText size="caption" color={COLORS.textSecondary}>
            {targetCount === null
              ? t('hourly.inspected', { inspected })
              : t('ofTarget', { inspected, target: formatCount(targetCount) })}
          </AppText>
        </View>
        {isTablet && (
          <View style={styles.column}>
            {targetCount !== null && <ProgressBar fraction={inspectedCount / targetCount} />}
          </View>
        )}
        <View style={[styles.badge, isTablet && styles.column]}>
          <PaceBadge progress={line} shiftStatus={shiftStatus} />
        </View>
      </View>
      <View style={styles.dhu}>
        <AppText kind="figure" weight="bold">
          {formatPercent(line.dhuPercent)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
  },
  rank: { minWidth: 18 },
  body: { flex: 1, gap: 2 },
  tabletBody: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { flex: 1 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  badge: { alignItems: 'flex-start' },
  dhu: { minWidth: 52, alignItems: 'flex-end' },
});
