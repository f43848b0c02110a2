import { v5 as createNameBasedUuid } from 'uuid';

/** Returns the form in which names are compared: without letter case, in Turkish too. */
export function getNameKey(name: string): string {
  return name.toUpperCase().replaceAll('İ', 'I');
}

/**
 * Derives a catalog row's id from its natural key. After a restore from backup, importing a file
 * again therefore recreates the ids that the records on devices refer to.
 */
export function createCatalogId(factoryId: string, kind: string, ...naturalKey: string[]): string {
  return createNameBasedUuid(JSON.stringify([kind, ...naturalKey]), factoryId);
}
