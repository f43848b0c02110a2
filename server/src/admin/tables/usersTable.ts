import { getCodeKey, indexById, type Role } from '@topstitch/domain';
import { endUserSessions } from '../../auth/sessions';
import type { Row } from '../../database/tables';
import { createCatalogId } from '../catalogKeys';
import { CellError } from '../cells/CellError';
import { createChoiceParser, parseBoolean, parseLanguage } from '../cells/parseChoice';
import { parseCode, parseExactText, parseText } from '../cells/parseText';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ReferenceIndex } from '../factories/ReferenceIndex';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  mergeValue,
  parseRows,
  removeDuplicateRows,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows, type RowRevision } from '../imports/saveCatalogRows';
import { formatCell, type Cell } from '../spreadsheet/sheet';
import { resolvePasswordHash } from '../users/resolvePasswordHash';
import { sortFileRows, type FileRow } from './fileRows';
import { LINE_SEPARATOR } from './linesTable';
import type { TableDefinition } from './TableDefinition';

const parseRole = createChoiceParser<Role>({
  inspector: ['QC inspector', 'quality inspector', 'inline inspector', 'end-line inspector'],
  supervisor: ['line supervisor', 'floor supervisor', 'QC supervisor', 'quality supervisor'],
  manager: ['QA manager', 'QC manager', 'quality manager', 'production head'],
});

/** Commas, semicolons and line breaks also separate lines, unless they are part of a line's name. */
function parseLineIds(cell: Cell, lines: ReferenceIndex): string[] {
  const lineIds = formatCell(cell)
    .split(LINE_SEPARATOR)
    .flatMap((text) =>
      lines.findId(text.replace(/\s+/g, ' ').trim()) ? text : text.split(/[,;\n]/),
    )
    .map((text) => parseText(text).trim())
    .filter((name) => name !== '')
    .map((name) => {
      const lineId = lines.findId(name);
      if (!lineId) throw new CellError(`names "${name}", which ${lines.describeUnknownName()}`);
      return lineId;
    });
  return [...new Set(lineIds)];
}

function toFileRow(user: Row<'users'>, { lines, shifts }: FactoryContext): FileRow {
  return {
    user_id: user.displayCode,
    name: user.name,
    role: user.role,
    lines: user.lineIds.map((lineId) => lines.getName(lineId)).join(LINE_SEPARATOR),
    shift: user.shiftId && shifts.getName(user.shiftId),
    locale: user.locale,
    disabled: user.isDisabled,
    archived: user.isArchived,
  };
}

async function planUsers(context: ImportContext): Promise<RowRevision<Row<'users'>>[]> {
  const parsedRows = parseRows(context, {
    user_id: requireValue(parseCode),
    name: requireValue(parseText),
    role: requireValue(parseRole),
    lines: createOptionalParser((cell) => parseLineIds(cell, context.lines)),
    shift: createOptionalParser(context.shifts.parseId),
    locale: createOptionalParser(parseLanguage),
    password: createOptionalParser(parseExactText),
    disabled: createOptionalParser(parseBoolean),
    archived: createOptionalParser(parseBoolean),
  });
  const rows = removeDuplicateRows(context, parsedRows, 'user_id', (row) =>
    getCodeKey(row.user_id),
  );
  context.report.assertNoProblems();
  const storedUsers = indexById(await loadCatalogRows(context, 'users'));
  let hashedCount = 0;

  return Promise.all(
    rows.map(async (row) => {
      const codeKey = getCodeKey(row.user_id);
      const id = createCatalogId(context.factory.id, 'user', codeKey);
      const stored = storedUsers.get(id);
      const account = { userId: row.user_id, password: row.password };
      const passwordHash = await resolvePasswordHash(account, stored?.passwordHash, context.report);
      hashedCount += 1;
      context.options.onProgress?.('Hashing passwords', hashedCount, rows.length);
      const imported = {
        id,
        factoryId: context.factory.id,
        displayCode: row.user_id,
        codeKey,
        name: row.name,
        role: row.role,
        passwordHash,
        lineIds: mergeValue(row.lines, stored?.lineIds) ?? [],
        shiftId: mergeValue(row.shift, stored?.shiftId),
        locale: mergeValue(row.locale, stored?.locale),
        isDisabled: mergeFlag(row.disabled, stored?.isDisabled),
        isArchived: mergeFlag(row.archived, stored?.isArchived),
      };
      const otherChanges = passwordHash === stored?.passwordHash ? [] : ['new password'];
      return { stored, imported, otherChanges };
    }),
  );
}

async function importUsers(context: ImportContext): Promise<void> {
  const revisions = await planUsers(context);
  await saveCatalogRows(context, 'users', revisions);
  for (const { stored, imported } of revisions) {
    const isBlocked = imported.isDisabled || imported.isArchived;
    if (stored && (isBlocked || imported.passwordHash !== stored.passwordHash)) {
      await endUserSessions(context.database, imported.id);
    }
    if (!isBlocked && imported.role !== 'manager' && imported.lineIds.length === 0) {
      context.report.addNote(`${imported.displayCode} has no lines, and needs one to inspect.`);
    }
  }
  reportRevisions(context, revisions, ['user_id'], toFileRow);
}

async function exportUsers(context: FactoryContext): Promise<FileRow[]> {
  const users = await loadCatalogRows(context, 'users');
  return sortFileRows(
    users.map((user) => toFileRow(user, context)),
    ['user_id'],
  );
}

export const usersTable: TableDefinition = {
  required: ['user_id', 'name', 'role'],
  optional: ['lines', 'shift', 'locale', 'password', 'disabled', 'archived'],
  importOnly: ['password'],
  spellings: { user_id: ['username'], name: ['full name', 'employee name', 'name of employee'] },
  importRows: importUsers,
  exportRows: exportUsers,
};
