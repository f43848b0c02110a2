import { InvalidArgumentError, Option } from 'commander';
import { CellError } from '../cells/CellError';
import { requireValue } from '../imports/parseRows';
import type { Cell } from '../spreadsheet/sheet';

export function createFactoryOption(): Option {
  return new Option('--factory <code>', 'the factory code').makeOptionMandatory();
}

/** Lets an option accept the same values as a cell. */
export function createOptionParser<Value>(
  parseCell: (cell: Cell) => Value,
): (text: string) => Value {
  return (text) => {
    try {
      return requireValue(parseCell)(text.trim());
    } catch (error) {
      if (error instanceof CellError) throw new InvalidArgumentError(`"${text}" ${error.message}.`);
      throw error;
    }
  };
}

/** Parses a comma-separated list without repeats. An empty text or "none" is the empty list. */
export function createListParser<Value>(
  parseCell: (cell: Cell) => Value,
): (text: string) => Value[] {
  return (text) => {
    const items = text === 'none' ? [] : text.split(',').filter((item) => item.trim() !== '');
    return [...new Set(items.map(createOptionParser(parseCell)))];
  };
}
