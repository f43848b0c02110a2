import { calculatePercent, type Dashboard } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CardHeader, EmptyState, ProgressBar } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';

export function TopDefectTypesCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { defectTypes } = useCatalogIndex();
  const { formatCount, formatName, formatPercent } = useFormatters();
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
              {formatName(defectTypes.get(defectTypeId))}
            </AppText>
            <AppText kind="figure" size="label" weight="bold">
              {formatCount(defectCount)}
            </AppText>
            <AppText kind="figure" size="label" color={COLORS.textSecondary}>
              {formatPercent(calculatePercent(defectCount, totals.defectCount))}
            </AppText>
          </View>
          <ProgressBar fraction={defectCount / maxCount} color={COLORS.navy} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  defect: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
