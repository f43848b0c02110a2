import { useLocales } from 'expo-localization';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LANGUAGE_PROFILES } from '@/constants/languages';
import { FormattersContext } from '@/contexts/FormattersContext';
import { LanguageContext } from '@/contexts/LanguageContext';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useServices } from '@/hooks/useServices';
import { selectUtcOffsetMinutes } from '@/store/catalog/catalogSlice';
import { selectUser } from '@/store/session/sessionSlice';
import { selectLanguage } from '@/store/settings/settingsSelectors';
import { changeLanguage } from '@/store/settings/settingsThunks';
import { createFormatters, getFactoryTime } from '@/utils/createFormatters';
import { findSupportedLanguage } from '@/utils/findSupportedLanguage';
import { createI18n } from '@/locales/i18n';

/** Applies the current language to text, formats and the layout direction, with no restart. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const { RootView } = useServices();
  const deviceLanguage = findSupportedLanguage(useLocales().map((locale) => locale.languageCode));
  const language = useAppSelector(selectLanguage) ?? deviceLanguage;
  const utcOffsetMinutes = useAppSelector(selectUtcOffsetMinutes);
  const wasChosenAtSignIn = useAppSelector(
    (state) => state.settings.isSignInLanguagePending && selectUser(state) !== null,
  );
  const currentDate = getFactoryTime(useCurrentTimeMs(), utcOffsetMinutes).date;
  const { direction } = LANGUAGE_PROFILES[language];

  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () =>
      createFormatters({
        t: i18n.getFixedT(null, 'common'),
        language,
        direction,
        utcOffsetMinutes,
        currentDate,
      }),
    [currentDate, direction, i18n, language, utcOffsetMinutes],
  );

  useEffect(() => {
    if (wasChosenAtSignIn) dispatch(changeLanguage(language));
  }, [dispatch, language, wasChosenAtSignIn]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <FormattersContext value={formatters}>
          <RootView direction={direction}>{children}</RootView>
        </FormattersContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
