import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../../dev/demo/demoLogins';
import {
  renderDefectPicture,
  type DefectPicture,
} from '../../../dev/demo/pictures/renderDefectPicture';
import { DEVICE_SIZES, type DeviceSizeName } from '../../deviceSizes';

const TEST_PICTURE: DefectPicture = {
  defectName: 'Open seam',
  fabric: { construction: 'twill', color: '#27365f', threadColor: '#d9dff0' },
  seed: 'camera',
};

interface DeviceOptions {
  url: string;
  factoryCode: string;
  deviceSize: DeviceSizeName;
}

/** Each device is a browser context, with its own storage and network. */
export async function openDevice(
  browser: Browser,
  { url, factoryCode, deviceSize }: DeviceOptions,
): Promise<Device> {
  const context = await browser.newContext({ viewport: DEVICE_SIZES[deviceSize], locale: 'en-US' });
  const page = await context.newPage();
  await page.goto(url);
  return new Device(page, factoryCode);
}

/** A page object for the app. Its locators use the English text. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly factoryCode: string,
  ) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Finds text on the current screen; the screens behind it stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  async pressButton(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getControl('button', name).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async signIn(userId: string): Promise<void> {
    await this.getControl('textbox', 'Factory code').fill(this.factoryCode);
    await this.getControl('textbox', 'User ID').fill(userId);
    await this.page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
    await this.pressButton('Sign in');
    await this.page
      .getByRole('tablist', { includeHidden: true })
      .first()
      .waitFor({ state: 'attached' });
  }

  async waitUntilSynced(timeout?: number): Promise<void> {
    await expect(this.getControl('button', /Up to date · 0 pending · Synced/)).toBeVisible({
      timeout,
    });
  }

  /** Types `code` and Enter wherever the focus is, as a hardware scanner does. */
  async scanCode(code: string): Promise<void> {
    await expect(this.page.locator('[data-testid=scanner-input]:focus')).toBeAttached();
    await this.page.keyboard.type(`${code}\n`);
  }

  /** Waits until the last scanned code no longer counts as a duplicate. */
  async waitForDuplicateWindow(): Promise<void> {
    await this.page.waitForTimeout(3100);
  }

  async tapMarker(label: string): Promise<void> {
    await this.page.getByTestId(`marker-${label}`).filter({ visible: true }).click();
  }

  async addDefect(markerLabel = 'Left side seam', typeName = 'Open seam'): Promise<void> {
    await this.tapMarker(markerLabel);
    await this.page.getByRole('dialog').getByRole('button', { name: typeName }).first().click();
  }

  /** Presses the button that opens the camera, and answers with a drawn photo. */
  async takePhoto(buttonName = 'Take a photo'): Promise<void> {
    const file = {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await renderDefectPicture(TEST_PICTURE),
    };
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async emitForeground(): Promise<void> {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Makes SQLite's worker fail every statement, until the returned function is called. */
  async failDatabase(): Promise<() => Promise<void>> {
    const original = await this.page.evaluateHandle(() => {
      const postMessage = Reflect.get(Worker.prototype, 'postMessage');
      Worker.prototype.postMessage = function (this: Worker, message: { type: string }) {
        if (message.type === 'run') throw new Error('simulated I/O error');
        postMessage.call(this, message);
      };
      return { postMessage };
    });
    return () => original.evaluate((methods) => void Object.assign(Worker.prototype, methods));
  }

  /** Sets the system language, which the app follows because demo users have none of their own. */
  async setLanguage(language: string): Promise<void> {
    await this.page.evaluate((languageTag) => {
      Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
      dispatchEvent(new Event('languagechange'));
    }, language);
  }

  /** Presses a button that saves, and waits until its screen has gone. */
  async pressSave(name: string | RegExp): Promise<void> {
    await this.pressButton(name);
    await expect(this.getControl('button', name)).toBeHidden();
  }

  async passPiece(code: string): Promise<void> {
    await this.scanCode(code);
    await this.pressButton('Pass & Measure');
    await this.pressSave('Save as passed');
  }

  async alterPiece(code: string): Promise<void> {
    await this.scanCode(code);
    await this.pressButton('Alter');
    await this.addDefect();
    await this.pressSave(/^Save and send to repair/);
  }

  /** Stops on Reject Evidence, with one defect and one photo. */
  async prepareReject(code: string): Promise<void> {
    await this.scanCode(code);
    await this.pressButton('Reject');
    await this.addDefect();
    await this.pressButton(/^Continue to reject/);
    await this.takePhoto();
  }

  async rejectPiece(code: string): Promise<void> {
    await this.prepareReject(code);
    await this.pressSave('Save');
  }
}
