import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TONES, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useSyncSummary } from '@/hooks/useSyncSummary';

/** The pending count and the last sync time, in every header. Opens Sync Status. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { formatTime, joinDetails } = useFormatters();
  const { isNarrow } = useLayout();
  const { pendingCount, failedCount, lastSyncAt } = useSyncSummary();
  const { name, icon, tone } = useSyncState();
  const { text: color, background } = TONES[tone];

  const countText =
    pendingCount === 0 && failedCount > 0
      ? t('badge.failed', { count: failedCount })
      : t('badge.pending', { count: pendingCount });
  const timeText = lastSyncAt
    ? t('badge.syncedAt', { time: formatTime(lastSyncAt) })
    : t('badge.neverSynced');

  return (
    <Touchable
      aria-label={joinDetails(t('title'), t(`states.${name}.title`), countText, timeText)}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <View style={[styles.badge, isNarrow && styles.narrowBadge, { backgroundColor: background }]}>
        <Icon name={icon} size={isNarrow ? 16 : 20} color={color} />
        <View style={styles.texts}>
          <AppText size="caption" weight="semibold" color={color}>
            {countText}
          </AppText>
          <AppText size="caption" color={color}>
            {timeText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '48%', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  narrowBadge: { gap: SPACING.xs },
  texts: { flexShrink: 1 },
});
