import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui';
import { LanguageOptions } from './LanguageOptions';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <BottomSheet title={t('language')} onClose={onClose}>
      <LanguageOptions columnCount={1} onSelect={onClose} />
    </BottomSheet>
  );
}
