import { LANGUAGES } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { Grid, OptionRow } from '@/components/ui';
import { LANGUAGE_PROFILES } from '@/constants/languages';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useLanguage } from '@/hooks/useLanguage';
import { changeLanguage } from '@/store/settings/settingsThunks';

interface LanguageOptionsProps {
  columnCount: number;
  onSelect?: () => void;
}

/** Lists each language in its own script and typeface. */
export function LanguageOptions({ columnCount, onSelect }: LanguageOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage().language;

  return (
    <Grid columnCount={columnCount}>
      {LANGUAGES.map((language) => (
        <LanguageContext key={language} value={language}>
          <OptionRow
            label={LANGUAGE_PROFILES[language].nativeName}
            isSelected={language === currentLanguage}
            onPress={() => {
              onSelect?.();
              dispatch(changeLanguage(language));
            }}
          />
        </LanguageContext>
      ))}
    </Grid>
  );
}
