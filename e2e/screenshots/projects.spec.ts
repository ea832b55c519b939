import { test } from '@playwright/test';

import { getProjectKey } from '@/services/storageKeys';
import { HOUSE, SAMPLE_PROJECTS } from '@dev/sampleProjects';
import { buildProject, buildRectangleRoom, createSequentialUuid } from '@dev/testing/builders';
import { buildStoredEntry } from '@dev/testing/storedEntries';

import {
  fillFields,
  getText,
  hideKeyboard,
  openApp,
  selectOption,
  setPreviewOptions,
  tapButton,
} from '../support/app';
import { describeDevices } from '../support/screenshots';

describeDevices((captureScreen) => {
  test('first project', async ({ page }) => {
    await openApp(page);
    await getText(page, 'No projects yet').waitFor();
    await captureScreen(page, 'projects-empty');
    await tapButton(page, 'New project');
    await tapButton(page, 'Create project');
    await captureScreen(page, 'project-form-error-keyboard');
    await fillFields(page, { Name: 'Maple Street', 'Price per sq ft': '4.25' });
    await captureScreen(page, 'project-form-price-keyboard');
    await hideKeyboard(page);
    await captureScreen(page, 'project-form');
    await tapButton(page, 'Currency: USD');
    await captureScreen(page, 'currencies');
    await fillFields(page, { 'Search currencies': 'doubloon' });
    await captureScreen(page, 'currencies-no-results');
    await tapButton(page, 'Close');
    await selectOption(page, 'Loaded');
    await fillFields(page, { 'Load factor': '250' });
    await captureScreen(page, 'project-form-load-factor-error');
    await fillFields(page, { 'Load factor': '25' });
    await tapButton(page, 'Create project');
    await captureScreen(page, 'project-empty');
  });

  test('project list', async ({ page }) => {
    await openApp(page, { projects: SAMPLE_PROJECTS });
    await getText(page, '$3,710.92').waitFor();
    await captureScreen(page, 'projects');
    await fillFields(page, { 'Search projects and rooms': 'cafe' });
    await captureScreen(page, 'projects-search');
    await fillFields(page, { 'Search projects and rooms': 'attic' });
    await hideKeyboard(page);
    await captureScreen(page, 'projects-no-results');
    await tapButton(page, 'Clear search');
    await hideKeyboard(page);
    await tapButton(page, 'More for Maple Street');
    await captureScreen(page, 'projects-menu');
    await tapButton(page, 'Delete');
    await captureScreen(page, 'projects-delete-confirmation');
    await tapButton(page, 'Delete');
    await captureScreen(page, 'projects-undo');
  });

  test('saving and a failed save', async ({ page }) => {
    await openApp(page, { projects: [HOUSE] });
    await tapButton(page, 'More for Maple Street');
    await tapButton(page, 'Rename');
    await fillFields(page, { Name: 'Maple Street, upstairs' });
    await setPreviewOptions(page, { storageFaults: { writes: 'reject' } });
    await tapButton(page, 'Save name');
    await captureScreen(page, 'save-failed');
    await setPreviewOptions(page, { storageFaults: { writes: 'hang' } });
    await tapButton(page, 'Try again');
    await captureScreen(page, 'saving');
  });

  test('hundreds of projects, loading', async ({ page }) => {
    const projects = Array.from({ length: 300 }, (_, index) =>
      buildProject({ name: `Unit ${index + 1}`, pricePerUnit: '30' }, [
        buildRectangleRoom(4000, 3000),
      ]),
    );
    await openApp(page, { projects, options: { storageFaults: { roomReads: 'hang' } } });
    await getText(page, '300 estimates').waitFor();
    await captureScreen(page, 'projects-hundreds-loading');
    await page.getByRole('button', { name: /^Unit/ }).first().tap();
    await captureScreen(page, 'project-loading');
  });

  test('unreadable projects', async ({ page }) => {
    await openApp(page, {
      projects: [HOUSE],
      entries: [
        [getProjectKey(createSequentialUuid()), '{'],
        buildStoredEntry(getProjectKey(createSequentialUuid()), {}, 2),
      ],
    });
    await getText(page, '1 estimate').waitFor();
    await captureScreen(page, 'projects-unreadable');
  });

  test('storage failure at start', async ({ page }) => {
    await openApp(page, { options: { storageFaults: { keys: 'reject' } } });
    await getText(page, "Couldn't open your projects").waitFor();
    await captureScreen(page, 'storage-failure');
  });

  test('error boundary', async ({ page }) => {
    await openApp(page, { projects: [HOUSE], path: '/settings' });
    await getText(page, 'Settings').waitFor();
    await page.evaluate(() => Object.assign(Intl, { NumberFormat: undefined }));
    await tapButton(page, /^Buffer/);
    await selectOption(page, 'Other');
    await getText(page, 'Something went wrong').waitFor();
    await captureScreen(page, 'error-boundary');
  });

  test('unknown route and deleted project', async ({ page }) => {
    await openApp(page, { path: '/unknown' });
    await getText(page, "This page doesn't exist").waitFor();
    await captureScreen(page, 'not-found');
    await openApp(page, { path: `/projects/${createSequentialUuid()}` });
    await getText(page, "This project isn't on this phone").waitFor();
    await captureScreen(page, 'project-deleted');
  });
});
