import { calculatePercent, type Dashboard } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CardHeader, EmptyState, ProgressBar } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';

export function TopDefectTypesCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { getTypeName } = useDefectNames();
  const { formatCount, formatPercent } = useFormatters();
  const { topDefectTypes, totals } = dashboard;
  const maxCount = topDefectTypes[0]?.defectCount;

  if (maxCount === undefined) {
    return (
      <Card style={styles.card}>
        <CardHeader title={t('topDefects.title')} />
        <EmptyState isCompact icon="checkmark-done-outline" title={t('topDefects.none')} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('topDefects.title')}
        detail={t('common:defectCount', { count: totals.defectCount })}
      />
      {topDefectTypes.map(({ defectTypeId, defectCount }) => (
        <View key={defectTypeId} accessible style={styles.defect}>
          <View style={styles.row}>
            <AppText size="label" style={styles.name}>
              {getTypeName({ defectTypeId })}
            </AppText>
            <AppText kind="figure" size="label" weight="bold">
              {formatCount(defectCount)}
            </AppText>
            <View style={styles.share}>
              <AppText kind="figure" size="label" color={COLORS.textSecondary}>
                {formatPercent(calculatePercent(defectCount, totals.defectCount))}
              </AppText>
            </View>
          </View>
          <ProgressBar fraction={defectCount / maxCount} color={COLORS.navy} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  defect: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  share: { minWidth: 46, alignItems: 'flex-end' },
});
