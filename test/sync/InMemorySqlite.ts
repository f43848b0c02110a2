import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/services/device/types';

/** A SQLite database on sql.js that outlives the app, as a file does. */
export class InMemorySqlite {
  /** While true, a transaction that changed a row fails to commit. */
  isFull = false;
  private database: Database | undefined;
  private connectionNumber = 0;
  private hasChanges = false;

  async openConnection(): Promise<SqlConnection> {
    const database = (this.database ??= new (await initSqlJs()).Database());
    this.killConnection();
    const { connectionNumber } = this;
    const runIfConnected = async <Result>(operation: () => Result): Promise<Result> =>
      connectionNumber === this.connectionNumber
        ? operation()
        : new Promise<Result>(() => undefined);

    return {
      execAsync: (sql) =>
        runIfConnected(() => {
          if (sql.startsWith('BEGIN')) this.hasChanges = false;
          if (sql === 'COMMIT' && this.isFull && this.hasChanges) {
            throw new Error('database or disk is full');
          }
          database.exec(sql);
        }),
      runAsync: (sql, parameters) =>
        runIfConnected(() => {
          const changes = database.run(sql, parameters).getRowsModified();
          this.hasChanges ||= changes > 0;
          return { changes };
        }),
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        runIfConnected(() => selectRows<Row>(database, sql, parameters)),
    };
  }

  /** As when the process dies: an open transaction rolls back, and no later statement returns. */
  killConnection(): void {
    this.connectionNumber += 1;
    // Unlike BEGIN, SAVEPOINT is valid both inside and outside a transaction.
    this.database?.exec('SAVEPOINT kill; ROLLBACK');
  }

  /** Frees the WebAssembly memory of a large database. */
  close(): void {
    this.killConnection();
    this.database?.close();
    this.database = undefined;
  }
}

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}
