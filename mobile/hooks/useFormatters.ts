import { useContext } from 'react';
import { FormattersContext } from '@/contexts/FormattersContext';
import type { Formatters } from '@/utils/createFormatters';

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside LanguageProvider');
  return formatters;
}
