import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RootViewProps } from '@/services/AppServices';

export function DeviceRootView({ direction, children }: RootViewProps): ReactElement {
  return (
    <View testID="root-view" style={{ flex: 1, direction }}>
      {children}
    </View>
  );
}
