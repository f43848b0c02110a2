import { getRecordPhotoIds } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Dialog, ListCard, RetryNotice, Skeleton } from '@/components/ui';
import { BUTTON_HEIGHT, COLORS } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useTouchGuard } from '@/contexts/TouchGuardContext';
import { useRecentRecords } from '@/hooks/useRecentRecords';
import type { ResultRecord } from '@/store/draft/saveThunks';
import { RecentResultRow } from './RecentResultRow';

function hasEnteredDetails(record: ResultRecord): boolean {
  if (getRecordPhotoIds(record).length > 0) return true;
  return (
    record.recordType === 'inspection' && record.defects.length + record.measurements.length > 0
  );
}

/** The user's latest results. Undo asks first only when it would cancel entered details. */
export function RecentResults(): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { data: recentRecords, isError, refetch } = useRecentRecords();
  const { undoRecord } = useInspectionFlow();
  const guardTouches = useTouchGuard();
  const [recordToConfirm, setRecordToConfirm] = useState<ResultRecord | null>(null);

  function confirmUndo(record: ResultRecord): void {
    guardTouches();
    setRecordToConfirm(null);
    undoRecord(record);
  }

  function requestUndo(record: ResultRecord): void {
    if (hasEnteredDetails(record)) setRecordToConfirm(record);
    else confirmUndo(record);
  }

  if (isError) {
    return (
      <RetryNotice
        title={t('common:loadError.title')}
        message={t('common:loadError.message')}
        onRetry={refetch}
      />
    );
  }
  if (!recentRecords) return <Skeleton height={BUTTON_HEIGHT} />;
  if (recentRecords.length === 0) {
    return (
      <Card>
        <AppText size="label" color={COLORS.textSecondary} isCentered>
          {t('noResults')}
        </AppText>
      </Card>
    );
  }

  return (
    <>
      <ListCard>
        {recentRecords.map(({ record, canUndo }) => (
          <RecentResultRow
            key={record.id}
            record={record}
            onUndo={canUndo ? requestUndo : undefined}
          />
        ))}
      </ListCard>
      {recordToConfirm && (
        <Dialog
          icon="arrow-undo"
          title={t('undo.title', { code: recordToConfirm.pieceCode })}
          message={t('undo.message')}
          onClose={() => setRecordToConfirm(null)}
          actions={[
            {
              label: t('undo.confirm'),
              variant: 'danger',
              onPress: () => confirmUndo(recordToConfirm),
            },
            {
              label: t('common:cancel'),
              variant: 'outline',
              onPress: () => setRecordToConfirm(null),
            },
          ]}
        />
      )}
    </>
  );
}
