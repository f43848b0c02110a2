import { createContext } from 'react';
import type { Formatters } from '@/utils/createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);
