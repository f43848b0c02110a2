import type { Insertable, Selectable } from 'kysely';
import type { AccountTables } from './accountTables';
import type { RecordTables } from './recordTables';
import type { ReferenceTables } from './referenceTables';

/** Ids are uuids that the writer makes. Timestamps, dates and decimals are strings. */
export interface Tables extends ReferenceTables, AccountTables, RecordTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;
