import { LANGUAGES } from '@topstitch/domain';
import { describe, expect, it, vi } from 'vitest';
import { createI18n } from './i18n';

// Runs before the imports, so that i18n.ts loads with the Intl API that Hermes provides.
const NativePluralRules = vi.hoisted(() => {
  const { PluralRules } = Intl;
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'Locale']) {
    Reflect.deleteProperty(Intl, name);
  }
  return PluralRules;
});

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These forms may spell out the number instead of interpolating `{{count}}`. */
const OPTIONAL_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenMessages(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function loadMessages(language) {
  const resource = createI18n(language).getDataByLanguage(language) ?? {};
  return Object.fromEntries(flattenMessages(resource));
}

function listPlaceholders(message, key) {
  return [...new Set(message.match(/{{.*?}}/g))]
    .filter((placeholder) => placeholder !== '{{count}}' || !OPTIONAL_COUNT_SUFFIX.test(key))
    .sort();
}

const englishMessages = loadMessages('en');

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = loadMessages(language);

  it('has exactly the English keys, with its own CLDR plural forms', () => {
    const { pluralCategories } = new NativePluralRules(language).resolvedOptions();

    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has exactly the English placeholders in each message', () => {
    for (const [key, message] of Object.entries(messages)) {
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX, '_other')] ?? '';

      expect
        .soft(listPlaceholders(message, key), key)
        .toEqual(listPlaceholders(englishMessage, key));
    }
  });

  it('has no blank message', () => {
    const blankKeys = Object.keys(messages).filter((key) => messages[key].trim() === '');

    expect(blankKeys).toEqual([]);
  });

  it('uses only ASCII digits', () => {
    const invalidKeys = Object.keys(messages).filter((key) => /(?!\d)\p{Nd}/u.test(messages[key]));

    expect(invalidKeys).toEqual([]);
  });
});

it.each(['ar', 'he'])('isolates every code in %s, so that 1042-008 keeps its order', (language) => {
  const messages = Object.values(loadMessages(language));

  expect(messages.filter((message) => /(?<!\u2066){{code}}/.test(message))).toEqual([]);
});

describe('createI18n without native Intl.PluralRules, Intl.RelativeTimeFormat and Intl.Locale', () => {
  it.each([
    [0, '0 عيب'],
    [1, 'عيب واحد'],
    [2, 'عيبان'],
    [3, '3 عيوب'],
    [11, '11 عيبًا'],
    [100, '100 عيب'],
    [103, '103 عيوب'],
  ])('selects the Arabic plural form for count %i', (count, expected) => {
    expect(createI18n('ar').t('defectCount', { count })).toBe(expected);
  });

  it.each(LANGUAGES)('selects the CLDR plural form in %s', (language) => {
    const i18n = createI18n(language);
    const pluralRules = new NativePluralRules(language);
    const counts = [0, 1, 2, 3, 11, 100];

    const usedKeys = counts.map(
      (count) => i18n.t('defectCount', { count, returnDetails: true }).exactUsedKey,
    );

    expect(usedKeys).toEqual(counts.map((count) => `defectCount_${pluralRules.select(count)}`));
  });
});
