import { test } from '@playwright/test';

import { SAMPLE_PROJECTS } from '@dev/sampleProjects';

import {
  fillFields,
  getText,
  hideKeyboard,
  openApp,
  selectOption,
  tapButton,
} from '../support/app';
import { describeDevices } from '../support/screenshots';

describeDevices((captureScreen) => {
  test('settings', async ({ page }) => {
    await openApp(page, { path: '/settings' });
    await getText(page, 'Settings').waitFor();
    await captureScreen(page, 'settings');
    await tapButton(page, /^Area basis/);
    await captureScreen(page, 'settings-basis');
    await tapButton(page, 'Close');
    await tapButton(page, /^Buffer/);
    await selectOption(page, 'Other');
    await fillFields(page, { 'Buffer percentage': '12.5' });
    await captureScreen(page, 'settings-buffer');
  });

  test('space types', async ({ page }) => {
    await openApp(page, { path: '/space-types', projects: SAMPLE_PROJECTS });
    await getText(page, 'Space types').waitFor();
    await captureScreen(page, 'space-types-empty');
    await tapButton(page, 'New type');
    await captureScreen(page, 'space-type-form-blank');
    await fillFields(page, { Name: 'Oak herringbone', 'Default price per sq ft': '9.80' });
    await hideKeyboard(page);
    await selectOption(page, '20%');
    await captureScreen(page, 'space-type-form');
    await tapButton(page, 'Add type');
    await captureScreen(page, 'space-types');
    await tapButton(page, /^Kitchen/);
    await tapButton(page, 'Delete type');
    await captureScreen(page, 'space-type-delete-confirmation');
  });
});
