import type { MeasurementUnit } from '@topstitch/domain';
import { Argument, Option, type Command } from 'commander';
import { AdminError } from '../AdminError';
import { DATE_ORDERS, type DateOrder } from '../cells/dateOrder';
import { parseUnit } from '../cells/parseLength';
import { parseText } from '../cells/parseText';
import { formatImportReport } from '../imports/formatImportReport';
import { importTable } from '../imports/importTable';
import { runWithProgress } from '../progress';
import { TABLES, type TableName } from '../tables';
import { createFactoryOption, createListParser, createOptionParser } from './commandOptions';
import { runWithDatabase } from './runWithDatabase';

interface ImportCommandOptions {
  factory: string;
  dryRun?: boolean;
  sheet?: string;
  dateOrder?: DateOrder;
  style?: string;
  unit?: MeasurementUnit;
  sizes?: string[];
}

function formatTablesHelp(): string {
  const lines = Object.entries(TABLES).map(([name, { required, optional, translated }]) => {
    const optionalNames = translated ? [...optional, `${translated}_bn...`] : optional;
    return `  ${name.padEnd(19)}${required.join(', ')}\n${' '.repeat(21)}[${optionalNames.join(', ')}]`;
  });
  return `
Tables in import order, with their columns [optional ones]:
${lines.join('\n')}

measurement-specs also reads a chart with one row a point and one column a size.

Examples:
  npm run admin -- import bundles cutting.xlsx --factory ACME --dry-run
  npm run admin -- import measurement-specs chart.csv --factory ACME --style P-10 --unit in`;
}

async function runImport(
  table: TableName,
  filePath: string,
  options: ImportCommandOptions,
): Promise<void> {
  const { dryRun: isDryRun = false, style: styleCode, unit, sizes, dateOrder } = options;
  if (table !== 'measurement-specs' && (styleCode ?? unit ?? sizes) !== undefined) {
    throw new AdminError('--style, --unit and --sizes apply only to measurement-specs.');
  }
  const report = await runWithDatabase((database) =>
    runWithProgress((onProgress) =>
      importTable(database, {
        factoryCode: options.factory,
        table,
        filePath,
        sheetName: options.sheet,
        isDryRun,
        styleCode,
        unit,
        sizes,
        dateOrder,
        onProgress,
      }),
    ),
  );
  console.log(formatImportReport(table, report, isDryRun));
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .summary('create and update rows from a CSV or .xlsx file')
    .description(
      'Creates and updates rows from a CSV or .xlsx file. An import stores all rows or none, and is safe to repeat. Rows and columns that the file lacks are left as they are.',
    )
    .addArgument(new Argument('<table>', 'the table').choices(Object.keys(TABLES)))
    .argument('<file>', 'a UTF-8 CSV file or an .xlsx workbook')
    .addOption(createFactoryOption())
    .option('--dry-run', 'list what would change, and store nothing')
    .option('--sheet <name>', 'the worksheet to read, when several have the columns')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(
        DATE_ORDERS,
      ),
    )
    .option(
      '--style <style>',
      'measurement-specs: the style, if the file has none',
      createOptionParser(parseText),
    )
    .option(
      '--unit <cm|in>',
      'measurement-specs: the unit, if the file has none',
      createOptionParser(parseUnit),
    )
    .option(
      '--sizes <list>',
      "measurement-specs: the headers of a chart's size columns",
      createListParser(parseText),
    )
    .addHelpText('after', formatTablesHelp)
    .action(runImport);
}
