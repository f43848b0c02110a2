import { createCameraLaunchOptions } from '../../test/browser/support/fakeCamera';
import { emptyFactoryTest as test, saveScreenshot } from './fixtures';
import { waitUntilToastHidden } from './pageActions';

test.use({ launchOptions: createCameraLaunchOptions('B2-008') });

test('camera', async ({ openDevice }) => {
  const device = await openDevice();
  await device.passPiece('B2-007');
  await device.openTab('Scan');
  await device.pressButton('Pass & Measure');
  await device.setOffline(true);
  await device.pressSave('Save as passed');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'scan');
});

test('a camera that fails to start', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.context().grantPermissions(['camera']);
  await device.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('simulated failure'));
  });
  await device.openTab('Scan');
  await saveScreenshot(device, 'scan-camera-failed', 'The camera did not start');
});
