import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectExpiredUser } from '@/store/session/sessionSlice';
import { selectUnsyncedCount } from '@/store/sync/syncSlice';

/** Says why Sign-in has opened, and that the records on the device are safe. */
export function SessionNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const isExpired = useAppSelector(selectExpiredUser) !== null;
  const count = useAppSelector(selectUnsyncedCount);

  if (count === 0) return isExpired ? <Notice icon="time" message={t('sessionExpired')} /> : null;
  return (
    <Notice
      icon={isExpired ? 'time' : 'shield-checkmark'}
      title={isExpired ? t('sessionExpired') : undefined}
      message={t('unsyncedRecords', { count })}
    />
  );
}
