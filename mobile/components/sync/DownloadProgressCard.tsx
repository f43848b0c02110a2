import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, CardHeader, ProgressBar } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncSummary } from '@/hooks/useSyncSummary';

/** Renders nothing unless a full download of the bundles is in progress. */
export function DownloadProgressCard(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatCount } = useFormatters();
  const { download } = useSyncSummary();
  if (!download) return null;

  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('download.title')}
        detail={t('download.progress', {
          done: formatCount(download.bundleCount),
          total: formatCount(download.totalBundleCount),
        })}
      />
      <ProgressBar fraction={download.bundleCount / Math.max(download.totalBundleCount, 1)} />
      <AppText size="label" color={COLORS.textSecondary}>
        {t('download.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
