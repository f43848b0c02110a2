import { AdminError } from '../AdminError';

const MAX_QUOTED_VALUE_LENGTH = 60;

interface ImportProblem {
  rowNumber: number;
  /** The column's header as the file spells it. */
  column: string;
  /** Absent for an empty cell and for a password. */
  value?: string;
  message: string;
}

interface RowChange {
  action: 'create' | 'update';
  /** Names the row and, for an update, its changed fields. */
  description: string;
}

function formatProblem({ rowNumber, column, value, message }: ImportProblem): string {
  const isLong = value !== undefined && value.length > MAX_QUOTED_VALUE_LENGTH;
  const shownValue = isLong ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : value;
  const subject = shownValue ? JSON.stringify(shownValue) : 'the cell';
  return `Row ${rowNumber}, column ${column}: ${subject} ${message}.`;
}

/** Collects the outcome of one import. */
export class ImportReport {
  readonly changes: RowChange[] = [];
  readonly notes: string[] = [];
  readonly generatedPasswords: { userId: string; password: string }[] = [];
  unchangedCount = 0;
  private readonly problems: ImportProblem[] = [];

  get createdCount(): number {
    return this.changes.filter(({ action }) => action === 'create').length;
  }

  get updatedCount(): number {
    return this.changes.length - this.createdCount;
  }

  addNote(note: string): void {
    this.notes.push(note);
  }

  addCreatedRow(rowName: string): void {
    this.changes.push({ action: 'create', description: rowName });
  }

  /** Counts a row that was already stored: as updated, or with no `fieldChanges` as unchanged. */
  addStoredRow(rowName: string, fieldChanges: readonly string[]): void {
    if (fieldChanges.length === 0) this.unchangedCount += 1;
    else {
      this.changes.push({
        action: 'update',
        description: `${rowName}: ${fieldChanges.join(', ')}`,
      });
    }
  }

  addProblem(problem: ImportProblem): void {
    this.problems.push(problem);
  }

  /** Throws an `AdminError` that lists every problem in row order, if there is any. */
  assertNoProblems(): void {
    if (this.problems.length === 0) return;
    this.problems.sort((first, second) => first.rowNumber - second.rowNumber);
    const lines = new Set(this.problems.map(formatProblem));
    const problemCount = lines.size === 1 ? '1 problem' : `${lines.size} problems`;
    throw new AdminError(
      [...lines, `The file has ${problemCount}. Nothing was imported.`].join('\n'),
    );
  }
}
