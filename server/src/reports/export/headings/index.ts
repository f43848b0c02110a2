import type { Language } from '@topstitch/domain';
import ar from './ar.json' with { type: 'json' };
import bn from './bn.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };
import he from './he.json' with { type: 'json' };
import id from './id.json' with { type: 'json' };
import my from './my.json' with { type: 'json' };
import tr from './tr.json' with { type: 'json' };
import vi from './vi.json' with { type: 'json' };
import zh from './zh.json' with { type: 'json' };

export type Headings = typeof en;

/** The translations are model-written. A sheet's name must have at most 31 characters. */
export const HEADINGS_BY_LANGUAGE: Record<Language, Headings> = {
  en,
  ar,
  bn,
  my,
  zh,
  he,
  id,
  tr,
  vi,
};
