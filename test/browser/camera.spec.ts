import { createCameraLaunchOptions } from './support/fakeCamera';
import { expect, test } from './support/fixtures';

test.use({ launchOptions: createCameraLaunchOptions('B1-007') });

test('a QR code in front of the camera opens its piece', async ({ openDevice }) => {
  const device = await openDevice();

  await device.openTab('Scan');

  await expect(device.getText('B1-007 · Piece 7 of 20')).toBeVisible();
});
