import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { AdminError } from '../AdminError';

function isKnownToRuntime(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the IANA spelling of a time zone that both PostgreSQL and Node.js know. Abbreviations and
 * offsets are refused, because the two read "BST" and "+06:00" differently.
 */
export async function resolveTimeZone(database: Database, text: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names
    where lower(name) = lower(${text.trim()}) and (name like '%/%' or name = 'UTC')
  `.execute(database);
  const timeZone = rows[0]?.name;
  if (timeZone !== undefined && isKnownToRuntime(timeZone)) return timeZone;
  throw new AdminError(
    `--time-zone "${text}" is not an IANA time zone. Use a name such as Asia/Dhaka, Asia/Ho_Chi_Minh or Europe/Istanbul.`,
  );
}
