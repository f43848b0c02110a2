import type { Language } from '@topstitch/domain';
import { TYPEFACES, type Typeface } from './fonts';

export interface LanguageProfile {
  nativeName: string;
  direction: 'ltr' | 'rtl';
  typeface: Typeface;
}

export const LANGUAGE_PROFILES: Record<Language, LanguageProfile> = {
  en: { nativeName: 'English', direction: 'ltr', typeface: TYPEFACES.latin },
  ar: { nativeName: 'العربية', direction: 'rtl', typeface: TYPEFACES.arabic },
  bn: { nativeName: 'বাংলা', direction: 'ltr', typeface: TYPEFACES.bengali },
  my: { nativeName: 'မြန်မာ', direction: 'ltr', typeface: TYPEFACES.burmese },
  zh: { nativeName: '简体中文', direction: 'ltr', typeface: TYPEFACES.chinese },
  he: { nativeName: 'עברית', direction: 'rtl', typeface: TYPEFACES.hebrew },
  id: { nativeName: 'Bahasa Indonesia', direction: 'ltr', typeface: TYPEFACES.latin },
  tr: { nativeName: 'Türkçe', direction: 'ltr', typeface: TYPEFACES.latin },
  vi: { nativeName: 'Tiếng Việt', direction: 'ltr', typeface: TYPEFACES.latin },
};
