import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '@/constants/theme';

const NARROW_MAX_WIDTH = 359;
const SHORT_MAX_HEIGHT = 699;
const LANDSCAPE_PHONE_MAX_HEIGHT = 499;

interface Layout {
  /** Two panes fit: a tablet, or any device in landscape. */
  isTablet: boolean;
  /** `isTablet` in landscape, for panes that need more width than half a portrait tablet has. */
  isWide: boolean;
  isPortraitTablet: boolean;
  /** `isWide` with room for only a few rows under the header. */
  isLandscapePhone: boolean;
  isNarrow: boolean;
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH || width > height * 1.5;
  const isWide = isTablet && width > height;
  return {
    isTablet,
    isWide,
    isPortraitTablet: isTablet && !isWide,
    isLandscapePhone: isWide && height <= LANDSCAPE_PHONE_MAX_HEIGHT,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}
