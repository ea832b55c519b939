import { test, type Page } from '@playwright/test';

import { BASE_COLUMNS } from '@/lib/csv/columns';
import { exportCsv } from '@/lib/csv/csvExport';
import { HOUSE } from '@dev/sampleProjects';
import { buildProject } from '@dev/testing/builders';

import { getText, openApp, setPreviewOptions, tapButton } from '../support/app';
import { EXTREME_PROJECT } from '../support/extremeProjects';
import { describeDevices } from '../support/screenshots';

const HEADER = `${BASE_COLUMNS.join(',')}\n`;
const CABIN_ROWS = `Lake cabin,Lounge,,m,rect,4000,4500,,,32,10,EUR
Lake cabin,Sauna,Sauna,cm,rect,2000,3000,,,32,10,EUR
`;
const INVALID_ROWS = `Lake cabin,Pantry,,m,rect,2000,,,,32,10,EUR
Lake cabin,Porch,,m,rect,2000,1500,,,£32,10,EUR
`;

const REFUSED_FILES = {
  empty: '',
  'no-header': CABIN_ROWS,
  'not-utf8': Buffer.from('Küche', 'latin1'),
  'too-large': Buffer.alloc(21 * 1024 * 1024),
  'no-valid-rows': HEADER + INVALID_ROWS,
};

/** Ten rooms per project, one of which is invalid. */
function buildLargeCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const name = `Apartment ${Math.floor(index / 10) + 1}`;
    const widthMm = index % 10 === 9 ? '' : 2500 + (index % 7) * 450;
    return `${name},Room ${(index % 10) + 1},,m,rect,4000,${widthMm},,,32,10,EUR\n`;
  });
  return HEADER + rows.join('');
}

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (another )?file$/);
  const file = { name: 'site-visit.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

describeDevices((captureScreen) => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/import', projects: [HOUSE] });
    await getText(page, 'Choose file').waitFor();
  });

  test('import start and refusals', async ({ page }) => {
    await captureScreen(page, 'import-start');
    for (const [name, content] of Object.entries(REFUSED_FILES)) {
      await chooseFile(page, content);
      await captureScreen(page, `import-${name}`);
    }
    await setPreviewOptions(page, { isFileAccessDenied: true });
    await tapButton(page, 'Choose another file');
    await captureScreen(page, 'import-access-denied');
  });

  test('import preview and result', async ({ page }) => {
    await chooseFile(page, (await exportCsv([HOUSE], [])) + CABIN_ROWS + INVALID_ROWS);
    await captureScreen(page, 'import-preview');
    await tapButton(page, /^Maple Street \(2\)/);
    await captureScreen(page, 'import-preview-rooms');
    await tapButton(page, /assumptions$/);
    await captureScreen(page, 'import-assumptions');
    await setPreviewOptions(page, { storageFaults: { writes: 'reject' } });
    await tapButton(page, 'Import 2 projects');
    await captureScreen(page, 'import-failed');
    await setPreviewOptions(page, { storageFaults: {} });
    await tapButton(page, 'Try again');
    await captureScreen(page, 'import-result');
  });

  test('import of extreme values', async ({ page }) => {
    await chooseFile(page, await exportCsv([EXTREME_PROJECT, buildProject({ name: 'Loft' })], []));
    await tapButton(page, /^Riverside/);
    await captureScreen(page, 'import-extreme');
    await setPreviewOptions(page, { storageFaults: { writes: 'hang' } });
    await tapButton(page, 'Import 2 projects');
    await captureScreen(page, 'import-saving');
  });

  test('import of a large file', async ({ page }) => {
    await chooseFile(page, buildLargeCsv(350_000));
    await captureScreen(page, 'import-reading');
    await tapButton(page, 'Cancel');
    await captureScreen(page, 'import-cancelled');
    await chooseFile(page, buildLargeCsv(12_000));
    await getText(page, 'Apartment 1').waitFor();
    await captureScreen(page, 'import-large');
    await tapButton(page, '1,200 rows skipped');
    await captureScreen(page, 'import-large-skipped');
  });
});
