import { emptyFactoryTest, saveScreenshot, test } from './fixtures';
import { chooseOption, waitUntilToastHidden } from './pageActions';

test('scan', async ({ openDevice }) => {
  const device = await openDevice('supervisor');
  await device.openTab('Scan');
  await saveScreenshot(device, 'scan-camera-denied');
  await device.passPiece('B6-001');
  await device.passPiece('B6-002');
  await saveScreenshot(device, 'scan-saved');
  await device.scanCode('X-88213');
  await saveScreenshot(device, 'scan-not-registered', 'Code not registered');
  await device.setOffline(true);
  await device.scanCode('X-88214');
  await saveScreenshot(device, 'scan-unknown-offline', 'Record offline');
  await device.pressButton('Record offline');
  await saveScreenshot(device, 'inspection-unknown-code');
  await device.pressButton('Alter');
  await saveScreenshot(device, 'defects-no-image');
});

emptyFactoryTest('corrections', async ({ openDevice }) => {
  const device = await openDevice('supervisor');
  await device.openTab('Scan');
  await device.rejectPiece('B2-001');
  await device.pressButton('Skip label', 'Undo B2-001');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'scan-undo');
  await device.pressButton('Cancel');
  await device.waitForDuplicateWindow();
  await device.scanCode('B2-001');
  await saveScreenshot(device, 'inspection-already-rejected', 'Already rejected');
  await device.pressButton('Change result');
  await saveScreenshot(device, 'inspection-change-result');
  await device.pressButton('Go back');
  await device.openTab('Home');
  await chooseOption(device, 'End-line', 'Inline');
  await device.getControl('radio', 'Line 2').click();
  await device.pressButton('Done');
  await device.waitForDuplicateWindow();
  await device.scanCode('B2-001');
  await saveScreenshot(device, 'inspection-notices', 'This piece was rejected earlier');
});

emptyFactoryTest('shift change and a finished bundle', async ({ openDevice }) => {
  const device = await openDevice();
  await chooseOption(device, 'End-line', 'Night');
  await device.pressButton('Done');
  await device.openTab('Scan');
  await device.scanCode('B3');
  await saveScreenshot(device, 'shift-change', 'Which shift is this?');
  await device.pressButton('Change to Day', 'Pass remaining 20', 'Pass 20 pieces');
  await device.getText('Bundle B3 is finished').waitFor();
  await device.waitForDuplicateWindow();
  await device.scanCode('B3');
  await saveScreenshot(device, 'bundle-finished', '20 of 20 inspected');
});

test('repairs and bundles', async ({ openDevice }) => {
  const device = await openDevice();
  await device.scanCode('B41');
  await saveScreenshot(device, 'bundle-picker', 'Back from repair?');
  await device.pressButton(/^Piece 4/);
  await saveScreenshot(device, 'reinspection');
  await device.pressButton('Go back');
  await device.scanCode('B2');
  await saveScreenshot(device, 'inspection-bundle', 'Bundle B2');
  await device.pressButton('Pass remaining 20');
  await saveScreenshot(device, 'bundle-pass-remaining');
  await device.pressButton('Cancel');
  await device.scanCode('B41-002');
  await saveScreenshot(device, 'inspection-unfinished', 'Skip it');
  await device.pressButton('Skip it');
  await saveScreenshot(device, 'inspection-previous-result');
  await device.scanCode('B41-015');
  await saveScreenshot(device, 'inspection', 'Pass & Measure');
});

emptyFactoryTest('measurement', async ({ openDevice }) => {
  const device = await openDevice();
  await device.scanCode('B2-008');
  await device.pressButton(
    'Pass & Measure',
    '2',
    '1',
    '1/8',
    'Next',
    'On spec',
    '1',
    '8',
    '1/8',
    '+1/16',
  );
  await device.getControl('switch', 'Flag as measurement defect').click();
  await saveScreenshot(device, 'measurement-inches');
  await device.pressButton('Alter');
  await saveScreenshot(device, 'defects-measurement');
  await device.pressSave(/^Save and send to repair/);
  await device.openTab('Repairs');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'repair-queue-label-offer');
  await device.pressButton(/^B2-008/);
  await saveScreenshot(device, 'reinspection-measurement');
  await device.pressSave('Close');

  await device.scanCode('B1-001');
  await device.pressButton('Pass & Measure', '5', '0', '.', '4');
  await saveScreenshot(device, 'measurement-centimeters');
  await device.pressButton('Next', '7', 'Save as passed');
  await saveScreenshot(device, 'measurement-implausible');
  await device.pressButton('No, correct it', 'Go back');
  await saveScreenshot(device, 'measurement-discard');
  await device.pressButton('Discard', 'Go back');

  await device.scanCode('B5-001');
  await device.pressButton('Pass & Measure');
  await saveScreenshot(device, 'measurement-no-specs');
});

emptyFactoryTest('defects and evidence', async ({ openDevice }) => {
  const device = await openDevice();
  await device.openTab('Repairs');
  await saveScreenshot(device, 'repair-queue-empty');
  await device.scanCode('B2-008');
  await device.pressButton('Alter');
  await saveScreenshot(device, 'defects-empty');
  await device.addDefect('Left side seam', 'Open seam');
  await device.addDefect('Collar', 'Skipped stitch');
  await device.pressButton('Increase Skipped stitch');
  await device.takePhoto('Add a photo');
  await device.getControl('button', 'View photo').waitFor();
  await saveScreenshot(device, 'defects');
  await device.pressButton('View photo');
  await saveScreenshot(device, 'defects-edit');
  await device.pressButton('View photo');
  await saveScreenshot(device, 'photo-viewer');
  await device.page.keyboard.press('Escape');
  await device.pressButton('Done');
  await device.pressSave(/^Save and send to repair/);

  await device.scanCode('B2-009');
  await device.pressButton('Reject');
  await device.tapMarker('Collar');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'defects-type-sheet');
  await device.page.getByPlaceholder('Search defects').fill('xyz');
  await saveScreenshot(device, 'defects-type-no-match', 'No match');
  await device.pressButton('Clear search', 'Puckering', 'Choose the location from a list');
  await saveScreenshot(device, 'defects-marker-list');
  await device.pressButton('Dismiss', /^Continue to reject/);
  await saveScreenshot(device, 'evidence-required');
  await device.takePhoto();
  await device.getControl('button', 'View photo').waitFor();
  await saveScreenshot(device, 'evidence');
  await device.pressSave('Save');

  await device.page.evaluate("navigator.permissions.query = async () => ({ state: 'denied' })");
  await device.pressButton(/^B2-008/, 'Reject');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'evidence-camera-denied', 'Allow camera');
});

emptyFactoryTest('storage failures', async ({ openDevice }) => {
  const device = await openDevice();
  await device.scanCode('B1-001');
  await device.pressButton('Pass & Measure', 'On spec');
  await device.failDatabase();
  await device.pressButton('Save as passed');
  await saveScreenshot(device, 'save-failed', 'Not saved');
  await waitUntilToastHidden(device);
  await device.pressButton('Go back', 'Discard', 'Go back');
  await device.openTab('Scan');
  await device.scanCode('B1-002');
  await saveScreenshot(device, 'scan-failed', 'That scan did not go through');
});
