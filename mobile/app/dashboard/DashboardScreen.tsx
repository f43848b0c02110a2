import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DashboardScreen(): ReactElement {
  return <View />;
}
