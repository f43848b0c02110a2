import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from './useLanguage';

type PaddingName = 'paddingTop' | 'paddingBottom' | 'paddingStart' | 'paddingEnd';

/**
 * Returns the safe-area insets as padding, with `excludedPadding` set to zero. A native
 * `SafeAreaView` has no insets in its first frame, so its content jumps when it mounts.
 */
export function useSafeAreaPadding(excludedPadding?: PaddingName): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isRightToLeft = useLanguage().direction === 'rtl';

  return {
    paddingTop: top,
    paddingBottom: bottom,
    paddingStart: isRightToLeft ? right : left,
    paddingEnd: isRightToLeft ? left : right,
    ...(excludedPadding && { [excludedPadding]: 0 }),
  };
}
