import path from 'node:path';
import type { Device } from '../../test/browser/support/Device';
import { findTimeZoneAtHour } from '../../test/browser/support/findTimeZoneAtHour';
import { test as browserTest } from '../../test/browser/support/fixtures';
import { createDemoFactory } from '../demo/createDemoFactory';
import { DEMO_FACTORY_CODE } from '../demo/demoLogins';
import { seedDemoHistory } from '../demo/seedDemoHistory';
import { REPOSITORY_DIRECTORY } from '../paths';
import { emulateFontScale } from './emulateFontScale';

const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'en,ar').split(',');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.output/screenshots');
const HISTORY_DAY_COUNT = 2;
const ANIMATION_TIMEOUT_MS = 700;

/** Each test has a factory of its own, with no history. */
export const emptyFactoryTest = browserTest.extend<{ fontScale: number }>({
  fontScale: [1, { option: true }],
  openDevice: ({ openDevice, fontScale }, provide) =>
    provide(async (login) => {
      const device = await openDevice(login);
      if (fontScale !== 1) await emulateFontScale(device.page, fontScale);
      return device;
    }),
});

/** The tests of one worker share a demo factory with history. */
export const test = emptyFactoryTest.extend<object, { historyFactoryCode: string }>({
  historyFactoryCode: [
    async ({ backend: { database, photoDirectory } }, provide) => {
      const code = DEMO_FACTORY_CODE;
      await createDemoFactory(database, { code, timeZone: findTimeZoneAtHour(16) });
      await seedDemoHistory(database, { code, photoDirectory, dayCount: HISTORY_DAY_COUNT });
      await provide(code);
    },
    { scope: 'worker' },
  ],
  factoryCode: ({ historyFactoryCode }, provide) => provide(historyFactoryCode),
});

/** Writes `.output/screenshots/<project>/<name>.<language>.png`, with no suffix for English. */
export async function writeScreenshot(
  device: Device,
  name: string,
  language: string,
): Promise<void> {
  const fileName = language === 'en' ? `${name}.png` : `${name}.${language}.png`;
  await device.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await device.page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, fileName),
  });
}

/** Once `expectedText` is on screen, writes a screenshot in each of `SCREENSHOT_LANGUAGES`. */
export async function saveScreenshot(
  device: Device,
  name: string,
  expectedText?: string | RegExp,
): Promise<void> {
  if (expectedText) await device.getText(expectedText).first().waitFor();

  for (const language of LANGUAGES) {
    await device.setLanguage(language);
    await writeScreenshot(device, name, language);
  }
  await device.setLanguage('en');
}
