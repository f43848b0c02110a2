import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { COLORS, MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The main action, in a white bar at the bottom. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen: safe areas, header, keyboard avoidance and footer. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const { isTablet } = useLayout();
  const endEdge = useLanguage().direction === 'rtl' ? 'left' : 'right';
  // The tab bar or the side rail covers one edge of a tab.
  const tabEdges: Edge[] = isTablet ? ['top', 'bottom', endEdge] : ['top', 'left', 'right'];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={headerProps.isTab ? tabEdges : undefined} style={styles.screen}>
        <ScreenHeader {...headerProps} />
        <View style={styles.body}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
  body: { flex: 1, backgroundColor: COLORS.background },
  footer: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
  },
  footerContent: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, gap: SPACING.sm },
});
