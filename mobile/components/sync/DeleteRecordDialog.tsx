import { useMutation } from '@tanstack/react-query';
import type { QualityRecord } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Dialog, Notice, showToast } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { isPermanentError } from '@/services/api/apiErrors';
import { deleteFailedRecord } from '@/store/sync/syncThunks';

interface DeleteRecordDialogProps {
  record: QualityRecord;
  onClose: () => void;
}

export function DeleteRecordDialog({ record, onClose }: DeleteRecordDialogProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => dispatch(deleteFailedRecord(record.id)),
    onSuccess: () => {
      showToast({ tone: 'info', icon: 'trash', title: t('delete.done') });
      onClose();
    },
  });

  return (
    <Dialog
      icon="trash-outline"
      tone="reject"
      title={t('delete.title')}
      message={error ? undefined : t('delete.message')}
      actions={[
        { label: t('delete.confirm'), variant: 'danger', isLoading: isPending, onPress: mutate },
        { label: t('common:cancel'), variant: 'outline', onPress: onClose },
      ]}
      onClose={onClose}
    >
      <AppText kind="code" size="title" weight="semibold" isCentered>
        {record.pieceCode}
      </AppText>
      {error && (
        <Notice
          tone="reject"
          title={t('delete.failedTitle')}
          message={t(isPermanentError(error) ? 'delete.refusedMessage' : 'delete.offlineMessage')}
        />
      )}
    </Dialog>
  );
}
