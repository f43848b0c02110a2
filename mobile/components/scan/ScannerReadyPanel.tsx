import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ScrollContent } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

/** Replaces the viewfinder while the camera is off. `children` say why. */
export function ScannerReadyPanel({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('scan');
  const { isShort } = useLayout();

  return (
    <ScrollContent>
      {children}
      <View style={[styles.prompt, isShort && styles.shortPrompt]}>
        <Icon name="barcode-outline" size={isShort ? 28 : 96} color={COLORS.accent} />
        <AppText
          size="title"
          weight="bold"
          color={COLORS.textOnDark}
          isCentered={!isShort}
          style={styles.title}
        >
          {t('scanner.title')}
        </AppText>
        {!isShort && (
          <AppText color={COLORS.textOnDarkSecondary} isCentered>
            {t('scanner.message')}
          </AppText>
        )}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  shortPrompt: { flexDirection: 'row', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
