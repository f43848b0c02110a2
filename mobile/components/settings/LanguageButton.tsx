import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { LanguageSheet } from './LanguageSheet';

export function LanguageButton(): ReactElement {
  const { nativeName } = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={nativeName}
        icon="language"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
