import { expect, test } from '@playwright/test';

import { HOUSE } from '@dev/sampleProjects';
import { buildProject } from '@dev/testing/builders';

import { getText, openProject, tapButton } from '../support/app';

test('acceptance 9: export, delete and import keep the rooms and the total', async ({ page }) => {
  await openProject(page, buildProject(HOUSE.project, HOUSE.rooms.slice(0, 3)));
  await expect(page.getByTestId('total-headline')).toHaveText('$3,374.32');

  await tapButton(page, 'More');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export CSV'),
  ]);
  expect(download.suggestedFilename()).toBe('Maple Street.csv');

  await tapButton(page, 'More');
  await tapButton(page, 'Delete');
  await getText(page, 'Delete “Maple Street”?').waitFor();
  await tapButton(page, 'Delete');
  await expect(getText(page, 'No projects yet')).toBeVisible();

  await tapButton(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose file'),
  ]);
  await chooser.setFiles(await download.path());
  await tapButton(page, 'Import 1 project');
  await tapButton(page, 'Open project');
  await page.waitForURL('**/projects/*');
  await page.reload();

  await expect(page.getByTestId('room-label')).toHaveText([
    'Living room',
    'Kitchen',
    'Main bedroom',
  ]);
  await expect(page.getByTestId('total-headline')).toHaveText('$3,374.32');
});
