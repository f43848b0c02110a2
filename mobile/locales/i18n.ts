// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/bn.js';
import '@formatjs/intl-pluralrules/locale-data/he.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';
import '@formatjs/intl-pluralrules/locale-data/my.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import '@formatjs/intl-pluralrules/locale-data/vi.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import type { Language } from '@topstitch/domain';
import { createInstance, type i18n } from 'i18next';
import ar from './ar.json';
import bn from './bn.json';
import en from './en.json';
import he from './he.json';
import id from './id.json';
import my from './my.json';
import tr from './tr.json';
import vi from './vi.json';
import zh from './zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, ar, bn, my, zh, he, id, tr, vi },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
