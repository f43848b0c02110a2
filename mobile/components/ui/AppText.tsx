import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE, TYPEFACES, type FontWeight } from '@/constants/fonts';
import { COLORS, FONT_SIZES } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

interface AppTextProps extends TextProps {
  size?: keyof typeof FONT_SIZES;
  weight?: FontWeight;
  color?: string;
  isCentered?: boolean;
  /** Both kinds are set left-to-right in Inter in every language; figures get tabular digits. */
  kind?: 'code' | 'figure';
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = COLORS.text,
  isCentered,
  kind,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const language = useLanguage();
  const typeface = kind ? TYPEFACES.latin : language.typeface;
  const baseStyle: TextStyle = {
    color,
    fontFamily: typeface[weight],
    fontSize: FONT_SIZES[size],
    lineHeight: Math.round(FONT_SIZES[size] * typeface.lineHeightRatio),
    // React Native reads `left` as the start edge; iOS aligns the default by the system language.
    textAlign: isCentered ? 'center' : 'left',
    fontVariant: kind === 'figure' ? ['tabular-nums'] : undefined,
    writingDirection: kind ? 'ltr' : undefined,
  };

  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[baseStyle, style]} {...textProps} />;
}
