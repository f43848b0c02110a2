import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: TONES[tone].background },
      ]}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
