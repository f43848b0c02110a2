import { expect, it } from 'vitest';
import { parseBoolean, parseLanguage } from './parseChoice';

it('reads yes and no in their usual spellings', () => {
  expect(['TRUE', 'Yes', 1, 'n', 0].map(parseBoolean)).toEqual([true, true, true, false, false]);
});

it('reads a language by code, locale or name', () => {
  expect(['BN', 'bn-BD', 'Bangla', 'বাংলা'].map(parseLanguage)).toEqual(['bn', 'bn', 'bn', 'bn']);
});

it('lists the choices for an unknown value', () => {
  expect(() => parseLanguage('fr')).toThrow('must be one of en, ar, bn');
});
