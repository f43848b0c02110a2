import { LANGUAGES, type Language } from '@topstitch/domain';

/** Android reports Hebrew and Indonesian by their obsolete ISO 639 codes. */
const OBSOLETE_CODES: Partial<Record<Language, string>> = { he: 'iw', id: 'in' };

/** Returns the first supported language among the device's `languageCodes`, or else English. */
export function findSupportedLanguage(languageCodes: readonly (string | null)[]): Language {
  const matches = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code || OBSOLETE_CODES[language] === code),
  );
  return matches[0] ?? 'en';
}
