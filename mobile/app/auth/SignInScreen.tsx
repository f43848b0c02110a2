import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionNotice } from '@/components/auth/SessionNotice';
import { SignInForm } from '@/components/auth/SignInForm';
import { LanguageButton } from '@/components/settings/LanguageButton';
import { AppText, Card, Logo } from '@/components/ui';
import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

const CARD_OVERLAP = 48;
const CARD_MAX_WIDTH = 420;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.brand, isShort && styles.shortBrand]}>
          <Logo size={isShort ? 64 : 112} />
          <View style={styles.brandTexts}>
            <AppText
              role="heading"
              kind="code"
              size={isShort ? 'heading' : 'display'}
              weight="bold"
              color={COLORS.textOnDark}
              isCentered={!isShort}
            >
              {t('appName')}
            </AppText>
            <AppText
              size={isShort ? 'label' : 'body'}
              color={COLORS.textOnDarkSecondary}
              isCentered={!isShort}
            >
              {t('tagline')}
            </AppText>
          </View>
        </View>
        <View style={[styles.body, { paddingBottom: insets.bottom }]}>
          <Card style={[styles.card, isShort && styles.shortCard]}>
            <SessionNotice />
            <SignInForm />
          </Card>
          <View style={styles.language}>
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
  shortBrand: { flexDirection: 'row', paddingBottom: CARD_OVERLAP + SPACING.sm },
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
  shortCard: { gap: SPACING.md, padding: SPACING.lg },
  language: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
});
