import {
  captureReceivedLabel,
  pairFakePrinter,
  setFakePrinterState,
} from '../printing/browserActions';
import { readQrCode } from '../printing/readQrCode';
import { expect, test } from './support/fixtures';

test('acceptance check 12: a reject saves and a prompt to pair a printer appears', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.openTab('Scan');

  await device.rejectPiece('B1-001');

  await expect(device.getControl('button', 'Pair a printer')).toBeVisible();
  await device.openTab('Home');
  await expect(device.page.getByLabel('Rejected 1')).toBeVisible();
});

test('a repair label that is printed after a failure scans into Re-inspection', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.openTab('Scan');
  await device.alterPiece('B1-001');
  await device.pressButton('Pair a printer');
  await pairFakePrinter(device);
  await setFakePrinterState(device, 'Paper out');
  await device.pressButton('Go back', 'Print label');
  await expect(device.getText('Label not printed')).toBeVisible();
  await setFakePrinterState(device, 'Working');

  await device.pressButton('Print label');
  const labelImage = await captureReceivedLabel(device, 1);
  await device.passPiece('B1-002');
  await device.scanCode(readQrCode(labelImage));

  await expect(device.getText('Re-inspection')).toBeVisible();
});
