import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';
import { PHONE_CONTEXT } from './e2e/support/phone';

export default defineConfig({
  globalSetup: './e2e/support/servePreview.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
