import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="warning-outline"
      title={title ?? t('loadError.title')}
      message={t('loadError.message')}
      action={{ label: t('tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
