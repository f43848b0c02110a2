import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { COLORS, MAX_COLUMN_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const SLIDE_DURATION_MS = 150;
const APPEARANCES = {
  info: { fill: COLORS.navy, content: COLORS.textOnDark, icon: 'information-circle' },
  pass: { fill: COLORS.pass, content: COLORS.textOnDark, icon: 'checkmark-circle' },
  alter: { fill: COLORS.alter, content: COLORS.text, icon: 'alert-circle' },
  reject: { fill: COLORS.reject, content: COLORS.textOnDark, icon: 'alert-circle' },
} as const;

export interface ToastContent {
  tone: keyof typeof APPEARANCES;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** Shows a banner over the header, until it expires or is tapped, and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  const visibilityTime = content.durationMs ?? (content.action ? 8000 : 4000);
  Toast.show({ props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
}

function ToastBanner({ props, isVisible }: ToastConfigParams<ToastContent>): ReactElement {
  const { title, message, action } = props;
  const { fill, content, icon } = APPEARANCES[props.tone];

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={() => Toast.hide()}
      role="status"
      aria-hidden={!isVisible}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={props.icon ?? icon} size={32} color={content} />
      <View style={styles.texts}>
        <AppText size={action ? 'body' : 'title'} weight="bold" color={content}>
          {title}
        </AppText>
        {message ? (
          <AppText size="label" color={content} numberOfLines={4}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button
          label={action.label}
          variant="outline"
          isCompact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Pressable>
  );
}

// Until the first toast, the library renders the default type with empty props.
const TOAST_CONFIG: ToastConfig = {
  banner: (params) => 'title' in params.props && <ToastBanner {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The default spring occupies Android's JavaScript thread for a second after each save.
  const animationConfig = {
    type: 'timing',
    duration: useReducedMotion() ? 0 : SLIDE_DURATION_MS,
  } as const;

  return (
    <Toast
      type="banner"
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={insets.top + SPACING.xs}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '96%',
    maxWidth: MAX_COLUMN_WIDTH,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.raised,
  },
  texts: { flex: 1 },
});
