import { test } from '@playwright/test';

import { HOUSE } from '@dev/sampleProjects';

import { fillFields, getText, hideKeyboard, openApp, openProject, tapButton } from '../support/app';
import { describeDevices } from '../support/screenshots';

describeDevices((captureScreen) => {
  test('new room', async ({ page }) => {
    await openProject(page, HOUSE);
    await tapButton(page, 'Add room');
    await captureScreen(page, 'room-new');
    await fillFields(page, { 'Length, feet': '12', 'Width, feet': '9', 'Width, inches': '6' });
    await captureScreen(page, 'room-keyboard');
    await fillFields(page, { 'Length, inches': '238', 'Width, feet': '1,250' });
    await captureScreen(page, 'room-field-error');
    await tapButton(page, 'Close');
    await captureScreen(page, 'room-discard-confirmation');
    await openApp(page);
    await getText(page, 'Unsaved room: Room 5').waitFor();
    await captureScreen(page, 'projects-draft');
  });

  test('saved room', async ({ page }) => {
    await openProject(page, HOUSE);
    await tapButton(page, /^Kitchen/);
    await captureScreen(page, 'room');
    await tapButton(page, /^Walls/);
    await captureScreen(page, 'room-walls-all');
    await tapButton(page, /^Side B/);
    await captureScreen(page, 'room-walls');
    await fillFields(page, { Thickness: '90' });
    await captureScreen(page, 'room-walls-error');
    await fillFields(page, { Thickness: '6' });
    await tapButton(page, 'Back');
    await tapButton(page, /^Price and buffer/);
    await captureScreen(page, 'room-pricing');
    await tapButton(page, 'Back');
    await tapButton(page, 'Space type: Kitchen');
    await captureScreen(page, 'room-space-type');
  });

  test('drawn room', async ({ page }) => {
    await openProject(page, HOUSE);
    await tapButton(page, /^Living room/);
    await captureScreen(page, 'room-drawn');
    await tapButton(page, /^Walls/);
    await tapButton(page, /^Side C/);
    await captureScreen(page, 'room-drawn-walls');
  });

  test('quick calculator', async ({ page }) => {
    await openApp(page, { path: '/calculator' });
    await getText(page, 'Save as project').waitFor();
    await captureScreen(page, 'calculator-empty');
    await fillFields(page, {
      'Price per sq ft': '4.00',
      'Width, feet': '12',
      'Length, feet': '10',
      'Length, inches': '6',
    });
    await captureScreen(page, 'calculator-keyboard');
    await hideKeyboard(page);
    await captureScreen(page, 'calculator');
  });
});
