import { useContext, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { IsHiddenContext } from '@/contexts/IsHiddenContext';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const isHiddenRef = useContext(IsHiddenContext);

  function handlePress(event: GestureResponderEvent): void {
    // A handheld's arrow and Enter keys can reach a control that is off screen.
    if (!isHiddenRef.current) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
