import {
  DEMO_FACTORY_CODE,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  DEMO_SAMPLE_CODES,
} from '../demo/demoLogins';
import type { DevelopmentPorts } from './ports';

const NAME_COLUMN_WIDTH = 20;
const UNSEEDED_NOTICE =
  'The database holds another factory, so no demo data or test logins were added.\n' +
  'To use the demo factory, set DATABASE_URL to a new database.';

interface StartupSummary {
  ports: DevelopmentPorts;
  lanAddress: string | undefined;
  isSeeded: boolean;
}

export function formatStartupSummary({ ports, lanAddress, isSeeded }: StartupSummary): string {
  const sections = [
    formatSection('Topstitch is running. Press Ctrl-C to stop it.', [
      ['Browser preview', `http://localhost:${ports.preview}`],
      ['API', `http://localhost:${ports.api}`],
    ]),
    lanAddress
      ? formatSection('From a phone on this network (docs/building.md)', [
          ['Development build', `http://${lanAddress}:${ports.metro}`],
          ['API', `http://${lanAddress}:${ports.api}`],
        ])
      : 'This computer has no network address. docs/building.md shows how to connect a phone by USB.',
    ...(isSeeded ? formatDemoSections() : [UNSEEDED_NOTICE]),
  ];
  return `\n${sections.join('\n\n')}\n`;
}

function formatDemoSections(): string[] {
  return [
    formatSection(
      `Test logins: factory code ${DEMO_FACTORY_CODE}, password ${DEMO_PASSWORD}`,
      Object.values(DEMO_LOGINS).map(({ userId, description }) => [userId, description]),
    ),
    formatSection(
      'Sample codes to enter on the Scan screen',
      DEMO_SAMPLE_CODES.map(({ code, description }) => [code, description]),
    ),
  ];
}

function formatSection(heading: string, rows: [name: string, value: string][]): string {
  const lines = rows.map(([name, value]) => `  ${name.padEnd(NAME_COLUMN_WIDTH)}${value}`);
  return [heading, ...lines].join('\n');
}
