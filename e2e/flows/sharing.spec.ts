import { expect } from '@playwright/test';

import { HOUSE } from '@dev/sampleProjects';
import { buildProject, buildRectangleRoom } from '@dev/testing/builders';

import { fillFields, getButton, getText, openApp, tapButton } from '../support/app';
import { createLink, openShareScreen, requestCode, stopSharing, test } from '../support/backend';
import { buildLargeProject, EXTREME_PROJECT } from '../support/extremeProjects';

const REVOKED_TITLE = 'This estimate is no longer shared';

test('acceptance 10: a second device sees matching totals until sharing stops', async ({
  page,
  secondDevice,
  account,
}) => {
  await openShareScreen(page, HOUSE);
  await expect(getText(page, '$3,710.92')).toBeVisible();
  await openApp(secondDevice, { path: await createLink(page, account) });
  await expect(getText(secondDevice, 'View only')).toBeVisible();
  await expect(secondDevice.getByTestId('total-headline')).toHaveText('$3,710.92');
  await expect(secondDevice.getByTestId('total-area')).toHaveText('698.25 sq ft');
  await expect(secondDevice.getByTestId('total-quantity')).toHaveText('776.05 sq ft');

  await stopSharing(page);
  await secondDevice.reload();
  await expect(getText(secondDevice, REVOKED_TITLE)).toBeVisible();
});

test('acceptance 11: creating a link offline needs a connection and shares nothing', async ({
  page,
  context,
}) => {
  await openShareScreen(page, HOUSE);
  await getButton(page, 'Create link').waitFor();
  await context.setOffline(true);
  await tapButton(page, 'Create link');
  await expect(getText(page, 'Needs a connection')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(getText(page, 'Not shared')).toBeVisible();
});

test("the client's page shows the app's totals and each room's calculation", async ({
  page,
  secondDevice,
  account,
  apiUrl,
}) => {
  await openShareScreen(page, HOUSE);
  await secondDevice.goto(apiUrl + (await createLink(page, account)));
  await expect(secondDevice.getByRole('region', { name: 'Estimated cost' })).toHaveText(
    'Estimated cost $3,710.92 4 rooms Net 698.25 sq ft + Waste 77.80 sq ft = With buffer 776.05 sq ft Gross 806.88 sq ft Includes $384.48 waste',
    { useInnerText: true },
  );
  await expect(secondDevice.getByRole('article').nth(1)).toHaveText(
    'Kitchen $1,192.26 14 ft 6 in × 11 ft 159.50 + 15% = 183.43 sq ft × $6.50',
    { useInnerText: true },
  );
});

test("a room labelled <script> stays text on the client's page", async ({
  page,
  secondDevice,
  account,
  apiUrl,
}) => {
  const label = '<script>document.title="x"</script>';
  await openShareScreen(page, buildProject({}, [buildRectangleRoom(4000, 3000, { label })]));
  await secondDevice.goto(apiUrl + (await createLink(page, account)));
  await expect(secondDevice.getByRole('heading', { name: label })).toBeVisible();
  await expect(secondDevice.locator('script')).toHaveCount(0);
});

test('a project of 5,000 rooms shares, and opens in the app and in a browser', async ({
  page,
  secondDevice,
  account,
  apiUrl,
}) => {
  await openShareScreen(page, buildLargeProject(5000));
  const path = await createLink(page, account);
  await openApp(secondDevice, { path });
  await expect(secondDevice.getByTestId('total-headline')).toHaveText('€3,673,183.86');

  await secondDevice.goto(apiUrl + path);
  await expect(secondDevice.locator('.headline')).toHaveText('€3,673,183.86');
  await expect(secondDevice.locator('article')).toHaveCount(5000);
});

test('the server accepts the longest names and the largest figures', async ({
  page,
  secondDevice,
  account,
  apiUrl,
}) => {
  await openShareScreen(page, EXTREME_PROJECT);
  await secondDevice.goto(apiUrl + (await createLink(page, account)));
  await expect(secondDevice.getByRole('heading', { level: 1 })).toHaveText(
    EXTREME_PROJECT.project.name,
  );
});

test('"Update link" changes what the same link shows', async ({ page, secondDevice, account }) => {
  await openApp(page, { projects: [HOUSE], path: `/projects/${HOUSE.project.id}` });
  await tapButton(page, 'Share');
  const path = await createLink(page, account);
  await tapButton(page, 'Back');
  await tapButton(page, /^Price per sq ft/);
  await fillFields(page, { 'Price per sq ft': '4' });
  await tapButton(page, 'Save price');
  await tapButton(page, 'Review link');
  await tapButton(page, 'Update link');
  await getText(page, 'Link updated').waitFor();

  await openApp(secondDevice, { path });
  await expect(secondDevice.getByTestId('total-headline')).toHaveText('$3,562.76');
});

test('a saved copy stays on the second device after sharing stops', async ({
  page,
  secondDevice,
  account,
}) => {
  await openShareScreen(page, HOUSE);
  await openApp(secondDevice, { path: await createLink(page, account) });
  await tapButton(secondDevice, 'Save copy to my projects');
  await getButton(secondDevice, 'Add room').waitFor();
  await stopSharing(page);
  await secondDevice.reload();
  await expect(secondDevice.getByTestId('total-headline')).toHaveText('$3,710.92');
});

test('deleting the account revokes its link', async ({ page, secondDevice, account }) => {
  await openShareScreen(page, HOUSE);
  const path = await createLink(page, account);
  await openApp(page, { path: '/settings' });
  await tapButton(page, 'Delete account');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).tap();
  await getText(page, 'Account deleted').waitFor();

  await openApp(secondDevice, { path });
  await expect(getText(secondDevice, REVOKED_TITLE)).toBeVisible();
});

test('the server refuses a wrong code', async ({ page, account }) => {
  await openShareScreen(page, HOUSE);
  await tapButton(page, 'Create link');
  await requestCode(page, account);
  await fillFields(page, { '6-digit code': account.getCode() === '000000' ? '111111' : '000000' });
  await expect(getText(page, /^That code is wrong or has expired/)).toBeVisible();
});
