import { incrementCatalogVersion } from '../../reference-data/changeTracking';
import { getNameKey } from '../catalogKeys';
import { parseText } from '../cells/parseText';
import type { FactoryContext } from '../factories/loadFactoryContext';
import type { Cell } from '../spreadsheet/sheet';

/** The factory's operations. Reports group by their text, so each keeps a single spelling. */
export class OperationList {
  private readonly operationsByKey: Map<string, string>;
  private readonly importedOperations: Set<string>;

  constructor(private readonly context: FactoryContext) {
    const { operations, importedOperations } = context.factory;
    this.operationsByKey = new Map(
      [...operations, ...importedOperations].map((operation) => [getNameKey(operation), operation]),
    );
    this.importedOperations = new Set(importedOperations);
  }

  readonly parseOperation = (cell: Cell): string => {
    const text = parseText(cell);
    const key = getNameKey(text);
    const operation = this.operationsByKey.get(key) ?? text;
    this.operationsByKey.set(key, operation);
    this.importedOperations.add(operation);
    return operation;
  };

  /** Adds the operations that were parsed for the first time to the catalog. */
  async saveNewOperations(): Promise<void> {
    const { database, factory } = this.context;
    if (this.importedOperations.size === factory.importedOperations.length) return;
    await database
      .updateTable('factories')
      .set({ importedOperations: [...this.importedOperations] })
      .where('id', '=', factory.id)
      .execute();
    await incrementCatalogVersion(database, factory.id);
  }
}
