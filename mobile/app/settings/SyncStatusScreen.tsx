import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncOverview } from '@/components/sync/SyncOverview';
import { UnsyncedRecordList } from '@/components/sync/UnsyncedRecordList';
import { Button, Screen, ScrollContent, showToast } from '@/components/ui';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useLayout } from '@/hooks/useLayout';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { passwordPromptOpened } from '@/store/session/sessionSlice';
import { syncNow } from '@/store/sync/syncThunks';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { isWide } = useLayout();
  const { pendingCount, failedCount } = useSyncSummary();
  const needsPassword = useSyncState().name === 'needsPassword';

  const retry = useMutation({
    mutationFn: async () => {
      const { isOnline } = await dispatch(syncNow());
      if (!isOnline) showToast({ tone: 'alter', icon: 'cloud-offline', title: t('stillOffline') });
    },
  });

  const footer = needsPassword ? (
    <Button
      label={t('enterPassword')}
      icon="lock-closed-outline"
      onPress={() => dispatch(passwordPromptOpened())}
    />
  ) : (
    <Button
      label={t(pendingCount + failedCount > 0 ? 'retryNow' : 'syncNow')}
      icon="sync"
      isLoading={retry.isPending}
      onPress={retry.mutate}
    />
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <View style={styles.panes}>
        {isWide && (
          <View style={styles.overviewPane}>
            <ScrollContent contentContainerStyle={styles.overviewContent}>
              <SyncOverview />
            </ScrollContent>
          </View>
        )}
        <UnsyncedRecordList header={isWide ? null : <SyncOverview />} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  overviewPane: { width: '42%' },
  overviewContent: { paddingEnd: 0 },
});
