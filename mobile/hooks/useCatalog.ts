import type { Catalog } from '@topstitch/domain';
import { selectCatalog } from '@/store/catalog/catalogSlice';
import { useAppSelector } from './useAppSelector';

export function useCatalog(): Catalog {
  return useAppSelector(selectCatalog);
}
