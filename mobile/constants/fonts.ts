import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { NotoSansMyanmar_400Regular } from '@expo-google-fonts/noto-sans-myanmar/400Regular';
import { NotoSansMyanmar_600SemiBold } from '@expo-google-fonts/noto-sans-myanmar/600SemiBold';
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  NotoSansHebrew_400Regular,
  NotoSansHebrew_600SemiBold,
  NotoSansMyanmar_400Regular,
  NotoSansMyanmar_600SemiBold,
  NotoSansSC_500Medium,
};
type FontFamily = keyof typeof FONT_ASSETS;

export type FontWeight = 'regular' | 'semibold' | 'bold';

export interface Typeface extends Record<FontWeight, FontFamily> {
  /** Line height as a multiple of the font size. */
  lineHeightRatio: number;
}

function createTypeface(regular: FontFamily, bold: FontFamily, lineHeightRatio: number): Typeface {
  return { regular, semibold: bold, bold, lineHeightRatio };
}

export const TYPEFACES = {
  latin: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    lineHeightRatio: 1.3,
  },
  arabic: createTypeface('NotoSansArabic_400Regular', 'NotoSansArabic_600SemiBold', 1.7),
  bengali: createTypeface('NotoSansBengali_400Regular', 'NotoSansBengali_600SemiBold', 1.5),
  hebrew: createTypeface('NotoSansHebrew_400Regular', 'NotoSansHebrew_600SemiBold', 1.35),
  burmese: createTypeface('NotoSansMyanmar_400Regular', 'NotoSansMyanmar_600SemiBold', 2.2),
  // One weight only, because each is 10 MB.
  chinese: createTypeface('NotoSansSC_500Medium', 'NotoSansSC_500Medium', 1.4),
} satisfies Record<string, Typeface>;

/** The system text size is followed up to this multiple. */
export const MAX_FONT_SCALE = 1.5;
