import { LANGUAGES } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, OptionRow } from '@/components/ui';
import { LANGUAGE_PROFILES } from '@/constants/languages';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useLanguage } from '@/hooks/useLanguage';
import { changeLanguage } from '@/store/settings/settingsThunks';

/** Lists each language in its own script and typeface. */
export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage().language;

  return (
    <BottomSheet title={t('language')} onClose={onClose}>
      {LANGUAGES.map((language) => (
        <LanguageContext key={language} value={language}>
          <OptionRow
            label={LANGUAGE_PROFILES[language].nativeName}
            isSelected={language === currentLanguage}
            onPress={() => {
              onClose();
              dispatch(changeLanguage(language));
            }}
          />
        </LanguageContext>
      ))}
    </BottomSheet>
  );
}
