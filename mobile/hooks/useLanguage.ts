import type { Language } from '@topstitch/domain';
import { useContext } from 'react';
import { LANGUAGE_PROFILES, type LanguageProfile } from '@/constants/languages';
import { LanguageContext } from '@/contexts/LanguageContext';

export function useLanguage(): LanguageProfile & { language: Language } {
  const language = useContext(LanguageContext);
  return { language, ...LANGUAGE_PROFILES[language] };
}
