import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MAX_COLUMN_WIDTH, RADIUS, SPACING } from '@/constants/theme';

const ENTRANCE_DURATION_MS = 180;
const SLIDE_DISTANCES = { bottom: 240, center: 16 };

export interface OverlayFrameProps {
  title: string;
  position: 'bottom' | 'center';
  onClose: () => void;
}

/** The backdrop and the sliding panel of a sheet or a dialog, kept clear of the keyboard. */
export function OverlayFrame({
  title,
  position,
  onClose,
  children,
}: PropsWithChildren<OverlayFrameProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const slideDistance = SLIDE_DISTANCES[position];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));
  const isSheet = position === 'bottom';

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [progress]);

  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, { paddingTop: insets.top + SPACING.lg }]}
      >
        <View style={[styles.layer, isSheet ? styles.sheetLayer : styles.dialogLayer]}>
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isSheet
                ? [styles.sheet, { paddingBottom: insets.bottom }]
                : [styles.dialog, { marginBottom: insets.bottom }],
              slideStyle,
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  sheetLayer: { justifyContent: 'flex-end' },
  dialogLayer: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  panel: { width: '100%', flexShrink: 1, alignSelf: 'center', backgroundColor: COLORS.surface },
  sheet: {
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  dialog: { maxWidth: 400, borderRadius: RADIUS.sheet },
});
