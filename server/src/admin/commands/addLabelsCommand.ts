import { Option, type Command } from 'commander';
import { AdminError } from '../AdminError';
import { parseText } from '../cells/parseText';
import { loadLabels, type LabelSelection } from '../labels/loadLabels';
import { PAPER_LAYOUTS, type PaperName } from '../labels/paperLayouts';
import { runWithProgress } from '../progress';
import { createFactoryOption, createOptionParser } from './commandOptions';
import { readFactory } from './runWithDatabase';

interface LabelsOptions extends Omit<LabelSelection, 'bundleCodes'> {
  factory: string;
  all?: boolean;
  paper: PaperName;
  output: string;
}

const HELP_TEXT = `
Examples:
  npm run admin -- labels B-101 B-102 --factory ACME
  npm run admin -- labels --group CUT-14 --paper roll --factory ACME --output cut-14.pdf`;

async function runLabels(bundleCodes: string[], options: LabelsOptions): Promise<void> {
  const { style, line, group, only, paper, output: outputPath } = options;
  if (bundleCodes.length === 0 && (style ?? line ?? group ?? options.all) === undefined) {
    throw new AdminError(
      'Choose bundles by their codes, or with --group, --line, --style or --all.',
    );
  }
  const labels = await readFactory(options.factory, (context) =>
    loadLabels(context, { bundleCodes, style, line, group, only }),
  );
  const { writeLabelsPdf } = await import('../labels/writeLabelsPdf');
  await runWithProgress((onProgress) => writeLabelsPdf(labels, { outputPath, paper, onProgress }));
  console.log(
    `Wrote ${labels.length} ${labels.length === 1 ? 'label' : 'labels'} to ${outputPath}`,
  );
}

export function addLabelsCommand(program: Command): void {
  const parseName = createOptionParser(parseText);
  program
    .command('labels')
    .description('write a PDF of QR labels for bundles and their pieces')
    .argument('[bundles...]', 'bundle codes')
    .addOption(createFactoryOption())
    .option('--group <group>', 'the bundles of a group', parseName)
    .option('--line <line>', 'the bundles of a line', parseName)
    .option('--style <style>', 'the bundles of a style', parseName)
    .option('--all', 'every bundle that is not archived')
    .addOption(new Option('--only <kind>', 'one kind of label').choices(['bundles', 'pieces']))
    .addOption(
      new Option('--paper <paper>', 'A4 sheets of 24 labels of 70 x 37 mm, or a 50 x 30 mm roll')
        .choices(Object.keys(PAPER_LAYOUTS))
        .default('a4'),
    )
    .option('-o, --output <file>', 'the PDF file to write', 'labels.pdf')
    .addHelpText('after', HELP_TEXT)
    .action(runLabels);
}
