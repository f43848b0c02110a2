import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { UnreachableError } from '@/services/api/apiErrors';

interface StaleFiguresNoticeProps {
  error: Error;
  generatedAt: string;
}

export function StaleFiguresNotice({ error, generatedAt }: StaleFiguresNoticeProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const time = useFormatters().formatTime(generatedAt);

  if (error instanceof UnreachableError) {
    return <Notice icon="cloud-offline" message={t('stale.offline', { time })} />;
  }
  return <Notice message={t('stale.failed', { time })} />;
}
