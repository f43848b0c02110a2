import sharp from 'sharp';
import type { RgbaImage } from '@/services/printing/types';
import type { Device } from '../browser/support/Device';

/** Starts and ends on the Printer screen. */
export async function pairFakePrinter(device: Device): Promise<void> {
  await device.pressButton('Search for printers', /^Zebra/);
  await device.getControl('button', 'Print test label').waitFor();
}

export async function setFakePrinterState(device: Device, stateName: string): Promise<void> {
  await device.pressButton('Fake printer');
  await device.getControl('radio', stateName).click();
  await device.pressButton('Fake printer');
}

/** Waits until `labelCount` labels have arrived, and returns the last one. */
export async function captureReceivedLabel(device: Device, labelCount: number): Promise<RgbaImage> {
  await device.getText(`Fake printer · ${labelCount} received`).waitFor();
  await device.pressButton('Fake printer');
  const png = await device.getControl('img', 'Received label').screenshot();
  await device.pressButton('Fake printer');
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
