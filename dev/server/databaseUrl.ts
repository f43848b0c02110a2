import { readVariable } from './readVariable';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/topstitch_dev';

export function getDevelopmentDatabaseUrl(): string {
  return readVariable('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
}
