import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { presetPreviewOptions } from './app';
import { PHONE_CONTEXT } from './phone';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_TIMEOUT_MS = 700;
const THEME_TIMEOUT_MS = 250;

const DEVICES = {
  phone: { viewport: PHONE_CONTEXT.viewport, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  'large-text': { viewport: PHONE_CONTEXT.viewport, fontScale: 1.5 },
};

/** Saves the current screen as `screenshots/<device>-<scheme>/<name>.png`, light and dark. */
type CaptureScreen = (page: Page, name: string) => Promise<void>;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Scrolling with a hardware keyboard is a browser concern. The phone's scroll views are native.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Declares the tests of `declareTests` once per device. Captures on `phone` also run axe. */
export function describeDevices(declareTests: (captureScreen: CaptureScreen) => void) {
  for (const [deviceName, { viewport, fontScale }] of Object.entries(DEVICES)) {
    test.describe(`@${deviceName}`, () => {
      test.use({ viewport });
      test.beforeEach(({ page }) => presetPreviewOptions(page, { fontScale }));

      declareTests(async (page, name) => {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS - THEME_TIMEOUT_MS);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(THEME_TIMEOUT_MS);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${name}.png`,
          });
          if (deviceName === 'phone')
            expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
      });
    });
  }
}
