import type { Language } from '@topstitch/domain';
import { createContext } from 'react';

export const LanguageContext = createContext<Language>('en');
