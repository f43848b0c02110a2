import type { Page } from '@playwright/test';

const MAX_PIXEL_SIZE = 72;
/** Tabs have a lower limit of their own, and labels do not scale. */
const TEXT_SELECTOR =
  '[dir=auto]:not([role=tab][aria-label] *, [role=img] *, [data-testid=print-job] *)';

/**
 * Scales text as a phone's text size setting does. Unlike a phone, the browser ignores
 * `maxFontSizeMultiplier` and reports a `fontScale` of 1, so header titles, table columns, bar
 * captions and hour labels are more crowded here.
 */
export async function emulateFontScale(page: Page, scale: number): Promise<void> {
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: MAX_PIXEL_SIZE },
      (_value, size) =>
        `${TEXT_SELECTOR}[style*='line-height'][style*='${property}: ${size}px']` +
        `{ ${property}: ${size * scale}px !important; }`,
    ),
  );
  await page.addStyleTag({ content: rules.join('\n') });
}
