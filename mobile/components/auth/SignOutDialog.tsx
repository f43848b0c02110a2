import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { signOut } from '@/store/session/sessionThunks';
import { selectUnsyncedCount } from '@/store/sync/syncSlice';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsyncedCount);
  const isSynced = count === 0;

  function confirmSignOut(): void {
    onClose();
    void dispatch(signOut());
  }

  return (
    <Dialog
      icon={isSynced ? 'log-out-outline' : 'cloud-offline'}
      tone={isSynced ? 'accent' : 'alter'}
      title={isSynced ? t('signOut.title') : t('signOut.pendingTitle', { count })}
      message={t(isSynced ? 'signOut.message' : 'signOut.pendingMessage')}
      actions={[
        {
          label: t(isSynced ? 'signOut.confirm' : 'signOut.confirmPending'),
          onPress: confirmSignOut,
        },
        { label: t('signOut.cancel'), variant: 'outline', onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
