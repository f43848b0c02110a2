import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useFailedRecords } from '@/hooks/sync/useFailedRecords';

/** Counts the failed records of `lineId`, or of all the supervisor's lines when it is null. */
export function FailedRecordsNotice({ lineId }: { lineId: string | null }): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'sync']);
  const navigation = useNavigation();
  const { data: failedRecords = [] } = useFailedRecords();
  const count = failedRecords.filter((record) => !lineId || record.lineId === lineId).length;
  if (count === 0) return null;

  return (
    <Notice title={t('silent.title')} message={t('sync:failureToast.title', { count })}>
      <Button
        isCompact
        variant="outline"
        label={t('sync:failureToast.action')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Notice>
  );
}
