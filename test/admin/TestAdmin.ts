import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import type { Catalog } from '@topstitch/domain';
import { exportTable } from '@topstitch/server/admin/exports/exportTable';
import { streamCsv } from '@topstitch/server/admin/exports/writeExport';
import {
  loadFactoryContext,
  type FactoryContext,
} from '@topstitch/server/admin/factories/loadFactoryContext';
import type { ImportOptions } from '@topstitch/server/admin/imports/ImportContext';
import type { ImportReport } from '@topstitch/server/admin/imports/ImportReport';
import { importTable } from '@topstitch/server/admin/imports/importTable';
import type { TableName } from '@topstitch/server/admin/tables/index';
import type { Database } from '@topstitch/server/database/createDatabase';
import { loadFactoryCatalog } from '@topstitch/server/reference-data/loadFactoryCatalog';

const BUNDLE_HEADER = 'bundle,style,color,size,group,line,quantity,operation,archived';

/** Runs the admin tool's functions on one factory. */
export class TestAdmin {
  constructor(
    readonly database: Database,
    readonly factoryCode: string,
    readonly directory: string,
  ) {}

  importFile(
    table: TableName,
    filePath: string,
    options?: Partial<ImportOptions>,
  ): Promise<ImportReport> {
    return importTable(this.database, {
      factoryCode: this.factoryCode,
      table,
      filePath,
      ...options,
    });
  }

  importCsv(
    table: TableName,
    lines: string[],
    options?: Partial<ImportOptions>,
  ): Promise<ImportReport> {
    return this.importFile(table, this.createFilePath('csv'), {
      ...options,
      content: lines.join('\n'),
    });
  }

  importBundles(...lines: string[]): Promise<ImportReport> {
    return this.importCsv('bundles', [BUNDLE_HEADER, ...lines]);
  }

  /** Returns the export's lines without the header and without trailing empty cells. */
  async exportLines(table: TableName): Promise<string[]> {
    const csv = await readText(streamCsv(await exportTable(await this.loadContext(), table)));
    return csv.split(/,*\n/).slice(1, -1);
  }

  loadContext(): Promise<FactoryContext> {
    return loadFactoryContext(this.database, this.factoryCode);
  }

  /** Returns the catalog as devices receive it. */
  async loadCatalog(): Promise<Catalog> {
    const { factory } = await this.loadContext();
    return (await loadFactoryCatalog(this.database, factory.id)).catalog;
  }

  createFilePath(extension: string): string {
    return path.join(this.directory, `${randomUUID()}.${extension}`);
  }

  async writeTemporaryFile(extension: string, content: string | Buffer): Promise<string> {
    const filePath = this.createFilePath(extension);
    await writeFile(filePath, content);
    return filePath;
  }
}
