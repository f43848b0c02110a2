import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, IconCircle, Notice } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { DownloadProgressCard } from './DownloadProgressCard';

/** The state of sync and its figures, then the storage warning and the download, when they apply. */
export function SyncOverview(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatCount, formatTime } = useFormatters();
  const { pendingCount, failedCount, lastSyncAt, isStorageLow } = useSyncSummary();
  const { name, icon, tone } = useSyncState();
  const { isWide, isShort } = useLayout();
  const isLarge = isWide && !isShort;
  const overviewStyle = [styles.column, isLarge && styles.pane];
  const figures = [
    { label: t('figures.pending'), value: formatCount(pendingCount) },
    { label: t('figures.failed'), value: formatCount(failedCount), isAlert: failedCount > 0 },
    { label: t('figures.lastSync'), value: lastSyncAt ? formatTime(lastSyncAt) : '–' },
  ];

  return (
    <View style={overviewStyle}>
      <Card style={overviewStyle}>
        <View style={isLarge ? styles.paneState : styles.state}>
          <IconCircle icon={icon} tone={tone} size={isLarge ? 96 : 48} />
          <View aria-live="polite" style={!isLarge && styles.stateTexts}>
            <AppText size="title" weight="bold" isCentered={isLarge}>
              {t(`states.${name}.title`)}
            </AppText>
            <AppText size="label" color={COLORS.textSecondary} isCentered={isLarge}>
              {t(`states.${name}.message`)}
            </AppText>
          </View>
        </View>
        <Divider />
        <View style={styles.figures}>
          {figures.map(({ label, value, isAlert }) => (
            <View key={label} accessible style={[styles.figure, isLarge && styles.paneFigure]}>
              <AppText size="heading" weight="bold" color={isAlert ? COLORS.reject : COLORS.text}>
                {value}
              </AppText>
              <AppText size="label" color={COLORS.textSecondary}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
      {isStorageLow && <Notice title={t('lowStorage.title')} message={t('lowStorage.message')} />}
      <DownloadProgressCard />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  state: { flexDirection: 'row', gap: SPACING.md },
  stateTexts: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
  pane: { flexGrow: 1 },
  paneState: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  paneFigure: { alignItems: 'center' },
});
