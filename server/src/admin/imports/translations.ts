import { LANGUAGES, type Translations } from '@topstitch/domain';
import { parseText } from '../cells/parseText';
import { getTranslationColumnName } from '../spreadsheet/headerSpellings';
import type { FileRow } from '../tables/fileRows';
import { createOptionalParser } from './parseRows';

/** Returns the `parseRows` parsers of `<columnName>_<language>`. `mergeTranslations` reads them. */
export function createTranslationParsers(columnName: string): object {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      getTranslationColumnName(columnName, language),
      createOptionalParser(parseText),
    ]),
  );
}

/** Applies the row's translation columns to the stored translations. An empty cell removes one. */
export function mergeTranslations(
  row: object,
  columnName: string,
  storedTranslations: Translations = {},
): Translations {
  const translations: Translations = {};
  for (const language of LANGUAGES) {
    const importedText: unknown = Reflect.get(row, getTranslationColumnName(columnName, language));
    const text = importedText === undefined ? storedTranslations[language] : importedText;
    if (typeof text === 'string') translations[language] = text;
  }
  return translations;
}

/** Returns the translation columns of an export. */
export function formatTranslations(columnName: string, translations: Translations): FileRow {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      getTranslationColumnName(columnName, language),
      translations[language],
    ]),
  );
}
