import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';

interface RetryNoticeProps extends Omit<ComponentProps<typeof Notice>, 'children'> {
  onRetry: () => void;
}

/** An inline error with "Try again", for a space too small for `ErrorState`. */
export function RetryNotice({ onRetry, ...noticeProps }: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice {...noticeProps}>
      <Button label={t('tryAgain')} variant="outline" isCompact onPress={onRetry} />
    </Notice>
  );
}
