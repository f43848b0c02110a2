import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@topstitch/domain';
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

/** Answers every later request that matches `url` with the API's error `code`. */
export async function failRequests(
  device: Device,
  url: RegExp,
  code: ErrorCode = 'internal_error',
): Promise<void> {
  await device.page.route(url, (route) =>
    route.fulfill({
      status: ERROR_STATUS_BY_CODE[code],
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code, message: 'simulated failure' } },
    }),
  );
}
