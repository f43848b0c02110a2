import type { Route } from '@playwright/test';
import type { Device } from '../../test/browser/support/Device';

export async function scrollToHeading(device: Device, name: string): Promise<void> {
  await device.getControl('heading', name).evaluate((heading) => {
    heading.style.scrollMarginTop = '36px';
    heading.scrollIntoView();
  });
}

export async function chooseOption(
  device: Device,
  chipName: string | RegExp,
  optionName: string | RegExp,
): Promise<void> {
  await device.pressButton(chipName);
  await device.getControl('radio', optionName).click();
}

export async function waitUntilToastHidden(device: Device): Promise<void> {
  await device.page.getByRole('status').waitFor({ state: 'hidden' });
}

export async function sendServerError(route: Route): Promise<void> {
  await route.fulfill({
    status: 500,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { code: 'internal_error', message: 'simulated failure' } },
  });
}
