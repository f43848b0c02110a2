import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { LanguageProvider } from '@/components/shell/LanguageProvider';
import { RecoveryScreen } from '@/components/shell/RecoveryScreen';
import { FONT_ASSETS } from '@/constants/fonts';
import { LanguageContext } from '@/contexts/LanguageContext';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { useStartup } from '@/hooks/useStartup';
import { createI18n } from '@/locales/i18n';
import type { AppServices } from '@/services/AppServices';
import { findSupportedLanguage } from '@/utils/findSupportedLanguage';
import { RootNavigator } from './navigation/RootNavigator';

/** Uses the device's language, because the stored settings could not be opened. */
function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const language = findSupportedLanguage(getLocales().map((locale) => locale.languageCode));

  return (
    <I18nextProvider i18n={createI18n(language)}>
      <LanguageContext value={language}>
        <RecoveryScreen reason="startupError" onRetry={onRetry} />
      </LanguageContext>
    </I18nextProvider>
  );
}

export function App({ services }: { services: AppServices }): ReactElement | null {
  const startup = useStartup(services);
  // After a font error the system fonts take over.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = startup.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === 'failed') return <StartupErrorScreen onRetry={startup.retry} />;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <RuntimeProvider runtime={startup.runtime}>
          <LanguageProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </LanguageProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
