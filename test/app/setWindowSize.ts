import { Dimensions } from 'react-native';
import { DEVICE_SIZES, type DeviceSizeName } from '../deviceSizes';

export function setWindowSize(sizeName: DeviceSizeName): void {
  const size = { ...DEVICE_SIZES[sizeName], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
