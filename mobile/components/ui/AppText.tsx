import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE, TYPEFACES, type FontWeight } from '@/constants/fonts';
import { COLORS, FONT_SIZES } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

/** A taller line box keeps its height, so no glyph is clipped, but overlaps its neighbors. */
const MAX_LAYOUT_HEIGHT_RATIO = 1.7;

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
  const fontSize = FONT_SIZES[size];
  const excessHeight = fontSize * Math.max(typeface.lineHeightRatio - MAX_LAYOUT_HEIGHT_RATIO, 0);
  const baseStyle: TextStyle = {
    color,
    fontFamily: typeface[weight],
    fontSize,
    lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
    marginVertical: excessHeight > 0 ? -Math.round(excessHeight / 2) : undefined,
    // React Native reads `left` as the start edge; iOS aligns the default by the system language.
    textAlign: isCentered ? 'center' : 'left',
    fontVariant: kind === 'figure' ? ['tabular-nums'] : undefined,
    writingDirection: kind ? 'ltr' : undefined,
  };

  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[baseStyle, style]} {...textProps} />;
}
