import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import type { StoredContent } from '../ingestTypes';

const inspectionFields = sql`jsonb_build_object(
  'record_type', 'inspection',
  'operation', nullif(operation, ''),
  'defects', array(
    select to_jsonb(defects) from defects where inspection_id = inspections.id order by position
  ),
  'measurements', array(
    select to_jsonb(measurements) || jsonb_build_object('value', value::text)
    from measurements
    where inspection_id = inspections.id
  )
)`;

export async function loadStoredContents(
  database: Database,
  factoryId: string,
  recordIds: string[],
): Promise<StoredContent[]> {
  if (recordIds.length === 0) return [];
  const isMatch = sql`factory_id = ${factoryId} and id = any(${recordIds})`;
  const { rows } = await sql<{ content: StoredContent }>`
    select to_jsonb(inspections) || ${inspectionFields} as content from inspections where ${isMatch}
    union all
    select to_jsonb(reinspections) || '{"record_type": "reinspection"}'
    from reinspections where ${isMatch}
    union all
    select to_jsonb(voids) || '{"record_type": "void"}' from voids where ${isMatch}
  `.execute(database);
  return rows.map(({ content }) => content);
}
