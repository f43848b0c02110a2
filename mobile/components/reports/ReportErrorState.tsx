import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { ServerError, UnreachableError } from '@/services/api/apiErrors';

interface ReportErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ReportErrorState({ error, onRetry }: ReportErrorStateProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { role } = useUser();

  if (error instanceof UnreachableError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t(role === 'manager' ? 'offline.managerMessage' : 'offline.message')}
        action={{ label: t('common:tryAgain'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  if (error instanceof ServerError && error.code === 'forbidden') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('forbidden.title')}
        message={t('forbidden.message')}
      />
    );
  }
  return <ErrorState onRetry={onRetry} />;
}
