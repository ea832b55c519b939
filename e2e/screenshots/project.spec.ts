import { test } from '@playwright/test';

import { getRoomKey } from '@/services/storageKeys';
import { HOUSE } from '@dev/sampleProjects';
import { buildProject, buildRectangleRoom, createSequentialUuid } from '@dev/testing/builders';

import {
  fillFields,
  getText,
  hideKeyboard,
  openApp,
  openProject,
  selectOption,
  tapButton,
} from '../support/app';
import { buildLargeProject, EXTREME_PROJECT } from '../support/extremeProjects';
import { describeDevices } from '../support/screenshots';

describeDevices((captureScreen) => {
  test('project and its sheets', async ({ page }) => {
    await openProject(page, HOUSE);
    await captureScreen(page, 'project');
    await tapButton(page, '10% buffer');
    await captureScreen(page, 'buffer');
    await getText(page, 'Kitchen keeps its own 15%').evaluate((element) =>
      element.scrollIntoView(),
    );
    await captureScreen(page, 'buffer-scrolled');
    await tapButton(page, 'Close');
    await tapButton(page, 'Area basis: Net');
    await fillFields(page, { 'Load factor': '25' });
    await hideKeyboard(page);
    await captureScreen(page, 'area-basis');
    await tapButton(page, 'Apply');
    await tapButton(page, 'More for Kitchen');
    await captureScreen(page, 'room-menu');
    await tapButton(page, 'Delete');
    await captureScreen(page, 'project-undo');
  });

  test('display unit', async ({ page }) => {
    await openProject(page, HOUSE);
    await tapButton(page, 'Show areas in: sq ft');
    await captureScreen(page, 'display-units');
    await selectOption(page, /^Square meters/);
    await captureScreen(page, 'project-price-review');
  });

  test('project without a price', async ({ page }) => {
    await openProject(
      page,
      buildProject({ name: 'Flat 4B', areaBasis: 'gross' }, [
        buildRectangleRoom(4000, 3000, { label: 'Bedroom' }),
      ]),
    );
    await captureScreen(page, 'project-no-price');
    await tapButton(page, 'Add walls');
    await captureScreen(page, 'project-add-walls');
    await tapButton(page, 'Close');
    await tapButton(page, 'Add price');
    await captureScreen(page, 'project-price');
  });

  test('hundreds of rooms', async ({ page }) => {
    await openProject(page, buildLargeProject(600));
    await captureScreen(page, 'project-hundreds');
  });

  test('unreadable room', async ({ page }) => {
    await openProject(page, HOUSE, {
      entries: [[getRoomKey(HOUSE.project.id, createSequentialUuid()), '{']],
    });
    await captureScreen(page, 'project-unreadable-room');
  });

  test('extremes', async ({ page }) => {
    await openApp(page, {
      projects: [EXTREME_PROJECT, buildLargeProject(120), buildProject({ name: 'Loft' })],
    });
    await getText(page, '3 estimates').waitFor();
    await captureScreen(page, 'extreme-projects');
    await tapButton(page, /^Riverside/);
    await captureScreen(page, 'extreme-project');
    await tapButton(page, '12.5% buffer');
    await captureScreen(page, 'extreme-buffer');
    await tapButton(page, 'Close');
    await tapButton(page, /^Rotunda/);
    await captureScreen(page, 'extreme-room-forty-sides');
    await tapButton(page, 'Close');
    await tapButton(page, /^Corridor/);
    await captureScreen(page, 'extreme-room-corridor');
  });
});
