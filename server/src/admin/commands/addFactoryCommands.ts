import { MODULE_IDS, type InspectionType, type ModuleId } from '@topstitch/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Row } from '../../database/tables';
import { createChoiceParser, parseBoolean } from '../cells/parseChoice';
import { parseCode, parseText } from '../cells/parseText';
import { createFactory } from '../factories/createFactory';
import type { FactorySettings } from '../factories/factorySettings';
import { listFactories } from '../factories/findFactory';
import { resolveTimeZone } from '../factories/resolveTimeZone';
import { updateFactory } from '../factories/updateFactory';
import { createListParser, createOptionParser } from './commandOptions';
import { runWithDatabase } from './runWithDatabase';

interface FactoryOptions extends Omit<FactorySettings, 'labelPrintingEnabled' | 'enabledModules'> {
  code: string;
  labelPrinting?: boolean;
  modules?: ModuleId[];
}

const parseModuleId = createChoiceParser<ModuleId>({
  'cut-plan': [],
  audits: [],
  'fabric-inspection': ['fabric roll inspection'],
  packaging: [],
  'line-transfer': [],
  'made-to-measure': [],
  'vendor-tracking': [],
});

const parseInspectionType = createChoiceParser<InspectionType>({ inline: [], endline: [] });

function parseInspectionTypes(text: string): InspectionType[] {
  const types = createListParser(parseInspectionType)(text);
  if (types.length === 0) {
    throw new InvalidArgumentError('A factory needs inline, endline or both.');
  }
  return types;
}

function getSettings({
  code,
  labelPrinting,
  modules,
  ...settings
}: FactoryOptions): FactorySettings {
  return { ...settings, labelPrintingEnabled: labelPrinting, enabledModules: modules };
}

function formatFactory(factory: Row<'factories'>): string {
  return [
    `${factory.code}: ${factory.name}`,
    `  Time zone                 ${factory.timeZone}`,
    `  Photo required on reject  ${factory.photoRequiredOnReject}`,
    `  Label printing            ${factory.labelPrintingEnabled}`,
    `  Inspection types          ${factory.inspectionTypes.join(', ')}`,
    `  Modules                   ${factory.enabledModules.join(', ') || 'none'}`,
    `  Operations                ${factory.operations.join(', ') || 'none'}`,
  ].join('\n');
}

function addSettingOptions(command: Command): Command {
  const parseFlag = createOptionParser(parseBoolean);
  const isNewFactory = command.name() === 'create';
  return command
    .requiredOption(
      '--code <code>',
      'the code that users type at sign-in',
      createOptionParser(parseCode),
    )
    .addOption(
      new Option('--name <name>', "the factory's name")
        .argParser(createOptionParser(parseText))
        .makeOptionMandatory(isNewFactory),
    )
    .addOption(
      new Option('--time-zone <zone>', 'an IANA time zone, such as Asia/Dhaka').makeOptionMandatory(
        isNewFactory,
      ),
    )
    .option('--photo-required-on-reject <true|false>', 'whether a reject needs a photo', parseFlag)
    .option('--label-printing <true|false>', 'whether the app prints defect labels', parseFlag)
    .option(
      '--modules <list>',
      `"none", or any of ${MODULE_IDS.join(', ')}`,
      createListParser(parseModuleId),
    )
    .option('--inspection-types <list>', 'inline, endline or inline,endline', parseInspectionTypes)
    .option(
      '--operations <list>',
      'operations that inspectors can choose, besides those of the bundles',
      createListParser(parseText),
    );
}

export function addFactoryCommands(program: Command): void {
  const factoryCommand = program
    .command('factory')
    .description('create, change and list factories');

  addSettingOptions(factoryCommand.command('create'))
    .description(
      'create a factory; by default with both inspection types, no modules and both flags off',
    )
    .action((options: FactoryOptions & { name: string; timeZone: string }) =>
      runWithDatabase(async (database) => {
        const { code, name } = options;
        const timeZone = await resolveTimeZone(database, options.timeZone);
        const factory = await createFactory(database, {
          ...getSettings(options),
          code,
          name,
          timeZone,
        });
        console.log(`Created factory ${formatFactory(factory)}`);
      }),
    );

  addSettingOptions(factoryCommand.command('update'))
    .description('change the given settings; a list replaces the stored one')
    .action((options: FactoryOptions) =>
      runWithDatabase(async (database) => {
        const timeZone =
          options.timeZone === undefined
            ? undefined
            : await resolveTimeZone(database, options.timeZone);
        const factory = await updateFactory(database, options.code, {
          ...getSettings(options),
          timeZone,
        });
        console.log(`Updated factory ${formatFactory(factory)}`);
      }),
    );

  factoryCommand
    .command('list')
    .description('show every factory with its settings')
    .action(async () => {
      const factories = await runWithDatabase(listFactories);
      console.log(factories.map(formatFactory).join('\n\n') || 'There is no factory yet.');
    });
}
