import { calculateTotals, type Totals } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import type { Row, Tables } from '@topstitch/server/database/tables';
import { sql } from 'kysely';

/** Reads one factory's rows for assertions. */
export class StoredRows {
  private readonly database: Database;
  private readonly factoryId: string;

  constructor(database: Database, factoryId: string) {
    this.database = database;
    this.factoryId = factoryId;
  }

  async listRows<Table extends keyof Tables>(table: Table): Promise<Row<Table>[]> {
    const { rows } = await sql<Row<Table>>`
      select * from ${sql.table(table)} where factory_id = ${this.factoryId}
    `.execute(this.database);
    return rows;
  }

  /** Sums the hourly roll-up. */
  async getTotals(): Promise<Totals> {
    return calculateTotals(await this.listRows('hourlyTotals'));
  }
}
