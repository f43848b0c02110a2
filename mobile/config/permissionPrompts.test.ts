import { LANGUAGES } from '@topstitch/domain';
import { describe, expect, it } from 'vitest';
import permissionPrompts from './permissionPrompts.json';

const { en: englishPrompts, ...translatedPrompts } = permissionPrompts;

describe('iOS permission prompts', () => {
  it('exist in every language of the app', () => {
    const languages = Object.keys(permissionPrompts).map((tag) => new Intl.Locale(tag).language);

    expect(languages).toEqual(LANGUAGES);
  });

  it.each(Object.entries(translatedPrompts))('are all translated into %s', (_tag, prompts) => {
    const untranslatedKeys = Object.keys(englishPrompts.ios).filter(
      (key) => !prompts.ios[key] || prompts.ios[key] === englishPrompts.ios[key],
    );

    expect(untranslatedKeys).toEqual([]);
  });
});
