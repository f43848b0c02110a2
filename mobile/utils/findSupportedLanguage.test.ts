import { expect, it } from 'vitest';
import { findSupportedLanguage } from './findSupportedLanguage';

it.each([
  [['iw'], 'he'],
  [['in'], 'id'],
  [['fr', 'bn', 'en'], 'bn'],
  [['fr', null], 'en'],
])('maps the device languages %j to %s', (languageCodes, expected) => {
  expect(findSupportedLanguage(languageCodes)).toBe(expected);
});
