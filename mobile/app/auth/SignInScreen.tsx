import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionNotice } from '@/components/auth/SessionNotice';
import { SignInForm } from '@/components/auth/SignInForm';
import { LanguageButton } from '@/components/settings/LanguageButton';
import { AppText, Card, Logo } from '@/components/ui';
import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useLayout } from '@/hooks/useLayout';
import { selectRecentAccounts } from '@/store/session/sessionSlice';

const CARD_OVERLAP = 48;
const CARD_MAX_WIDTH = 420;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const { isTablet, isWide, isShort } = useLayout();
  const hasRecentAccounts = useAppSelector(selectRecentAccounts).length > 0;
  const isCompact = !isTablet && (hasRecentAccounts || isShort);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.panes]}
      >
        <View style={[styles.brand, isCompact && styles.compactBrand, isWide && styles.pane]}>
          <Logo size={isCompact ? 64 : 112} />
          <View style={styles.brandTexts}>
            <AppText
              role="heading"
              kind="code"
              size={isCompact ? 'heading' : 'display'}
              weight="bold"
              color={COLORS.textOnDark}
              isCentered={!isCompact}
            >
              {t('appName')}
            </AppText>
            <AppText
              size={isCompact ? 'label' : 'body'}
              color={COLORS.textOnDarkSecondary}
              isCentered={!isCompact}
            >
              {t('tagline')}
            </AppText>
          </View>
        </View>
        <View
          style={[
            styles.body,
            isWide && [styles.pane, styles.formPane],
            { paddingBottom: insets.bottom },
          ]}
        >
          <Card style={[styles.card, isShort && styles.compactCard]}>
            <SessionNotice />
            <SignInForm onFailureShown={() => scrollViewRef.current?.scrollToEnd()} />
          </Card>
          <View style={[styles.language, isWide && styles.paneLanguage]}>
            <LanguageButton />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  statusBarBackground: { backgroundColor: COLORS.navy },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: CARD_OVERLAP + SPACING.xl,
    backgroundColor: COLORS.navy,
  },
  compactBrand: { flexDirection: 'row', paddingBottom: CARD_OVERLAP + SPACING.sm },
  brandTexts: { flexShrink: 1 },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SPACING.lg,
  },
  card: {
    width: '100%',
    maxWidth: CARD_MAX_WIDTH,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.raised,
  },
  compactCard: { gap: SPACING.sm, padding: SPACING.lg },
  language: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  panes: { flexDirection: 'row' },
  pane: { flexBasis: 0 },
  formPane: { justifyContent: 'center', marginTop: SPACING.lg },
  paneLanguage: { flexGrow: 0 },
});
