import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward|undo)|^log-out/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. Those that point along the reading direction mirror with it. */
export function Icon({ name, size = 20, color = COLORS.text }: IconProps): ReactElement {
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
