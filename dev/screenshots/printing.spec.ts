import { readFileSync } from 'node:fs';
import path from 'node:path';
import { updateFactory } from '@topstitch/server/admin/factories/updateFactory';
import { importTable } from '@topstitch/server/admin/imports/importTable';
import { pairFakePrinter, setFakePrinterState } from '../../test/printing/browserActions';
import { REPOSITORY_DIRECTORY } from '../paths';
import { emptyFactoryTest as test, saveScreenshot, writeScreenshot } from './fixtures';
import { waitUntilToastHidden } from './pageActions';

const LABEL_LANGUAGES = ['bn', 'ar', 'my'];
const DEFECTS = [
  ['Collar', 'Skipped stitch'],
  ['Left side seam', 'Open seam'],
  ['Placket', 'Broken stitch'],
  ['Left shoulder', 'Puckering'],
  ['Right side seam', 'Open seam'],
];

function readReprintLabel(language) {
  const filePath = path.join(REPOSITORY_DIRECTORY, 'mobile/locales', `${language}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8')).repairs.reinspection.reprint;
}

/** A label keeps the `language` in which it was printed, so it has one screenshot. */
async function saveLabelScreenshot(device, name, labelCount, language = 'en') {
  await device.getText(`Fake printer · ${labelCount} received`).waitFor();
  await device.pressButton('Fake printer');
  await writeScreenshot(device, name, language);
  await device.pressButton('Fake printer');
}

async function saveAlterWithDefects(device, code, defects) {
  await device.scanCode(code);
  await device.pressButton('Alter');
  for (const [marker, defectType] of defects) await device.addDefect(marker, defectType);
  await device.pressSave(/^Save and send to repair/);
}

test('printer screen', async ({ openDevice }) => {
  const device = await openDevice();
  await device.pressButton('Settings', /^Label printer/);
  await saveScreenshot(device, 'printer-unpaired');
  await device.pressButton('Search for printers');
  await saveScreenshot(device, 'printer-searching');
  await device.pressButton(/^Zebra/);
  await device.getControl('button', 'Print test label').waitFor();
  await saveScreenshot(device, 'printer-paired');
  await device.pressButton(/^Printer language/);
  await saveScreenshot(device, 'printer-language');
  await device.pressButton('Dismiss', /^Label size/);
  await device.getControl('radio', '40 × 30 mm').click();
  await device.pressButton('Print test label');
  await saveLabelScreenshot(device, 'label-test', 1);

  await setFakePrinterState(device, 'Bluetooth off');
  await device.pressButton('Forget printer');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'printer-forget');
  await device.pressButton('Forget', 'Search for printers');
  await saveScreenshot(device, 'printer-bluetooth-off');
  await setFakePrinterState(device, 'Out of range');
  await device.pressButton('Search again');
  await device.getText('No printers found').waitFor();
  await saveScreenshot(device, 'printer-none-found');
  await setFakePrinterState(device, 'Permission denied');
  await device.pressButton('Search again');
  await saveScreenshot(device, 'printer-denied');
});

test('printing is disabled while the printer screen is open', async ({
  openDevice,
  backend,
  factoryCode,
}) => {
  const device = await openDevice();
  await device.pressButton('Settings', /^Label printer/);
  await updateFactory(backend.database, factoryCode, { labelPrintingEnabled: false });
  await device.emitForeground();
  await saveScreenshot(device, 'printer-disabled', 'Label printing is off');
});

test('label offers', async ({ openDevice, backend, factoryCode }) => {
  await importTable(backend.database, {
    factoryCode,
    table: 'defect-types',
    filePath: 'defect-types.csv',
    content: 'code,name,category\nW00,Đứt chỉ ^XZ,workmanship\n',
  });
  const device = await openDevice();
  await device.openTab('Scan');
  await device.rejectPiece('B1-001');
  await saveScreenshot(device, 'label-pair-prompt');
  await device.pressButton('Pair a printer');
  await pairFakePrinter(device);
  await setFakePrinterState(device, 'Paper out');
  await device.pressButton('Go back', 'Print label');
  await device.getText('Label not printed').waitFor();
  await saveScreenshot(device, 'label-not-printed');
  await setFakePrinterState(device, 'Working');
  await device.pressButton('Print label');
  await saveLabelScreenshot(device, 'label-reject', 1);

  await saveAlterWithDefects(device, 'B2-001', [['Collar', 'Đứt chỉ ^XZ'], ...DEFECTS.slice(1)]);
  await device.scanCode('B2-002');
  await saveScreenshot(device, 'label-offer', 'Pass & Measure');
  await device.pressButton('Print label');
  await saveLabelScreenshot(device, 'label-repair', 2);
});

test('labels in other scripts', async ({ openDevice }) => {
  const device = await openDevice();
  await device.pressButton('Settings', /^Label printer/);
  await pairFakePrinter(device);
  await device.pressButton('Go back', 'Go back');
  await saveAlterWithDefects(device, 'B2-001', DEFECTS);
  await device.waitForDuplicateWindow();
  await device.scanCode('B2-001');

  for (const [index, language] of LABEL_LANGUAGES.entries()) {
    await device.setLanguage(language);
    await device.pressButton(readReprintLabel(language));
    await saveLabelScreenshot(device, 'label-repair', index + 1, language);
  }
});
