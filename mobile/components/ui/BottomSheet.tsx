import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Set when `children` holds its own list, which then also supplies its own padding. */
  hasScrollableChild?: boolean;
}

/** Shown while mounted. Its children see the app's contexts, but not those of the screen. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  footer,
  hasScrollableChild,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <Overlay title={title} position="bottom" onClose={onClose}>
      <GestureDetector gesture={swipeDown}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" size="title" weight="bold" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText size="label" color={COLORS.textSecondary}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label={t('dismiss')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {hasScrollableChild ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
  },
});
