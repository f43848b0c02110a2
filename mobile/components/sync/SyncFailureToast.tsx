import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useSyncSummary } from '@/hooks/useSyncSummary';

/** Announces, on any screen, that the server has refused a record or that storage has run low. */
export function SyncFailureToast(): null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { failedCount, isStorageLow } = useSyncSummary();
  const announcedStateRef = useRef({ failedCount, isStorageLow: false });

  useEffect(() => {
    const count = failedCount - announcedStateRef.current.failedCount;
    if (count > 0) {
      showToast({
        tone: 'reject',
        title: t('failureToast.title', { count }),
        action: {
          label: t('failureToast.action'),
          onPress: () => navigation.navigate('SyncStatus'),
        },
      });
    } else if (isStorageLow && !announcedStateRef.current.isStorageLow) {
      showToast({ tone: 'alter', title: t('lowStorage.title'), message: t('lowStorage.message') });
    }
    announcedStateRef.current = { failedCount, isStorageLow };
  }, [failedCount, isStorageLow, navigation, t]);

  return null;
}
