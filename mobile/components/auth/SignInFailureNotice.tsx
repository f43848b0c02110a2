import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { SignInFailure } from '@/services/session/authenticationTypes';

export function SignInFailureNotice({ failure }: { failure: SignInFailure }): ReactElement {
  const { t } = useTranslation('auth');
  const isOffline = failure === 'unreachable';

  return (
    <Notice
      tone={isOffline ? 'alter' : 'reject'}
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={t(`failures.${failure}.title`)}
      message={t(`failures.${failure}.message`)}
    />
  );
}
