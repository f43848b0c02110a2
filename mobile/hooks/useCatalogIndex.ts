import { selectCatalogIndex, type CatalogIndex } from '@/store/catalog/catalogSlice';
import { useAppSelector } from './useAppSelector';

export function useCatalogIndex(): CatalogIndex {
  return useAppSelector(selectCatalogIndex);
}
