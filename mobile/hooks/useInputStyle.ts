import type { TextStyle } from 'react-native';
import { COLORS, FONT_SIZES, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useLanguage } from './useLanguage';

/** Returns the style of a `TextInput` that fills a field's box, which draws the focus itself. */
export function useInputStyle(): TextStyle {
  const { typeface, direction } = useLanguage();

  return {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: COLORS.text,
    fontFamily: typeface.regular,
    fontSize: FONT_SIZES.body,
    // Unlike `Text`, an input does not swap left and right with the layout direction.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
}
