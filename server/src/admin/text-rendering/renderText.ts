import { createRequire } from 'node:module';
import sharp from 'sharp';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

export const LATIN_FONT_PATH = resolveModulePath(
  '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
);

/** In fallback order. Together they cover the scripts of the app's nine languages. */
const FONT_PATH_BY_FAMILY = {
  'Noto Sans': LATIN_FONT_PATH,
  'Noto Sans Arabic': resolveModulePath(
    '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf',
  ),
  'Noto Sans Bengali': resolveModulePath(
    '@expo-google-fonts/noto-sans-bengali/700Bold/NotoSansBengali_700Bold.ttf',
  ),
  'Noto Sans Hebrew': resolveModulePath(
    '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf',
  ),
  'Noto Sans Myanmar': resolveModulePath(
    '@expo-google-fonts/noto-sans-myanmar/700Bold/NotoSansMyanmar_700Bold.ttf',
  ),
  'Noto Sans SC': resolveModulePath(
    '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  ),
};

interface TextImage {
  png: Buffer;
  width: number;
  height: number;
}

let fontRegistration: Promise<void> | undefined;

/** sharp takes one font file a call, and keeps it available to later calls. */
async function registerFonts(): Promise<void> {
  for (const [font, fontfile] of Object.entries(FONT_PATH_BY_FAMILY)) {
    await sharp({ text: { text: '0', font, fontfile } })
      .raw()
      .toBuffer();
  }
}

function escapeMarkup(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Renders one line of black text on white, shaped and ordered by Pango. */
export async function renderText(text: string, fontSizePixels: number): Promise<TextImage> {
  await (fontRegistration ??= registerFonts());
  const font = `${Object.keys(FONT_PATH_BY_FAMILY).join(',')}, Bold ${fontSizePixels}`;
  const { data, info } = await sharp({ text: { text: escapeMarkup(text), font } })
    .negate()
    .toColourspace('b-w')
    .png()
    .toBuffer({ resolveWithObject: true });
  return { png: data, width: info.width, height: info.height };
}
