import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '@/constants/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  titleSize?: 'body' | 'label';
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  activeColor?: string;
}

/** A switch whose whole row is the touch target, for a gloved or busy hand. */
export function SwitchRow({
  isOn,
  onChange,
  activeColor = COLORS.pass,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const track = (
    <View style={[styles.track, isOn && { backgroundColor: activeColor, alignItems: 'flex-end' }]}>
      <View style={styles.thumb} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: COLORS.switchTrack },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: COLORS.surface },
});
