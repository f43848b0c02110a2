import { indexById } from '@topstitch/domain';
import { AdminError } from '../AdminError';
import { CellError } from '../cells/CellError';
import { parseText } from '../cells/parseText';
import type { Cell } from '../spreadsheet/sheet';

const MAX_LISTED_NAME_COUNT = 8;

interface Reference {
  id: string;
  name: string;
}

/** Converts between the ids of one kind of catalog row and the names that files use for them. */
export class ReferenceIndex {
  private readonly referencesById: Map<string, Reference>;
  private readonly idsByKey: Map<string, string>;

  constructor(
    private readonly kind: 'floor' | 'line' | 'shift' | 'style',
    private readonly references: readonly Reference[],
    private readonly getKey: (name: string) => string,
  ) {
    this.referencesById = indexById(references);
    this.idsByKey = new Map(references.map(({ id, name }) => [getKey(name), id]));
  }

  getName(id: string): string {
    const reference = this.referencesById.get(id);
    if (!reference) throw new Error(`the factory has no ${this.kind} with id ${id}`);
    return reference.name;
  }

  findId(name: string): string | undefined {
    return this.idsByKey.get(this.getKey(name));
  }

  /** Completes a sentence whose subject is a name that `findId` does not know. */
  describeUnknownName(): string {
    const message = `is not a ${this.kind} of this factory. Import it in the ${this.kind}s table first`;
    const names = this.references.map(({ name }) => name);
    if (names.length === 0 || names.length > MAX_LISTED_NAME_COUNT) return message;
    return `${message}, or use one of ${names.sort().join(', ')}`;
  }

  /** Returns the id of a `name` from the command line. `argumentName` starts the error message. */
  requireId(argumentName: string, name: string): string {
    const id = this.findId(name);
    if (id === undefined) {
      throw new AdminError(`${argumentName} "${name}" ${this.describeUnknownName()}.`);
    }
    return id;
  }

  readonly parseId = (cell: Cell): string => {
    const id = this.findId(parseText(cell));
    if (id === undefined) throw new CellError(this.describeUnknownName());
    return id;
  };
}
