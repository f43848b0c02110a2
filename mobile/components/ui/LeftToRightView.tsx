import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Lays out a garment, a chart or the keypad left-to-right in every language. */
export function LeftToRightView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[{ direction: 'ltr' }, style]} {...viewProps} />;
}
