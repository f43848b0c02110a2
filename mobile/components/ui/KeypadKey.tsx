import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS } from '@/constants/theme';
import { playHaptic } from '@/services/device/playHaptic';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const KEY_GAP = 6;

const VARIANTS = {
  digit: { fill: COLORS.input, text: { kind: 'figure', size: 'heading' } },
  fraction: {
    fill: COLORS.accentTint,
    text: { kind: 'code', size: 'body', color: COLORS.accentText },
  },
  action: { fill: COLORS.passTint, text: { size: 'body', color: COLORS.pass } },
  next: { fill: COLORS.navy, text: { size: 'body', color: COLORS.textOnDark } },
} as const;

interface KeypadKeyProps {
  label: string;
  variant: keyof typeof VARIANTS;
  icon?: IconName;
  onPress: () => void;
}

export function KeypadKey({ label, variant, icon, onPress }: KeypadKeyProps): ReactElement {
  const { fill, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      hitSlop={KEY_GAP / 2}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.key, { backgroundColor: fill }]}
    >
      {icon ? (
        <Icon name={icon} size={24} />
      ) : (
        <AppText weight="semibold" isCentered maxFontSizeMultiplier={1.15} {...text}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
