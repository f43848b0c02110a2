import { expect, test } from './support/fixtures';

test('acceptance check 11: Home is right-to-left with Arabic text when the language is Arabic', async ({
  openDevice,
}) => {
  const device = await openDevice();

  await device.setLanguage('ar');

  const firstTabBox = await device.getControl('tab', 'الرئيسية').boundingBox();
  expect(firstTabBox.x).toBeGreaterThan(device.page.viewportSize().width / 2);
});

test('a marker keeps its position on the garment in Arabic', async ({ openDevice }) => {
  const device = await openDevice();
  const marker = device.page.getByTestId('marker-Left side seam');
  await device.scanCode('B1-001');
  await device.pressButton('Alter');
  await marker.click({ trial: true });
  const englishBox = await marker.boundingBox();

  await device.setLanguage('ar');

  await expect(device.getText('Tap where the defect is')).toBeHidden();
  await expect.poll(async () => (await marker.boundingBox()).x).toBeCloseTo(englishBox.x, 0);
});
