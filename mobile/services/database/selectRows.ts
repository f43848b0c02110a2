import type { SqlConnection, SqlValue } from '../device/types';

/** SQL for the elements of one JSON array parameter, as in `id IN ${JSON_LIST}`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Returns the only column of each row of `query`. */
export async function selectValues(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await sql.getAllAsync<Record<string, string>>(query, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Returns the only column of each row of `query`, parsed as JSON. */
export async function selectBodies<Body>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<Body[]> {
  const bodies = await selectValues(sql, query, parameters);
  return bodies.map((body) => JSON.parse(body) as Body);
}

export async function selectFirstBody<Body>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<Body | null> {
  const [body] = await selectBodies<Body>(sql, query, parameters);
  return body ?? null;
}
