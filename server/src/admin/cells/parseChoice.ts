import type { Language } from '@topstitch/domain';
import { formatCell, type Cell } from '../spreadsheet/sheet';
import { CellError } from './CellError';

function getChoiceKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s._\p{M}-]/gu, '');
}

/** Returns a parser that accepts each key of `spellingsByChoice` and its other spellings. */
export function createChoiceParser<Choice extends string>(
  spellingsByChoice: Record<Choice, readonly string[]>,
): (cell: Cell) => Choice {
  const choices = Object.keys(spellingsByChoice) as Choice[];
  const choiceByKey = new Map(
    choices.flatMap((choice) =>
      [choice, ...spellingsByChoice[choice]].map((text) => [getChoiceKey(text), choice] as const),
    ),
  );
  return (cell) => {
    const choice = choiceByKey.get(getChoiceKey(formatCell(cell)));
    if (choice === undefined) throw new CellError(`must be one of ${choices.join(', ')}`);
    return choice;
  };
}

const parseBooleanName = createChoiceParser({
  true: ['yes', 'y', '1', 'on', 'x', '✓'],
  false: ['no', 'n', '0', 'off'],
});

export function parseBoolean(cell: Cell): boolean {
  return parseBooleanName(cell) === 'true';
}

export const LANGUAGE_SPELLINGS: Record<Language, readonly string[]> = {
  en: ['English'],
  ar: ['Arabic', 'العربية'],
  bn: ['Bengali', 'Bangla', 'বাংলা'],
  my: ['Burmese', 'Myanmar', 'မြန်မာ'],
  zh: ['Chinese', '中文'],
  he: ['Hebrew', 'עברית'],
  id: ['Indonesian', 'Bahasa Indonesia'],
  tr: ['Turkish', 'Türkçe'],
  vi: ['Vietnamese', 'Tiếng Việt'],
};

const parseLanguageName = createChoiceParser(LANGUAGE_SPELLINGS);

/** Parses a language's name, its code, or a locale such as bn-BD. */
export function parseLanguage(cell: Cell): Language {
  return parseLanguageName(formatCell(cell).replace(/^([a-z]{2})([-_][a-z]{2,4})+$/i, '$1'));
}
