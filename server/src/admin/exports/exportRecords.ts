import { sql, type RawBuilder } from 'kysely';
import { AdminError } from '../AdminError';
import type { FactoryContext } from '../factories/loadFactoryContext';
import type { OutputCell } from '../spreadsheet/writeCsv';
import { EXPORT_BATCH_ROW_COUNT, type FileRow } from '../tables/fileRows';
import type { ExportData } from './writeExport';

export const RECORD_TABLE_NAMES = ['inspections', 'defects'] as const;
export type RecordTableName = (typeof RECORD_TABLE_NAMES)[number];

/** The SQL expression of each column. `record` is the inspection or the defect. */
type ColumnExpressions = Record<string, RawBuilder<unknown>>;

function buildLocalTimeSql(timestamp: RawBuilder<unknown>): RawBuilder<string> {
  return sql`to_char(${timestamp} at time zone factories.time_zone, 'YYYY-MM-DD HH24:MI:SS')`;
}

const SHARED_COLUMNS: ColumnExpressions = {
  production_date: sql`record.production_date`,
  inspected_at: buildLocalTimeSql(sql`record.created_at`),
  floor: sql`floors.name`,
  line: sql`lines.name`,
  shift: sql`shifts.name`,
  type: sql`record.type`,
  operation: sql`record.operation`,
  user_id: sql`users.display_code`,
  inspector: sql`users.name`,
  style: sql`styles.code`,
  color: sql`bundles.color`,
  size: sql`bundles.size`,
  group: sql`bundles.group_code`,
  bundle: sql`bundles.code`,
  piece: sql`pieces.code`,
  result: sql`record.result`,
};

const RECORD_EXPORT_DEFINITIONS: Record<
  RecordTableName,
  { columns: ColumnExpressions; joins: RawBuilder<unknown> }
> = {
  inspections: {
    columns: {
      ...SHARED_COLUMNS,
      defect_count: sql`record.defect_count`,
      repair_state: sql`repair_tickets.state`,
      repair_ended_at: buildLocalTimeSql(sql`repair_tickets.closed_at`),
      inspection_id: sql`record.id`,
    },
    joins: sql`left join repair_tickets on repair_tickets.id = record.repair_ticket_id`,
  },
  defects: {
    columns: {
      ...SHARED_COLUMNS,
      defect_code: sql`defect_types.code`,
      defect: sql`defect_types.name`,
      category: sql`defect_types.category`,
      count: sql`record.count`,
      marker: sql`markers.label`,
      side: sql`markers.side`,
      point: sql`measurement_specs.point`,
      measured_value: sql`record.measured_value`,
      target: sql`measurement_specs.target`,
      unit: sql`measurement_specs.unit`,
      status: sql`record.status`,
      resolved_at: buildLocalTimeSql(sql`record.resolved_at`),
      photo_count: sql`cardinality(record.photo_ids)`,
      inspection_id: sql`record.inspection_id`,
    },
    joins: sql`
      join defect_types on defect_types.id = record.defect_type_id
      left join markers on markers.id = record.marker_id
      left join measurement_specs on measurement_specs.id = record.measurement_spec_id
    `,
  },
};

/** Streams the records of the production dates `from` to `to`, without the voided ones. */
export function exportRecords(
  { database, factory }: FactoryContext,
  tableName: RecordTableName,
  { from, to }: { from: string; to: string },
): ExportData {
  if (from > to) throw new AdminError(`--from ${from} is after --to ${to}.`);
  const { columns, joins } = RECORD_EXPORT_DEFINITIONS[tableName];
  const columnNames = Object.keys(columns);
  const isVoided =
    tableName === 'inspections' ? sql`record.is_voided` : sql`record.status = 'voided'`;
  const records = sql<{
    cells: OutputCell[];
    productionDate: string;
    createdAt: string;
    id: string;
  }>`(
    select
      json_build_array(${sql.join(Object.values(columns))}) as cells,
      record.production_date, record.created_at, record.id
    from ${sql.table(tableName)} as record
    join factories on factories.id = record.factory_id
    join pieces on pieces.id = record.piece_id
    join bundles on bundles.id = pieces.bundle_id
    join lines on lines.id = record.line_id
    join floors on floors.id = lines.floor_id
    join shifts on shifts.id = record.shift_id
    join styles on styles.id = record.style_id
    join users on users.id = record.inspector_id
    ${joins}
    where record.factory_id = ${factory.id}
      and record.production_date between ${from} and ${to}
      and not (${isVoided})
  )`;
  const query = database
    .selectFrom(records.as('records'))
    .select('cells')
    .orderBy('productionDate')
    .orderBy('createdAt')
    .orderBy('id');

  async function* streamRows(): AsyncIterable<FileRow> {
    for await (const { cells } of query.stream(EXPORT_BATCH_ROW_COUNT)) {
      yield Object.fromEntries(columnNames.map((name, index) => [name, cells[index]]));
    }
  }
  return { columnNames, rows: streamRows() };
}
