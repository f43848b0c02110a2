import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { COLORS, MAX_COLUMN_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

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

/** Shows a banner over the header and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  const visibilityTime = content.durationMs ?? (content.action ? 8000 : 4000);
  Toast.show({ props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
}

function ToastBanner({ props, isVisible }: ToastConfigParams<ToastContent>): ReactElement {
  const { title, message, action } = props;
  const { fill, content, icon } = APPEARANCES[props.tone];

  return (
    <View role="status" aria-hidden={!isVisible} style={[styles.banner, { backgroundColor: fill }]}>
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
    </View>
  );
}

// Until the first toast, the library renders the default type with empty props.
const TOAST_CONFIG: ToastConfig = {
  banner: (params) => 'title' in params.props && <ToastBanner {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="banner" config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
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
