import type { Page } from '@playwright/test';

import type { ProjectContents } from '@/types/project.types';
import { HOUSE } from '@dev/sampleProjects';
import { buildProject } from '@dev/testing/builders';

import {
  fillFields,
  getButton,
  getText,
  hideKeyboard,
  openApp,
  openProject,
  tapButton,
} from '../support/app';
import { createLink, openShareScreen, requestCode, stopSharing, test } from '../support/backend';
import { EXTREME_PROJECT } from '../support/extremeProjects';
import { describeDevices } from '../support/screenshots';

const SHARE_ROUTES = '**/shares/*';
const SHARE_ID = 'k3Vq8xT2mPz7LwB5nRc9Yd';

const OUTDATED_HOUSE: ProjectContents = {
  ...HOUSE,
  project: {
    ...HOUSE.project,
    shareId: SHARE_ID,
    shareUrl: `https://floorsum.example/s/${SHARE_ID}`,
    sharedAt: new Date(Date.parse(HOUSE.project.updatedAt) - 86_400_000).toISOString(),
    sharedTotal: '$3,374.32',
  },
};

function stubShareResponse(page: Page, status: number, json: object = {}) {
  return page.route(SHARE_ROUTES, (route) => route.fulfill({ status, json }));
}

describeDevices((captureScreen) => {
  async function captureWithText(page: Page, text: string | RegExp, name: string) {
    await getText(page, text).waitFor();
    await captureScreen(page, name);
  }

  test('share, before there is a link', async ({ page, context }) => {
    await openShareScreen(page, HOUSE);
    await captureWithText(page, 'Not shared', 'share-not-shared');
    await context.setOffline(true);
    await tapButton(page, 'Create link');
    await captureWithText(page, 'Needs a connection', 'share-offline');
  });

  test('sign-in', async ({ page, context, account }) => {
    await openShareScreen(page, HOUSE);
    await tapButton(page, 'Create link');
    await captureWithText(page, 'Sign in to share', 'sign-in-email');
    await fillFields(page, { Email: 'name@example' });
    await tapButton(page, 'Send code');
    await captureWithText(page, /^Enter an email/, 'sign-in-email-error');
    await requestCode(page, account);
    await fillFields(page, { '6-digit code': '481' });
    await captureScreen(page, 'sign-in-code');
    await context.setOffline(true);
    await fillFields(page, {
      '6-digit code': account.getCode() === '481052' ? '481053' : '481052',
    });
    await captureWithText(page, 'Needs a connection', 'sign-in-offline');
    await context.setOffline(false);
    await hideKeyboard(page);
    await tapButton(page, 'Verify');
    await captureWithText(page, /^That code is wrong/, 'sign-in-code-error');
  });

  test('share, with a link', async ({ page, account }) => {
    await openShareScreen(page, HOUSE);
    await createLink(page, account);
    await page.reload();
    await captureWithText(page, 'Send', 'share-shared');
    await tapButton(page, 'Stop sharing');
    await captureScreen(page, 'share-stop-confirmation');
    await tapButton(page, 'Keep sharing');
    for (const status of [403, 404, 503]) {
      await stubShareResponse(page, status);
      await tapButton(page, 'Update link');
      await page.getByRole('alert').waitFor();
      await captureScreen(page, `share-error-${status}`);
    }
    await page.route(SHARE_ROUTES, () => undefined);
    await tapButton(page, 'Update link');
    await captureScreen(page, 'share-updating');
  });

  test('share, changed since shared', async ({ page, context }) => {
    await openShareScreen(page, OUTDATED_HOUSE);
    await captureWithText(page, 'Update and send', 'share-changed');
    await openProject(page, OUTDATED_HOUSE);
    await captureScreen(page, 'project-link-outdated');
    await openApp(page);
    await captureWithText(page, 'Old link', 'projects-link-outdated');
    await tapButton(page, 'More for Maple Street');
    await context.setOffline(true);
    await tapButton(page, 'Delete');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
    await captureWithText(page, "Couldn't stop sharing", 'share-delete-project-offline');
  });

  test('account', async ({ page, account }) => {
    await openShareScreen(page, HOUSE);
    await createLink(page, account);
    await openApp(page, { path: '/settings' });
    await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings-account');
    await tapButton(page, 'Delete account');
    await captureScreen(page, 'settings-account-delete-confirmation');
  });

  const estimates = {
    house: HOUSE,
    extreme: EXTREME_PROJECT,
    empty: buildProject({ name: 'Loft' }),
  };
  for (const [name, contents] of Object.entries(estimates)) {
    test(`viewer and client's page, ${name}`, async ({ page, account, apiUrl }) => {
      await openShareScreen(page, contents);
      const path = await createLink(page, account);
      await captureScreen(page, `share-${name}`);
      await openApp(page, { path });
      await captureWithText(page, 'View only', `viewer-${name}`);
      if (contents.rooms.length > 0) {
        await page.getByTestId('room-label').first().tap();
        await captureScreen(page, `viewer-${name}-room`);
      }
      await page.goto(apiUrl + path);
      await captureScreen(page, `client-page-${name}`);
    });
  }

  test('revoked link', async ({ page, account, apiUrl }) => {
    await openShareScreen(page, HOUSE);
    const path = await createLink(page, account);
    await stopSharing(page);
    await openApp(page, { path });
    await captureWithText(page, 'This estimate is no longer shared', 'viewer-revoked');
    await page.goto(apiUrl + path);
    await captureScreen(page, 'client-page-revoked');
  });

  test('viewer, without an estimate', async ({ page }) => {
    await openApp(page, { path: `/s/${SHARE_ID}` });
    await captureWithText(page, "We can't find this estimate", 'viewer-not-found');
    await page.route(SHARE_ROUTES, (route) => route.abort());
    await page.reload();
    await captureWithText(page, 'Needs a connection', 'viewer-offline');
    await stubShareResponse(page, 503);
    await tapButton(page, 'Try again');
    await captureWithText(page, "Couldn't load this estimate", 'viewer-server-error');
    const { updatedAt } = HOUSE.project;
    await stubShareResponse(page, 200, {
      revoked: false,
      payload: { schemaVersion: 2 },
      updatedAt,
    });
    await tapButton(page, 'Try again');
    await captureWithText(page, 'Update Floorsum to open this', 'viewer-newer-version');
    await page.route(SHARE_ROUTES, () => undefined);
    await page.reload();
    await captureWithText(page, 'Shared estimate', 'viewer-loading');
  });
});
