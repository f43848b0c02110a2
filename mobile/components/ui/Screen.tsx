import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLORS, MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The main action, in a white bar at the bottom. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen: safe areas, header, keyboard avoidance and footer. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const { isTablet } = useLayout();
  const { padding } = useContentStyle();
  // The tab bar or the side rail covers one edge of a tab.
  const coveredPadding = isTablet ? 'paddingStart' : 'paddingBottom';
  const safeAreaPadding = useSafeAreaPadding(headerProps.isTab ? coveredPadding : undefined);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, safeAreaPadding]}>
        <ScreenHeader {...headerProps} />
        <View style={styles.body}>{children}</View>
        {footer ? (
          <View style={[styles.footer, { paddingHorizontal: padding }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
  body: { flex: 1, backgroundColor: COLORS.background },
  footer: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
  },
  footerContent: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, gap: SPACING.sm },
});
