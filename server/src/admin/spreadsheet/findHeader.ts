import { getHeaderKey, getHeaderSpellings } from './headerSpellings';
import { formatCell, type Cell, type ColumnLayout } from './sheet';

/** Titles and export details above the header take fewer rows than this. */
export const HEADER_SEARCH_ROW_COUNT = 100;

export interface HeaderMatch {
  rowIndex: number;
  columnIndexByName: Map<string, number>;
  missingColumnNames: string[];
  repeatedColumnNames: string[];
}

function getCellKey(cell: Cell, layout: ColumnLayout): string {
  const header = formatCell(cell);
  // "Marker ID" is an identifier. Only "marker_id" is the Indonesian translation.
  return header.toLowerCase() === `${layout.translated} id` ? '' : getHeaderKey(header);
}

/** Orders matches from best to worst: fewest missing columns, then most matched columns. */
export function compareHeaderMatches(first: HeaderMatch, second: HeaderMatch): number {
  return (
    first.missingColumnNames.length - second.missingColumnNames.length ||
    second.columnIndexByName.size - first.columnIndexByName.size
  );
}

/** Returns the earliest of the first rows that best matches the columns of `layout`. */
export function findHeader(rows: readonly Cell[][], layout: ColumnLayout): HeaderMatch {
  const columns = [...getHeaderSpellings(layout)].map(([name, spellings]) => ({
    name,
    keys: spellings.map(getHeaderKey),
  }));

  function matchRow(cells: readonly Cell[], rowIndex: number): HeaderMatch {
    const cellKeys = cells.map((cell) => getCellKey(cell, layout));
    const columnIndexByName = new Map<string, number>();
    const repeatedColumnNames: string[] = [];
    for (const { name, keys } of columns) {
      const key = keys.find((candidate) => cellKeys.includes(candidate));
      if (key === undefined) continue;
      columnIndexByName.set(name, cellKeys.indexOf(key));
      if (cellKeys.indexOf(key) !== cellKeys.lastIndexOf(key)) repeatedColumnNames.push(name);
    }
    const hasColumn = (name: string): boolean => columnIndexByName.has(name);
    const missingColumnNames = layout.required.filter(
      (name) => !hasColumn(name) && !layout.substitutes?.[name]?.every(hasColumn),
    );
    return { rowIndex, columnIndexByName, missingColumnNames, repeatedColumnNames };
  }

  const matches = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(matchRow);
  return matches.sort(compareHeaderMatches)[0] ?? matchRow([], 0);
}
