import { pipeline } from 'node:stream/promises';
import { dateSchema } from '@topstitch/domain';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import { AdminError } from '../AdminError';
import { exportRecords, RECORD_TABLE_NAMES, type RecordTableName } from '../exports/exportRecords';
import { exportTable } from '../exports/exportTable';
import { streamCsv, writeExportFile, type ExportData } from '../exports/writeExport';
import type { FactoryContext } from '../factories/loadFactoryContext';
import { TABLES, type TableName } from '../tables';
import { createFactoryOption } from './commandOptions';
import { readFactory } from './runWithDatabase';

type ExportName = TableName | RecordTableName;

interface ExportOptions {
  factory: string;
  from?: string;
  to?: string;
  output?: string;
}

const HELP_TEXT = `
npm prints two lines of its own before the CSV. Imports skip them. For other
programs, use --output or "npm run --silent".

With --output, the images of styles are written to style-images/ beside the file.

Examples:
  npm run admin -- export bundles --factory ACME --output bundles.xlsx
  npm run --silent admin -- export defects --factory ACME --from 2027-01-01 --to 2027-01-31 > defects.csv`;

function parseDateOption(text: string): string {
  if (dateSchema.safeParse(text).success) return text;
  throw new InvalidArgumentError(`"${text}" must be a date in the form YYYY-MM-DD.`);
}

async function loadExportData(
  context: FactoryContext,
  name: ExportName,
  { from, to, output }: ExportOptions,
): Promise<ExportData> {
  if (name === 'inspections' || name === 'defects') {
    if (from && to) return exportRecords(context, name, { from, to });
    throw new AdminError(
      `Exporting ${name} needs a date range: --from YYYY-MM-DD --to YYYY-MM-DD.`,
    );
  }
  if (from ?? to) throw new AdminError('--from and --to apply only to inspections and defects.');
  return exportTable(context, name, output);
}

function runExport(name: ExportName, options: ExportOptions): Promise<void> {
  return readFactory(options.factory, async (context) => {
    const data = await loadExportData(context, name, options);
    if (options.output === undefined) {
      return pipeline(streamCsv(data), process.stdout, { end: false });
    }
    await writeExportFile(data, options.output);
    console.log(`Wrote ${options.output}`);
  });
}

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .summary('write a table, or the inspections or defects of a date range, as CSV')
    .description(
      'Writes a table as CSV that imports back unchanged, or the inspections or defects of a range of production dates.',
    )
    .addArgument(
      new Argument('<table>', 'what to export').choices([
        ...Object.keys(TABLES),
        ...RECORD_TABLE_NAMES,
      ]),
    )
    .addOption(createFactoryOption())
    .option(
      '--from <YYYY-MM-DD>',
      'inspections and defects: the first production date',
      parseDateOption,
    )
    .option(
      '--to <YYYY-MM-DD>',
      'inspections and defects: the last production date',
      parseDateOption,
    )
    .option('-o, --output <file>', 'a .csv or .xlsx file to write instead of standard output')
    .addHelpText('after', HELP_TEXT)
    .action(runExport);
}
